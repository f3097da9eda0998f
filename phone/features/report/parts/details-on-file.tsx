import { CONTACT_FIELDS } from '@app/core/credit/report-changes.ts';
import type { ReportIdentity } from '@app/core/credit/report.ts';
import { formatDay } from '@app/core/text/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../api/use-language.ts';
import {
  Button,
  Caption,
  Card,
  ListCard,
  ListRow,
  Section,
  Stack,
  ValueRow,
} from '../../../ui/index.ts';
import { openNewDispute } from '../../disputes/parts/navigation.ts';

const DISPUTE_KINDS = { addresses: 'address', phones: 'phone' } as const;

export function DetailsOnFile({ identity }: { identity: ReportIdentity }): ReactNode {
  const { t } = useTranslation(['report', 'profile']);
  const { language } = useLanguage();
  const { name, birthDate } = identity;
  return (
    <Stack>
      <Caption>{t('onFile.explanation')}</Caption>
      <Card>
        <ValueRow label={t('onFile.name')} value={name ?? t('notReported')} />
        <ValueRow
          label={t('profile:birthDate')}
          value={birthDate ? formatDay(birthDate, language) : t('notReported')}
        />
      </Card>
      {CONTACT_FIELDS.filter((field) => identity[field].length > 0).map((field) => (
        <Section key={field} title={t(`onFile.${field}`)}>
          <ListCard>
            {identity[field].map((value) => (
              <ListRow
                key={value}
                title={value}
                trailing={
                  field !== 'emails' && (
                    <Button
                      variant="link"
                      label={t('onFile.dispute')}
                      accessibilityLabel={`${t('onFile.dispute')}: ${value}`}
                      onPress={() => openNewDispute({ kind: DISPUTE_KINDS[field], value })}
                    />
                  )
                }
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </Stack>
  );
}
