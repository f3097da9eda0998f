import type { Thread } from '@app/core/api/applications.ts';
import { useLocalSearchParams } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useIsOnline } from '../../api/use-is-online.ts';
import { Banner, EmptyState, Frame, getFrameProps, QueryContent, Stack } from '../../ui/index.ts';
import { useScrollProps } from '../../ui/screen/use-scroll-props.tsx';
import { MessageBubble } from './parts/message-bubble.tsx';
import { MessageComposer } from './parts/message-composer.tsx';
import { useMarkMessagesReadMutation, useThreadQuery } from './queries.ts';

function useMarkThreadRead(applicationId: string, thread: Thread | undefined): void {
  const { mutate: markMessagesRead } = useMarkMessagesReadMutation();
  const isOnline = useIsOnline();
  const toId = thread?.messages.findLast(({ isRead }) => !isRead)?.id;
  useEffect(() => {
    if (isOnline && toId) markMessagesRead({ params: { applicationId }, body: { toId } });
  }, [applicationId, isOnline, markMessagesRead, toId]);
}

export function MessagesScreen(): ReactNode {
  const { t } = useTranslation('applications');
  const { applicationId } = useLocalSearchParams<{ applicationId: string }>();
  const query = useThreadQuery(applicationId);
  const scrollProps = useScrollProps('md');
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useMarkThreadRead(applicationId, query.data);

  function renderFooter({ isOpen, lenderName }: Thread): ReactNode {
    if (!isOpen) return <Banner message={t('messages.closed')} />;
    return <MessageComposer applicationId={applicationId} lenderName={lenderName} />;
  }

  function renderMessages({ messages, lenderName }: Thread): ReactNode {
    if (messages.length === 0) {
      const message = t('messages.emptyMessage', { lenderName });
      return <EmptyState icon={MessageSquare} title={t('messages.emptyTitle')} message={message} />;
    }
    return (
      <Stack role="list">
        {messages.map((message) => (
          <MessageBubble
            key={message.id}
            message={message}
            applicationId={applicationId}
            lenderName={lenderName}
          />
        ))}
      </Stack>
    );
  }

  function scrollToLatest(): void {
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <Frame {...getFrameProps({ title: t('messages.title'), query, renderFooter })}>
      {/* The layout changes when the keyboard opens. */}
      <ScrollView
        {...scrollProps}
        ref={scrollRef}
        onContentSizeChange={scrollToLatest}
        onLayout={scrollToLatest}
      >
        <QueryContent query={query}>{renderMessages}</QueryContent>
      </ScrollView>
    </Frame>
  );
}
