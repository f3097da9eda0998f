import type { NextStep } from '@app/core/api/lender-protocol.ts';
import { getLinkHost } from '@app/core/applications/events.ts';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, Card, Heading, Note, Text, useErrorToast } from '../../../ui/index.ts';

export function NextStepCard({ nextStep: { kind, url } }: { nextStep: NextStep }): ReactNode {
  const { t } = useTranslation('applications');
  const showError = useErrorToast();
  const host = getLinkHost(url);
  return (
    <Card tone="action">
      <Heading>{t(`tracker.nextStep.${kind}.title`)}</Heading>
      <Text>{t(`tracker.nextStep.${kind}.detail`)}</Text>
      {host !== null && (
        <Button
          requiresNetwork
          icon={ExternalLink}
          label={t('tracker.nextStep.open', { host })}
          onPress={() => void Linking.openURL(url).catch(showError)}
        />
      )}
      <Note icon={ShieldCheck} message={t('tracker.nextStep.safety')} />
    </Card>
  );
}
