import type { Measurement } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useDeleteReadingMutation, useRecordReadingsMutation } from '../../store/body/api';
import { deleteReadingSoon, spareReadings } from '../../store/body/leavingReadings';
import { useAppDispatch, useIsCoach, usePatient } from '../../store/hooks';
import { saveRecords } from '../../store/records/saveRecords';
import { useSave } from '../sync';
import { confirm, showError, showToast } from '../ui';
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

  /** A patient is offered Undo. A coach, whose deletion is made on the server, is asked first. */
  async function remove(reading: Measurement): Promise<boolean> {
    const message = t('body.entry.deleted');
    if (!isCoach && reading.source === 'manual') {
      return saveLocally([{ type: 'measurement', id: reading.id, data: null }], {
        undoMessage: message,
      });
    }
    if (!isCoach) {
      await dispatch(deleteReadingSoon(reading.id));
      const undo = () => dispatch(spareReadings([reading.id])).catch(showError);
      showToast({ message, action: { label: t('common.undo'), onPress: undo } });
      return true;
    }
    const agreed = await confirm({
      title: t('body.entry.deleteTitle'),
      message: t('body.entry.deleteForClient'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed) return false;
    await deleteForClient({ patientId, id: reading.id }).unwrap();
    return true;
  }

  return { save, remove };
}
