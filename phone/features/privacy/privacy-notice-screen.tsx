import { NOTICE_VERSION } from '@app/core/api/consents.ts';
import { privacyApi } from '@app/core/api/privacy.ts';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/use-api-query.ts';
import {
  Banner,
  Caption,
  Card,
  Heading,
  ListCard,
  ListRow,
  QueryContent,
  Screen,
  Section,
  Stack,
  Text,
} from '../../ui/index.ts';
import { OfficerContact } from '../complaints/parts/officer-contact.tsx';

const SECTIONS = ['collected', 'purpose', 'recipients', 'excluded', 'rights'] as const;
const PERIODS = [
  'bureauConsent',
  'reportRetention',
  'documentRetention',
  'deletionDelay',
  'proofRetention',
] as const;

/** The wording ships with the app and shows offline. The periods and the officer are settings. */
export function PrivacyNoticeScreen(): ReactNode {
  const { t } = useTranslation('privacy', { keyPrefix: 'notice' });
  const query = useApiQuery(privacyApi.getPrivacyNotice, undefined, { persist: true });
  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <Banner tone="good" icon={ShieldCheck} message={t('summary')} />
      <Card gap="lg">
        {SECTIONS.map((section) => (
          <Stack key={section} gap="xs">
            <Heading>{t(`sections.${section}.title`)}</Heading>
            <Text>{t(`sections.${section}.body`)}</Text>
          </Stack>
        ))}
      </Card>
      <QueryContent query={query}>
        {({ dayCounts, grievanceOfficer }) => (
          <>
            <Section title={t('retention.title')}>
              <ListCard>
                {PERIODS.map((period) => (
                  <ListRow
                    key={period}
                    title={t(`retention.${period}.title`)}
                    subtitle={t(`retention.${period}.period`, { dayCount: dayCounts[period] })}
                  />
                ))}
              </ListCard>
            </Section>
            <Section title={t('contact.title')} description={t('contact.description')}>
              <Card>
                <OfficerContact officer={grievanceOfficer} />
              </Card>
            </Section>
          </>
        )}
      </QueryContent>
      <Caption align="center">{t('version', { version: NOTICE_VERSION })}</Caption>
    </Screen>
  );
}
