import type { Thread } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/navigate';
import { formatTimeAgo } from '../../utils/format';
import { Avatar, Badge, Card, Row, Stack, Text } from '../ui';

interface ThreadRowProps {
  thread: Thread;
  /** The message to quote, by default the last one. */
  quote?: { body: string | null; sentAt: string };
  now: number;
  onPress?(): void;
}

export function ThreadRow({ thread, quote, now, onPress }: ThreadRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, otherName, unread } = thread;
  const message = quote ?? thread.lastMessage;
  const sentAt = quote?.sentAt ?? thread.lastMessageAt;
  return (
    <Card onPress={onPress ?? (() => navigation.navigate('Chat', { threadId: id }))}>
      <Row gap="md">
        <Avatar name={otherName} />
        <Stack grow gap="none">
          <Row wrap gap="xs" justify="space-between">
            <Text variant="strong" numberOfLines={2}>
              {otherName}
            </Text>
            {sentAt && <Text variant="caption">{formatTimeAgo(sentAt, now)}</Text>}
          </Row>
          <Row>
            <Text grow variant="detail" tone={unread > 0 ? 'plain' : 'muted'} numberOfLines={2}>
              {message ? (message.body ?? t('messages.photo')) : t('messages.empty')}
            </Text>
            <Badge count={unread} label={t('shell.unread', { count: unread })} />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
