import { type Client, RECENT_BESTS_DAYS } from '@coachfit/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDaysAgo } from '../../utils/format';
import { Avatar, Badge, Card, Chip, Icon, Row, Stack, Text } from '../ui';

interface ClientCardProps {
  client: Client;
  unread: number;
  today: string;
  onOpen: (client: Client) => void;
}

export const ClientCard = memo(function Summary({
  client,
  unread,
  today,
  onOpen,
}: ClientCardProps) {
  const { t } = useTranslation();
  const { displayName, lastActivity, recentBests, pain, onboarded } = client;
  // A client in a later time zone may already be in the coach's tomorrow.
  const when = (date: string) => formatDaysAgo(date < today ? date : today, today);
  const activity = lastActivity
    ? t(`coach.list.activity.${lastActivity.kind}`, { when: when(lastActivity.date) })
    : t(onboarded ? 'coach.list.nothingLogged' : 'coach.list.invited');

  return (
    <Card onPress={() => onOpen(client)}>
      <Row gap="md">
        <Avatar name={displayName} />
        <Stack gap="none" grow>
          <Text variant="heading">{displayName}</Text>
          <Text variant="detail">{activity}</Text>
        </Stack>
        <Badge count={unread} label={t('coach.list.unread', { count: unread })} />
        <Icon name="chevronRight" size={16} tone="muted" />
      </Row>
      {(recentBests > 0 || pain) && (
        <Row wrap>
          {pain && (
            <Chip
              icon="warning"
              tone="amber"
              label={t('coach.list.pain', { when: when(pain.date) })}
            />
          )}
          {recentBests > 0 && (
            <Chip
              icon="trophy"
              tone="gold"
              label={t('coach.list.bests', { count: recentBests, days: RECENT_BESTS_DAYS })}
            />
          )}
        </Row>
      )}
      {pain?.note ? (
        <Text variant="detail" tone="soft" numberOfLines={2}>
          {t('coach.list.painNote', { note: pain.note })}
        </Text>
      ) : null}
    </Card>
  );
});
