import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { NewPostSheet } from '../../components/community/NewPostSheet';
import { PostCard } from '../../components/community/PostCard';
import { Screen } from '../../components/Screen';
import { QueryFooter, QueryView } from '../../components/sync';
import { EmptyState, FloatingAddButton, listProps } from '../../components/ui';
import type { ScreenProps } from '../../navigation/screenTable';
import { useFeedInfiniteQuery } from '../../store/community/api';

export function CommunityScreen({ navigation }: ScreenProps<'Community'>) {
  const { t } = useTranslation();
  const feed = useFeedInfiniteQuery();
  const posts = feed.data?.pages.flatMap(page => page.posts) ?? [];
  const [writing, setWriting] = useState(false);
  return (
    <Screen
      scroll={false}
      title={t('shell.community')}
      floating={
        <FloatingAddButton label={t('community.newPost')} onPress={() => setWriting(true)} />
      }
    >
      <FlatList
        {...listProps({ onRefresh: feed.refetch, floating: true })}
        data={posts}
        renderItem={({ item }) => (
          <PostCard
            post={item}
            onOpenComments={() => navigation.navigate('Post', { postId: item.id })}
          />
        )}
        onEndReached={() => feed.hasNextPage && !feed.isError && feed.fetchNextPage()}
        ListFooterComponent={posts.length > 0 ? <QueryFooter query={feed} /> : null}
        ListEmptyComponent={
          <QueryView query={feed}>
            {() => (
              <EmptyState
                icon="community"
                title={t('community.empty')}
                message={t('community.emptyHelp')}
              />
            )}
          </QueryView>
        }
      />
      {writing && <NewPostSheet onClose={() => setWriting(false)} />}
    </Screen>
  );
}
