import type { Partner } from '@app/core/api/lenders.ts';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Caption,
  Collapsible,
  ExternalLinkRow,
  ListCard,
  Stack,
  Text,
} from '../../../ui/index.ts';
import { OfficerContact } from './officer-contact.tsx';

export function PartnerList({ lenders }: { lenders: Partner[] }): ReactNode {
  const { t } = useTranslation(['lenders', 'complaints']);
  if (lenders.length === 0) return <Text color="muted">{t('complaints:help.noPartners')}</Text>;
  return (
    <ListCard>
      {lenders.map(
        ({ id, name, type, registrationNumber, isActive, grievanceOfficer, websiteHost }) => (
          <Collapsible
            key={id}
            title={name}
            subtitle={t('registration', { type: t(`type.${type}`), registrationNumber })}
          >
            {!isActive && <Badge label={t('paused')} />}
            <Stack gap="none">
              <Caption>{t('grievanceOfficer')}</Caption>
              <OfficerContact officer={grievanceOfficer} />
              <ExternalLinkRow
                icon={ExternalLink}
                label={websiteHost}
                url={`https://${websiteHost}`}
              />
            </Stack>
          </Collapsible>
        ),
      )}
    </ListCard>
  );
}
