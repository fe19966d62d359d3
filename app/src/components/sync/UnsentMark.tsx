import type { RecordType } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import type { RootState } from '../../store/createStore';
import { useAppSelector } from '../../store/hooks';
import { selectIsUnsent } from '../../store/records/selectors';
import { selectIsOffline, selectSyncProblem } from '../../store/sync/connectionSlice';
import { Icon } from '../ui';

export function WaitingIcon() {
  const { t } = useTranslation();
  return <Icon name="sync" size={14} tone="muted" label={t('shell.unsent')} />;
}

/** Whether a record is saved only on this phone, for longer than the moment a sync takes. */
export const selectIsWaiting = (state: RootState, type: RecordType, id: string): boolean =>
  (selectIsOffline(state) || selectSyncProblem(state) !== null) && selectIsUnsent(state, type, id);

export function UnsentMark({ type, id }: { type: RecordType; id: string }) {
  return useAppSelector(state => selectIsWaiting(state, type, id)) ? <WaitingIcon /> : null;
}
