import type { Writing } from '@coachfit/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimeAgo } from '../../utils/format';
import { useNow } from '../../utils/useClock';
import { Avatar, Chip, Row, Stack, Text } from '../ui';

/** Who wrote a post or a comment and when, with room for a control. */
export function Byline({ writing, children }: { writing: Writing; children?: ReactNode }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Row gap="md">
      <Avatar name={writing.authorName} size={36} />
      <Stack grow gap="none">
        <Row wrap gap="xs">
          <Text variant="strong" numberOfLines={2}>
            {writing.authorName}
          </Text>
          {writing.authorRole === 'coach' && <Chip tone="mint" label={t('community.coach')} />}
        </Row>
        <Text variant="detail">{formatTimeAgo(writing.createdAt, now)}</Text>
      </Stack>
      {children}
    </Row>
  );
}
