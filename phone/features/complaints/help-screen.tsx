import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Caption, Card, Heading, QueryScreen, Section, Text } from '../../ui/index.ts';
import { ComplaintList } from './parts/complaint-list.tsx';
import { OfficerContact } from './parts/officer-contact.tsx';
import { PartnerList } from './parts/partner-list.tsx';
import { usePartnersQuery } from './queries.ts';

export function HelpScreen(): ReactNode {
  const { t } = useTranslation('complaints');
  return (
    <QueryScreen title={t('help.title')} query={usePartnersQuery()}>
      {({ grievanceOfficer, lenders }) => (
        <>
          <Card>
            <Heading>{t('help.heading')}</Heading>
            <Text color="muted">{t('help.body')}</Text>
            <Button label={t('help.file')} onPress={() => router.navigate('/complaints/new')} />
          </Card>
          <ComplaintList />
          <Section title={t('help.ourOfficer')}>
            <Card>
              <OfficerContact officer={grievanceOfficer} />
            </Card>
          </Section>
          <Section title={t('help.partners')}>
            <PartnerList lenders={lenders} />
          </Section>
          <Caption align="center">{t('help.notALender')}</Caption>
        </>
      )}
    </QueryScreen>
  );
}
