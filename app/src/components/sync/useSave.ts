import type { RecordWrite } from '@coachfit/core';
import { useCallback } from 'react';
import { i18n } from '../../locales';
import { useAppDispatch } from '../../store/hooks';
import { saveRecords } from '../../store/records/saveRecords';
import { showError, showToast } from '../ui';

/**
 * Saves records from a button. A failure is shown and resolves to false.
 * With `undoMessage`, a toast says what happened and offers to undo it.
 */
export function useSave() {
  const dispatch = useAppDispatch();
  return useCallback(
    async function save(
      writes: RecordWrite[],
      { undoMessage }: { undoMessage?: string } = {},
    ): Promise<boolean> {
      try {
        const undo = await dispatch(saveRecords(writes));
        if (undoMessage) {
          const action = { label: i18n.t('common.undo'), onPress: () => void save(undo) };
          showToast({ message: undoMessage, action });
        }
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    },
    [dispatch],
  );
}
