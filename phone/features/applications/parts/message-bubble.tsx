import type { Message } from '@app/core/api/applications.ts';
import { getDeliveryState } from '@app/core/applications/tracker-state.ts';
import { formatShortDay } from '@app/core/text/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../api/use-language.ts';
import { Caption, Card, SPACING, Stack, Text } from '../../../ui/index.ts';
import { RetryButton } from './retry-button.tsx';

interface MessageBubbleProps {
  message: Message;
  applicationId: string;
  lenderName: string;
}

export function MessageBubble({
  message,
  applicationId,
  lenderName,
}: MessageBubbleProps): ReactNode {
  const { t } = useTranslation('applications');
  const { language } = useLanguage();
  const { sender, body, sentAt, delivery } = message;
  const isOwn = sender === 'borrower';
  const hasFailed = delivery?.status === 'failed';
  const details = [isOwn ? t('messages.you') : lenderName, formatShortDay(sentAt, language)];
  if (delivery) details.push(t(`messages.states.${getDeliveryState(delivery)}`));

  return (
    <Stack role="listitem" gap="none" align={isOwn ? 'flex-end' : 'flex-start'}>
      <Card
        tone={isOwn ? 'action' : undefined}
        style={{ maxWidth: '88%', paddingVertical: SPACING.sm }}
      >
        <Text selectable>{body}</Text>
      </Card>
      <Caption color={hasFailed ? 'bad' : 'muted'} align={isOwn ? 'right' : 'left'}>
        {details.join(' · ')}
      </Caption>
      {hasFailed && <RetryButton applicationId={applicationId} />}
    </Stack>
  );
}
