import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { useAppDispatch } from '../store/hooks';
import { syncNow } from '../store/sync/syncNow';
import { FloatingCorner, listProps } from './ui';

/** Gives a list the gutters of a page, and syncs when it is pulled down. */
export function usePaneListProps({ floating = false } = {}) {
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await dispatch(syncNow());
    setRefreshing(false);
  }
  return listProps({ refreshing, onRefresh, floating });
}

/** The scrolling body of a tab, or of one part of a client's detail. */
export function Pane({ floating, children }: { floating?: ReactNode; children: ReactNode }) {
  return (
    <>
      <ScrollView {...usePaneListProps({ floating: Boolean(floating) })}>{children}</ScrollView>
      {floating ? <FloatingCorner>{floating}</FloatingCorner> : null}
    </>
  );
}
