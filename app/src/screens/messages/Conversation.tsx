import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatComposer } from '../../components/messages/ChatComposer';
import { MessageList } from '../../components/messages/MessageList';
import { type PageProps, Text } from '../../components/ui';
import type { ChatParams } from '../../navigation/routes/messages';
import { useAppSelector, useIsCoach } from '../../store/hooks';
import { useThreadsQuery } from '../../store/messages/api';
import { messageQueue } from '../../store/messages/outbox';
import { QueryView } from '../../components/sync';
import { Pane } from '../../components/Pane';

interface ConversationProps extends ChatParams, Pick<PageProps, 'title' | 'eyebrow' | 'actions'> {
  Frame: ComponentType<PageProps>;
}

/** One thread: by its id, or else the open one between this patient and their coach. */
export function Conversation({ Frame, threadId, patientId, draft, ...page }: ConversationProps) {
  const { t } = useTranslation();
  const isCoach = useIsCoach();
  const threads = useThreadsQuery();
  const thread = threads.data?.threads.find(one =>
    threadId ? one.id === threadId : one.isOpen && one.patientId === patientId,
  );
  // Writing works before the thread is known, as on a phone that has had no signal yet.
  const to = { threadId: thread?.id ?? threadId ?? null, patientId: patientId ?? null };
  const ofPatient = thread?.patientId ?? patientId;
  const queued = useAppSelector(messageQueue.select).filter(message =>
    message.threadId && to.threadId
      ? message.threadId === to.threadId
      : !isCoach || message.patientId === ofPatient,
  );

  return (
    <Frame
      scroll={false}
      title={thread?.otherName ?? t('shell.tabs.MessagesTab')}
      {...page}
      footer={
        thread?.isOpen === false ? (
          <Text variant="detail" align="center">
            {t('messages.ended')}
          </Text>
        ) : (
          ofPatient && <ChatComposer to={to} draftKey={ofPatient} draft={draft} />
        )
      }
    >
      {threads.data || queued.length > 0 ? (
        <MessageList thread={thread} queued={queued} />
      ) : (
        <Pane>
          <QueryView query={threads}>{() => null}</QueryView>
        </Pane>
      )}
    </Frame>
  );
}
