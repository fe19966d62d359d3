import type { Decision, ModerationQueue } from '@coachfit/core';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirmDelete } from '../../components/community/confirmDelete';
import { PostBody } from '../../components/community/PostCard';
import { TabScreen } from '../../components/Screen';
import { SideBySide } from '../../components/SideBySide';
import { QueryView } from '../../components/sync';
import { Button, Card, Chip, EmptyState, Row, showError, Text } from '../../components/ui';
import { useDecideMutation, useModerationQueueQuery } from '../../store/community/api';

function ReportedPost({ post }: { post: ModerationQueue['posts'][number] }) {
  const { t } = useTranslation();
  const [decide, { isLoading }] = useDecideMutation();
  async function settle(decision: Decision) {
    if (decision === 'remove' && !(await confirmDelete('post'))) return;
    await decide({ postId: post.id, decision }).unwrap();
  }
  return (
    <Card gap="md">
      <PostBody post={post} />
      <Card variant="well" padding="md" gap="xs">
        <Row wrap justify="space-between">
          <Text variant="eyebrow">{t('community.reports', { count: post.reasons.length })}</Text>
          {post.hidden && <Chip tone="amber" label={t('community.hidden')} />}
        </Row>
        {post.reasons.map((reason, index) => (
          <Text key={index} tone="soft">
            {reason}
          </Text>
        ))}
      </Card>
      <SideBySide>
        <Button
          grow
          variant="danger"
          disabled={isLoading}
          title={t('common.remove')}
          onPress={() => settle('remove').catch(showError)}
        />
        <Button
          grow
          variant="secondary"
          disabled={isLoading}
          title={t(post.hidden ? 'community.restore' : 'community.keep')}
          onPress={() => settle('restore').catch(showError)}
        />
      </SideBySide>
    </Card>
  );
}

export function ModerationScreen() {
  const { t } = useTranslation();
  // A tab stays mounted, so this is what makes each visit fetch the queue again.
  const queue = useModerationQueueQuery(undefined, { skip: !useIsFocused() });
  return (
    <TabScreen
      eyebrow={t('shell.community')}
      title={t('shell.tabs.ModerationTab')}
      onRefresh={queue.refetch}
    >
      <QueryView query={queue}>
        {({ posts }) =>
          posts.length === 0 ? (
            <EmptyState
              icon="shield"
              title={t('community.queueEmpty')}
              message={t('community.queueHelp')}
            />
          ) : (
            posts.map(post => <ReportedPost key={post.id} post={post} />)
          )
        }
      </QueryView>
    </TabScreen>
  );
}
