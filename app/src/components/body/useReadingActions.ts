import type { Measurement } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useDeleteReadingMutation, useRecordReadingsMutation } from '../../store/body/api';
import { useAppDispatch, useIsCoach, usePatient } from '../../store/hooks';
import { saveRecords } from '../../store/records/saveRecords';
import { sourceName } from '../../utils/formatBody';
import { useSave } from '../sync';
import { confirm } from '../ui';
import type { NewReading } from './readingDraft';

/** A patient's readings are saved on the phone first; a coach's go to the server. */
export function useReadingActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const saveLocally = useSave();
  const isCoach = useIsCoach();
  const patientId = usePatient().id;
  const [recordForClient] = useRecordReadingsMutation();
  const [deleteForClient] = useDeleteReadingMutation();

  async function save(readings: NewReading[]): Promise<void> {
    if (isCoach) await recordForClient({ patientId, readings }).unwrap();
    else {
      await dispatch(
        saveRecords(readings.map(data => ({ type: 'measurement', id: data.id, data }))),
      );
    }
  }

  /** Offers Undo where the deletion can be undone, and asks first where it cannot. */
  async function remove(reading: Measurement): Promise<boolean> {
    const deletion = [{ type: 'measurement', id: reading.id, data: null } as const];
    if (!isCoach && reading.source === 'manual') {
      return saveLocally(deletion, { undoMessage: t('body.entry.deleted') });
    }
    const agreed = await confirm({
      title: t('body.entry.deleteTitle'),
      message: isCoach
        ? t('body.entry.deleteForClient')
        : t('body.entry.deleteFromDevice', { source: sourceName(reading) }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed) return false;
    if (!isCoach) return saveLocally(deletion);
    await deleteForClient({ patientId, id: reading.id }).unwrap();
    return true;
  }

  return { save, remove };
}
