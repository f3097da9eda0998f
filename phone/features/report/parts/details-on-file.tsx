import { isDisputeOpen } from '@app/core/credit/monitoring/dispute-clock.ts';
import { formatIdentityValue } from '@app/core/credit/monitoring/item-facts.ts';
import type { IdentityItem } from '@app/core/credit/monitoring/items.ts';
import { CONTACT_FIELDS } from '@app/core/credit/report-changes.ts';
import type { ReportIdentity } from '@app/core/credit/report.ts';
import { formatDay } from '@app/core/text/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../api/use-language.ts';
import { Button, Caption, ListCard, ListRow, Section, Stack } from '../../../ui/index.ts';
import { openDispute, openNewDispute } from '../../disputes/parts/navigation.ts';
import { useDisputesQuery } from '../../disputes/queries.ts';

const DISPUTE_KINDS = { addresses: 'address', phones: 'phone' } as const;

function DisputeLink({ item }: { item: IdentityItem }): ReactNode {
  const { t } = useTranslation(['report', 'disputes']);
  const { language } = useLanguage();
  const dispute = useDisputesQuery()
    .data?.disputes.filter(isDisputeOpen)
    .find(({ item: other }) => other.kind === item.kind && other.value === item.value);
  const label = t(dispute ? 'disputes:view' : 'onFile.dispute');
  return (
    <Button
      variant="link"
      label={label}
      accessibilityLabel={`${label}: ${formatIdentityValue(item, language)}`}
      onPress={() => (dispute ? openDispute(dispute.id) : openNewDispute(item))}
    />
  );
}

export function DetailsOnFile({ identity }: { identity: ReportIdentity }): ReactNode {
  const { t } = useTranslation(['report', 'profile']);
  const { language } = useLanguage();
  const { name, birthDate } = identity;
  return (
    <Stack>
      <Caption>{t('onFile.explanation')}</Caption>
      <ListCard>
        <ListRow
          title={name ?? t('notReported')}
          subtitle={t('onFile.name')}
          trailing={name && <DisputeLink item={{ kind: 'name', value: name }} />}
        />
        <ListRow
          title={birthDate ? formatDay(birthDate, language) : t('notReported')}
          subtitle={t('profile:birthDate')}
          trailing={birthDate && <DisputeLink item={{ kind: 'birth-date', value: birthDate }} />}
        />
      </ListCard>
      {CONTACT_FIELDS.filter((field) => identity[field].length > 0).map((field) => (
        <Section key={field} title={t(`onFile.${field}`)}>
          <ListCard>
            {identity[field].map((value) => (
              <ListRow
                key={value}
                title={value}
                trailing={
                  field !== 'emails' && <DisputeLink item={{ kind: DISPUTE_KINDS[field], value }} />
                }
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </Stack>
  );
}
