import { type Client, searchClients } from '@coachfit/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ClientCard } from '../../components/coach/ClientCard';
import { EnrolmentSheet } from '../../components/coach/EnrolmentSheet';
import { TabScreen } from '../../components/Screen';
import { QueryView } from '../../components/sync';
import { EmptyState, FloatingAddButton, listProps, SearchField } from '../../components/ui';
import { useAppNavigation } from '../../navigation/navigate';
import { useClientsQuery } from '../../store/coach/clientsApi';
import { useAppDispatch } from '../../store/hooks';
import { useUnreadByPatient } from '../../store/messages/unread';
import { openClient } from '../../store/session/profile';
import { useToday } from '../../utils/useClock';

/** The coach's Clients tab. */
export function ClientsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const today = useToday();
  const query = useClientsQuery();
  const unread = useUnreadByPatient();
  const [search, setSearch] = useState('');
  const [inviting, setInviting] = useState(false);
  const [pulled, setPulled] = useState(false);
  const { refetch, currentData } = query;
  const clients = currentData?.clients ?? [];

  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  const open = useCallback(
    (client: Client) => {
      void dispatch(openClient(client));
      navigation.navigate('ClientDetail');
    },
    [dispatch, navigation],
  );

  async function onRefresh() {
    setPulled(true);
    await refetch();
    setPulled(false);
  }

  const invite = { label: t('coach.enrolment.invite'), onPress: () => setInviting(true) };
  const nobody =
    clients.length > 0 ? (
      <EmptyState
        icon="search"
        title={t('coach.list.noMatch')}
        message={t('coach.list.noMatchHelp')}
      />
    ) : (
      <EmptyState
        icon="userPlus"
        title={t('coach.list.empty')}
        message={t('coach.list.emptyHelp')}
        action={invite}
      />
    );
  const shown = searchClients(search, clients);

  return (
    <TabScreen
      scroll={false}
      title={t('shell.tabs.ClientsTab')}
      eyebrow={t('coach.list.eyebrow')}
      toolbar={
        clients.length > 0 && (
          <SearchField label={t('coach.list.search')} value={search} onChange={setSearch} />
        )
      }
      floating={clients.length > 0 && <FloatingAddButton {...invite} />}
    >
      <FlatList
        {...listProps({ refreshing: pulled, onRefresh, floating: true })}
        data={shown}
        keyExtractor={client => client.id}
        ListHeaderComponent={
          <QueryView query={query}>{() => shown.length === 0 && nobody}</QueryView>
        }
        renderItem={({ item }) => (
          <ClientCard client={item} unread={unread[item.id] ?? 0} today={today} onOpen={open} />
        )}
      />
      <EnrolmentSheet purpose="invite" visible={inviting} onClose={() => setInviting(false)} />
    </TabScreen>
  );
}
