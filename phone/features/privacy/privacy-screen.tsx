import { privacyApi, type ConsentOverview } from '@app/core/api/privacy.ts';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/use-api-query.ts';
import { LinkRow, ListCard, QueryScreen, Section } from '../../ui/index.ts';
import {
  BureauConsentCard,
  DataUseConsentCard,
  LenderConsentCard,
} from './parts/consent-cards.tsx';
import { ExportCard } from './parts/export-card.tsx';

function AccountConsents({ overview }: { overview: ConsentOverview }): ReactNode {
  const { t } = useTranslation('privacy');
  const bureauConsent = overview.consents.find(({ purpose }) => purpose === 'bureau');
  const dataUseConsent = overview.consents.find(({ purpose }) => purpose === 'data-use');
  return (
    <Section title={t('sections.consents')}>
      {bureauConsent && <BureauConsentCard consent={bureauConsent} overview={overview} />}
      {dataUseConsent && <DataUseConsentCard consent={dataUseConsent} overview={overview} />}
    </Section>
  );
}

function LenderConsents({ overview }: { overview: ConsentOverview }): ReactNode {
  const { t } = useTranslation('privacy');
  const consents = overview.consents.filter(({ purpose }) => purpose === 'lender-sharing');
  if (consents.length === 0) return null;
  return (
    <Section title={t('sections.lenders')}>
      {consents.map((consent) => (
        <LenderConsentCard key={consent.applicationId} consent={consent} />
      ))}
    </Section>
  );
}

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation('privacy');
  const query = useApiQuery(privacyApi.listConsents, undefined, { persist: true });
  return (
    <QueryScreen title={t('title')} query={query}>
      {(overview) => (
        <>
          <AccountConsents overview={overview} />
          <Section title={t('sections.data')}>
            <ListCard>
              <LinkRow
                href="/privacy/disclosures"
                icon={Eye}
                title={t('disclosures.title')}
                subtitle={t('disclosures.hint')}
              />
              <LinkRow
                href="/privacy/devices"
                icon={Smartphone}
                title={t('devices.title')}
                subtitle={t('devices.hint')}
              />
              <LinkRow
                href="/privacy-notice"
                icon={FileText}
                title={t('notice.title')}
                subtitle={t('notice.hint')}
              />
              <LinkRow
                href="/privacy/delete"
                icon={Trash}
                title={t('deletion.title')}
                subtitle={t('deletion.hint')}
              />
            </ListCard>
            <ExportCard />
          </Section>
          <LenderConsents overview={overview} />
        </>
      )}
    </QueryScreen>
  );
}
