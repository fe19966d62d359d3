import type { Message, Thread } from '@coachfit/core';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useUser } from '../../store/hooks';
import type { QueuedMessage } from '../../store/messages/outbox';
import { useIsOtherTyping, useMarkRead, useMessages } from '../../store/messages/useConversation';
import { formatRelativeDay } from '../../utils/format';
import { localDay, useToday } from '../../utils/useClock';
import { Pane } from '../Pane';
import { QueryFooter, QueryView } from '../sync';
import { EmptyState, listProps, Stack, Text } from '../ui';
import { Bubble } from './Bubble';
import { QueuedBubble } from './QueuedBubble';

type Line = Message | QueuedMessage;

const dayOf = (line: Line) => localDay('sentAt' in line ? line.sentAt : line.writtenAt);

const deliveryOf = ({ state, position }: Message, thread?: Thread) =>
  state === 'read' || position <= (thread?.otherReadUpTo ?? 0) ? 'read' : 'sent';

interface LineProps {
  line: Line;
  heading: string | null;
  ownState?: 'sent' | 'read';
}

const MessageLine = memo(function OneLine({ line, heading, ownState }: LineProps) {
  return (
    <Stack>
      {heading !== null && (
        <Text variant="eyebrow" align="center">
          {heading}
        </Text>
      )}
      {'sentAt' in line ? (
        <Bubble
          body={line.body}
          image={line.imageKey ? { objectKey: line.imageKey } : null}
          at={line.sentAt}
          state={ownState}
        />
      ) : (
        <QueuedBubble message={line} />
      )}
    </Stack>
  );
});

export function MessageList({ thread, queued }: { thread?: Thread; queued: QueuedMessage[] }) {
  const { t } = useTranslation();
  const user = useUser();
  const today = useToday();
  const { query, messages } = useMessages(thread?.id);
  const isOtherTyping = useIsOtherTyping(thread?.id);
  useMarkRead(thread, messages[0]?.position, useIsFocused());
  useFocusEffect(useLatestCallback(() => void (query.isError && query.refetch())));

  const isOwn = (message: Message) => message.senderId === user.id;
  // A delivered message stays in the queue for the moment that its removal takes to store.
  const delivered = new Set(messages.filter(isOwn).map(({ clientId }) => clientId));
  const waiting = queued.filter(({ clientId }) => !delivered.has(clientId)).reverse();
  const lines: Line[] = [...waiting, ...messages];

  if (lines.length === 0) {
    const empty = (
      <EmptyState
        icon="messages"
        title={t('messages.empty')}
        message={t(`messages.emptyHelp.${user.role}`)}
      />
    );
    return (
      <Pane>
        {thread?.lastMessage ? <QueryView query={query}>{() => empty}</QueryView> : empty}
      </Pane>
    );
  }

  return (
    <FlatList
      {...listProps()}
      inverted
      tabIndex={0}
      data={lines}
      keyExtractor={line => `${!('sentAt' in line) || isOwn(line)}/${line.clientId}`}
      onEndReached={() => query.hasNextPage && !query.isError && query.fetchNextPage()}
      ListFooterComponent={<QueryFooter query={query} />}
      ListHeaderComponent={
        isOtherTyping && thread ? (
          <Text role="status" variant="detail" tone="mint">
            {t('messages.typing', { name: thread.otherName })}
          </Text>
        ) : null
      }
      renderItem={({ item, index }) => {
        const earlier = lines[index + 1];
        const startsDay = !earlier || dayOf(earlier) !== dayOf(item);
        return (
          <MessageLine
            line={item}
            heading={startsDay ? formatRelativeDay(dayOf(item), today) : null}
            ownState={'sentAt' in item && isOwn(item) ? deliveryOf(item, thread) : undefined}
          />
        );
      }}
    />
  );
}
