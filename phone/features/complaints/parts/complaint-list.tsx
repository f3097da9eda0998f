import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, QueryContent, Section, Text } from '../../../ui/index.ts';
import { useComplaintsQuery } from '../queries.ts';
import { ComplaintHeader } from './complaint-header.tsx';

/** Renders nothing for a borrower who has made no complaint. */
export function ComplaintList(): ReactNode {
  const { t } = useTranslation('complaints');
  return (
    <QueryContent query={useComplaintsQuery()}>
      {({ complaints }) =>
        complaints.length > 0 && (
          <Section title={t('help.yourComplaints')}>
            {complaints.map((complaint) => (
              <Card
                key={complaint.id}
                onPress={() => router.navigate(`/complaints/${complaint.id}`)}
              >
                <ComplaintHeader complaint={complaint} />
                <Text numberOfLines={2}>{complaint.description}</Text>
              </Card>
            ))}
          </Section>
        )
      }
    </QueryContent>
  );
}
