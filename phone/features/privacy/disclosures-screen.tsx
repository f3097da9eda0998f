import type { Disclosure } from '@app/core/api/consents.ts';
import Eye from 'lucide-react-native/icons/eye';
import Gauge from 'lucide-react-native/icons/gauge';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Caption,
  Card,
  EmptyState,
  Heading,
  IconCircle,
  PagedListScreen,
  Row,
  Stack,
  Text,
} from '../../ui/index.ts';
import { useDisclosuresQuery } from './queries.ts';

const RECIPIENT_ICONS = { bureau: Gauge, lender: Landmark, staff: Eye };

function DisclosureCard({ disclosure }: { disclosure: Disclosure }): ReactNode {
  const { t } = useTranslation('privacy', { keyPrefix: 'disclosures' });
  const { recipientKind, recipientName, fields, recordedAt } = disclosure;
  const dateText = t(recipientKind === 'staff' ? 'openedOn' : 'sentOn', { recordedAt });
  return (
    <Card testID="disclosure">
      <Row gap="md">
        <IconCircle icon={RECIPIENT_ICONS[recipientKind]} />
        <Stack flex={1} gap="none">
          <Heading>{recipientName}</Heading>
          <Caption>{[t(`kinds.${recipientKind}`), dateText].join(' · ')}</Caption>
        </Stack>
      </Row>
      <Text>{fields.map((field) => t(`fields.${field}`)).join(', ')}</Text>
    </Card>
  );
}

export function DisclosuresScreen(): ReactNode {
  const { t } = useTranslation('privacy', { keyPrefix: 'disclosures' });
  const query = useDisclosuresQuery();

  return (
    <PagedListScreen
      title={t('title')}
      query={query}
      getItems={(disclosures) => disclosures}
      getKey={({ id }) => String(id)}
      renderItem={(disclosure) => <DisclosureCard disclosure={disclosure} />}
      renderListHeader={(disclosures) =>
        disclosures.length > 0 && <Text color="muted">{t('introduction')}</Text>
      }
      emptyState={
        <EmptyState icon={ShieldCheck} title={t('empty.title')} message={t('empty.message')} />
      }
    />
  );
}
