import { newCommentSchema, type Writing } from '@coachfit/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Byline } from '../../components/community/Byline';
import { confirmDelete } from '../../components/community/confirmDelete';
import { PostCard } from '../../components/community/PostCard';
import { Composer } from '../../components/messages/Composer';
import { Screen } from '../../components/Screen';
import { QueryView } from '../../components/sync';
import { Card, EmptyState, IconButton, SectionHeading, showError, Text } from '../../components/ui';
import type { ScreenProps } from '../../navigation/screenTable';
import { ApiError } from '../../services/errors';
import {
  useAddCommentMutation,
  useDeleteCommentMutation,
  useDiscussionQuery,
} from '../../store/community/api';
import { useUser } from '../../store/hooks';
import { newId } from '../../utils/ids';

function CommentCard({ comment }: { comment: Writing }) {
  const { t } = useTranslation();
  const user = useUser();
  const [deleteComment] = useDeleteCommentMutation();
  async function askToDelete() {
    if (await confirmDelete('comment')) await deleteComment(comment.id).unwrap();
  }
  return (
    <Card>
      <Byline writing={comment}>
        {(comment.authorId === user.id || user.role === 'coach') && (
          <IconButton
            icon="trash"
            label={t('community.deleteComment')}
            onPress={() => askToDelete().catch(showError)}
          />
        )}
      </Byline>
      <Text selectable>{comment.body}</Text>
    </Card>
  );
}

export function PostScreen({ navigation, route }: ScreenProps<'Post'>) {
  const { t } = useTranslation();
  const { postId } = route.params;
  const discussion = useDiscussionQuery(postId);
  const [addComment] = useAddCommentMutation();
  const clientId = useRef(newId());

  async function send(body: string) {
    await addComment({ postId, body, clientId: clientId.current }).unwrap();
    clientId.current = newId();
  }

  if (discussion.error instanceof ApiError && discussion.error.status === 404) {
    return (
      <Screen title={t('community.postTitle')}>
        <EmptyState
          icon="community"
          title={t('community.gone')}
          message={t('community.goneHelp')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('community.postTitle')}
      footer={
        <Composer
          label={t('community.writeComment')}
          draftKey={postId}
          rule={newCommentSchema.shape.body}
          onSend={send}
        />
      }
    >
      <QueryView query={discussion}>
        {({ post, comments }) => (
          <>
            <PostCard post={post} onDeleted={navigation.goBack} />
            <SectionHeading title={t('community.commentsTitle')} />
            {comments.length === 0 && <Text tone="muted">{t('community.noComments')}</Text>}
            {comments.map(comment => (
              <CommentCard key={comment.id} comment={comment} />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
