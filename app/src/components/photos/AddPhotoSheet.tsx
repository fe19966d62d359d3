import { dateField, type Pose, POSES } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpectedError } from '../../services/errors';
import { useAppDispatch } from '../../store/hooks';
import { addPhoto, type Photo } from '../../store/photos/photos';
import { useToday } from '../../utils/useClock';
import { ChoiceField, DateField, Notice, Sheet } from '../ui';
import { ImageSourceButtons } from './ImageSourceButtons';

export function usePoseChoices() {
  const { t } = useTranslation();
  return POSES.map(value => ({ value, label: t(`photos.poses.${value}`) }));
}

export function AddPhotoSheet({ photos, onClose }: { photos: Photo[]; onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const isTaken = (pose: Pose) => photos.some(one => one.date === today && one.pose === pose);
  const [pose, setPose] = useState(POSES.find(one => !isTaken(one)) ?? 'front');
  const [date, setDate] = useState(today);
  const error =
    dateField.safeParse(date).success && date <= today ? undefined : t('photos.dateProblem');

  async function save(uri: string) {
    if (error) throw new ExpectedError(error);
    await dispatch(addPhoto({ pose, date }, uri));
    onClose();
  }

  return (
    <Sheet visible title={t('photos.add')} onClose={onClose}>
      <ChoiceField
        look="segmented"
        label={t('photos.pose')}
        options={usePoseChoices()}
        value={pose}
        onChange={setPose}
      />
      <DateField
        label={t('photos.date')}
        max={today}
        value={date}
        onChange={setDate}
        error={error}
      />
      <Notice icon="lock" message={t('photos.private')} />
      <ImageSourceButtons onPicked={save} />
    </Sheet>
  );
}
