import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ThreadRow } from '../../components/messages/ThreadRow';
import { AccessNotice } from '../../components/schedule/AccessNotice';
import { Screen, TabScreen } from '../../components/Screen';
import { QueryView } from '../../components/sync';
import { EmptyState, listProps } from '../../components/ui';
import { useThreadsQuery } from '../../store/messages/api';
import { useNow } from '../../utils/useClock';

function ThreadList() {
  const { t } = useTranslation();
  const now = useNow();
  const query = useThreadsQuery();
  return (
    <FlatList
      {...listProps({ onRefresh: query.refetch })}
      data={query.data?.threads}
      // A coach has no Onboarding to be asked in.
      ListHeaderComponent={<AccessNotice only={['unasked']} />}
      renderItem={({ item }) => <ThreadRow thread={item} now={now} />}
      ListEmptyComponent={
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="inbox"
              title={t('messages.empty')}
              message={t('messages.inboxHelp')}
            />
          )}
        </QueryView>
      }
    />
  );
}

export function InboxScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen
      scroll={false}
      eyebrow={t('shell.tabs.MessagesTab')}
      title={t('shell.tabs.InboxTab')}
    >
      <ThreadList />
    </TabScreen>
  );
}

/** For a patient who has had more than one coach. */
export function ConversationsScreen() {
  const { t } = useTranslation();
  return (
    <Screen scroll={false} title={t('messages.all')}>
      <ThreadList />
    </Screen>
  );
}
