import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectCaughtUp, selectHistoryReady } from '../../store/records/selectors';
import { selectIsOffline, selectSyncProblem } from '../../store/sync/connectionSlice';
import { EmptyState, LoadingState } from '../ui';

interface WhenLoadedProps {
  /** The last three months are enough, so there is no need to wait for the older ones. */
  recentOnly?: boolean;
  children: ReactNode;
}

/** Holds back a view of records until showing it empty would be true. */
export function WhenLoaded({ recentOnly, children }: WhenLoadedProps) {
  const { t } = useTranslation();
  const ready = useAppSelector(recentOnly ? selectCaughtUp : selectHistoryReady);
  const stuck = useAppSelector(
    state =>
      !selectCaughtUp(state) && (selectIsOffline(state) || selectSyncProblem(state) !== null),
  );
  if (ready) return children;
  if (!stuck) return <LoadingState />;
  return (
    <EmptyState icon="offline" title={t('shell.notHereYet')} message={t('shell.notHereYetHelp')} />
  );
}
