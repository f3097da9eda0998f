import { messageInputSchema, type MessageInput } from '@app/core/api/applications.ts';
import { randomUUID } from 'expo-crypto';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblemText } from '../../../api/use-error-text.ts';
import { useIsOnline } from '../../../api/use-is-online.ts';
import {
  DiscardGuard,
  ErrorBanner,
  Field,
  IconButton,
  Input,
  MIN_TARGET_SIZE,
  Row,
  Stack,
} from '../../../ui/index.ts';
import { useSendMessageMutation } from '../queries.ts';

interface MessageComposerProps {
  applicationId: string;
  lenderName: string;
}

const MAX_INPUT_HEIGHT = 128;

export function MessageComposer({ applicationId, lenderName }: MessageComposerProps): ReactNode {
  const { t } = useTranslation('applications');
  const getProblemText = useProblemText();
  const isOnline = useIsOnline();
  const sendMessage = useSendMessageMutation();
  const [draft, setDraft] = useState('');
  const unconfirmedMessage = useRef<MessageInput>(null);

  const parsedDraft = messageInputSchema.shape.body.safeParse(draft);
  const hasDraft = draft.trim() !== '';
  const problem = hasDraft ? parsedDraft.error?.issues[0]?.message : undefined;
  const fieldProps = {
    label: t('messages.field', { lenderName }),
    error: problem && getProblemText(problem),
  };

  function clearDraft(): void {
    unconfirmedMessage.current = null;
    // Keeps what was typed while the request was in flight.
    setDraft((latestDraft) =>
      latestDraft.startsWith(draft) ? latestDraft.slice(draft.length) : latestDraft,
    );
  }

  function sendDraft(): void {
    if (!parsedDraft.success) return;
    // A retry of the same text keeps its id, because the first request may have arrived.
    if (unconfirmedMessage.current?.body !== parsedDraft.data) {
      unconfirmedMessage.current = { requestId: randomUUID(), body: parsedDraft.data };
    }
    sendMessage.mutate(
      { params: { applicationId }, body: unconfirmedMessage.current },
      { onSuccess: clearDraft },
    );
  }

  return (
    <>
      <ErrorBanner error={sendMessage.error} />
      <Field {...fieldProps}>
        <Row gap="xs" align="flex-end">
          <Stack flex={1}>
            <Input
              {...fieldProps}
              multiline
              value={draft}
              onChangeText={setDraft}
              style={{ minHeight: MIN_TARGET_SIZE, maxHeight: MAX_INPUT_HEIGHT }}
            />
          </Stack>
          <IconButton
            icon={SendHorizontal}
            color="action"
            label={t('messages.send')}
            isDisabled={!isOnline || !parsedDraft.success || sendMessage.isPending}
            onPress={sendDraft}
          />
        </Row>
      </Field>
      <DiscardGuard hasUnsavedInput={hasDraft} />
    </>
  );
}
