import type { RecordType } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectIsUnsent } from '../../store/records/selectors';
import { selectIsOffline, selectSyncProblem } from '../../store/sync/connectionSlice';
import { Icon } from '../ui';

function Mark() {
  const { t } = useTranslation();
  return <Icon name="sync" size={14} tone="muted" label={t('shell.unsent')} />;
}

/** Marks a row that is saved only on this phone. It stays hidden for the moment a sync takes. */
export function UnsentMark({ type, id }: { type: RecordType; id: string }) {
  const waiting = useAppSelector(
    state =>
      (selectIsOffline(state) || selectSyncProblem(state) !== null) &&
      selectIsUnsent(state, type, id),
  );
  return waiting ? <Mark /> : null;
}
