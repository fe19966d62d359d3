import { type Client, copyAsDraft, type PlanContent, searchClients } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useClientsQuery } from '../../store/coach/clientsApi';
import { useSavePlanMutation } from '../../store/coach/plansApi';
import { errorMessage } from '../../utils/errorMessage';
import { newId } from '../../utils/ids';
import { QueryView } from '../sync';
import { Avatar, EmptyState, ListRow, Notice, SearchField, Sheet, showToast, Text } from '../ui';

/** A search finds the rest. */
const MOST_SHOWN = 30;

interface CopyProps {
  /** The client whose plan it is. */
  fromId: string;
  onClose: () => void;
}

function ClientChooser({ content, fromId, onClose }: CopyProps & { content: PlanContent }) {
  const { t } = useTranslation();
  const query = useClientsQuery();
  const [savePlan, saving] = useSavePlanMutation();
  const [search, setSearch] = useState('');
  // Made once, so that trying again after a lost reply makes no second copy.
  const [copy] = useState(() => ({ planId: newId(), content: copyAsDraft(content, newId) }));

  async function copyTo({ id: patientId, displayName: name }: Client) {
    const { error } = await savePlan({ ...copy, patientId });
    if (error) return;
    onClose();
    showToast({ message: t('coach.copy.done', { name }), tone: 'success' });
  }

  function rowsOf(clients: Client[]) {
    const others = searchClients(search, clients).filter(({ id }) => id !== fromId);
    if (others.length === 0)
      return <EmptyState compact icon="user" title={t('coach.copy.nobody')} />;
    return others
      .slice(0, MOST_SHOWN)
      .map(client => (
        <ListRow
          key={client.id}
          title={client.displayName}
          detail={client.email}
          leading={<Avatar name={client.displayName} />}
          disabled={saving.isLoading}
          onPress={() => copyTo(client)}
        />
      ));
  }

  return (
    <>
      <Text tone="soft">{t('coach.copy.help')}</Text>
      <SearchField label={t('coach.list.search')} value={search} onChange={setSearch} />
      <Notice tone="error" message={saving.error && errorMessage(saving.error)} />
      <QueryView query={query}>{({ clients }) => <View>{rowsOf(clients)}</View>}</QueryView>
    </>
  );
}

/** Open while there is `content`: a plan, or one week or day of it. */
export function CopyToClientSheet({ content, ...props }: CopyProps & { content?: PlanContent }) {
  const { t } = useTranslation();
  if (!content) return null;
  return (
    <Sheet
      tall
      visible
      eyebrow={content.name}
      title={t('coach.copy.title')}
      onClose={props.onClose}
    >
      <ClientChooser content={content} {...props} />
    </Sheet>
  );
}
