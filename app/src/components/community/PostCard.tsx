import type { Post } from '@coachfit/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeletePostMutation, useSetLikeMutation } from '../../store/community/api';
import { useUser } from '../../store/hooks';
import { space } from '../../theme';
import { Picture } from '../photos/Picture';
import {
  Card,
  Icon,
  IconButton,
  type MenuAction,
  MenuSheet,
  Row,
  showError,
  Text,
  Touchable,
} from '../ui';
import { Byline } from './Byline';
import { confirmDelete } from './confirmDelete';
import { ReportSheet } from './ReportSheet';

export function PostBody({ post, control }: { post: Post; control?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <>
      <Byline writing={post}>{control}</Byline>
      <Text selectable>{post.body}</Text>
      {post.imageKey && (
        <Picture
          objectKey={post.imageKey}
          fit="contain"
          label={t('community.photoBy', { name: post.authorName })}
          style={styles.photo}
        />
      )}
    </>
  );
}

function LikeButton({ post }: { post: Post }) {
  const { t } = useTranslation();
  const [setLike] = useSetLikeMutation();
  // Shown at once, and until the post has been fetched again.
  const [choice, setChoice] = useState<{ liked: boolean; of: Post }>();
  const liked = choice?.of === post ? choice.liked : post.likedByMe;
  const count = post.likeCount + Number(liked) - Number(post.likedByMe);

  async function toggle() {
    setChoice({ liked: !liked, of: post });
    const { error } = await setLike({ postId: post.id, liked: !liked });
    if (!error) return;
    setChoice(undefined);
    showError(error);
  }
  return (
    <Touchable role="switch" aria-checked={liked} onPress={toggle} style={styles.action}>
      <Icon name="heart" filled={liked} tone={liked ? 'mint' : 'soft'} />
      <Text variant="label" tone={liked ? 'mint' : 'soft'}>
        {t('community.likes', { count })}
      </Text>
    </Touchable>
  );
}

interface PostCardProps {
  post: Post;
  onOpenComments?(): void;
  onDeleted?(): void;
}

export function PostCard({ post, onOpenComments, onDeleted }: PostCardProps) {
  const { t } = useTranslation();
  const user = useUser();
  const [deletePost] = useDeletePostMutation();
  const [inMenu, setInMenu] = useState(false);
  const [reporting, setReporting] = useState(false);

  async function askToDelete() {
    if (await confirmDelete('post')) await deletePost(post.id).unwrap().then(onDeleted);
  }
  const action: MenuAction =
    post.authorId === user.id || user.role === 'coach'
      ? {
          icon: 'trash',
          destructive: true,
          label: t('community.deletePost'),
          onPress: () => askToDelete().catch(showError),
        }
      : {
          icon: 'flag',
          label: t('community.report'),
          detail: post.reportedByMe ? t('community.alreadyReported') : undefined,
          onPress: () => setReporting(true),
        };

  return (
    <Card testID="post" gap="md" style={styles.card}>
      <PostBody
        post={post}
        control={
          <IconButton icon="more" label={t('community.options')} onPress={() => setInMenu(true)} />
        }
      />
      <Row wrap gap="lg">
        <LikeButton post={post} />
        {onOpenComments && (
          <Touchable onPress={onOpenComments} style={styles.action}>
            <Icon name="comment" />
            <Text variant="label" tone="soft">
              {t('community.comments', { count: post.commentCount })}
            </Text>
          </Touchable>
        )}
      </Row>
      <MenuSheet
        visible={inMenu}
        title={t('community.options')}
        actions={[action]}
        onClose={() => setInMenu(false)}
      />
      {reporting && <ReportSheet postId={post.id} onClose={() => setReporting(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  photo: { width: '100%', aspectRatio: 1 },
  action: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
