import { daysBetween, POSES } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePoseChoices } from '../../components/photos/AddPhotoSheet';
import { PhotoPicture } from '../../components/photos/PhotoTile';
import { Screen } from '../../components/Screen';
import {
  ChipGroup,
  EmptyState,
  Row,
  SectionHeading,
  Segmented,
  Stack,
  Text,
} from '../../components/ui';
import { useAppSelector } from '../../store/hooks';
import { type Photo, selectPhotos } from '../../store/photos/photos';
import { formatDay } from '../../utils/format';

/** Two of one pose's photos, which come newest first: at the start, the first and the latest. */
function Comparison({ photos }: { photos: Photo[] }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<{ left?: string; right?: string }>({});
  const left = photos.find(({ id }) => id === chosen.left) ?? photos.at(-1);
  const right = photos.find(({ id }) => id === chosen.right) ?? photos[0];
  if (!left || !right || photos.length < 2) {
    return (
      <EmptyState icon="compare" title={t('photos.needTwo')} message={t('photos.needTwoHelp')} />
    );
  }
  const options = photos.map(({ id, date }) => ({ value: id, label: formatDay(date, 'dated') }));
  const sides = [
    ['left', left],
    ['right', right],
  ] as const;

  return (
    <>
      <Row align="flex-start">
        {sides.map(([side, photo]) => (
          <Stack key={side} grow gap="xs">
            <PhotoPicture photo={photo} />
            <Text variant="strong" align="center">
              {formatDay(photo.date, 'dated')}
            </Text>
          </Stack>
        ))}
      </Row>
      <Text variant="detail" align="center">
        {t('photos.apart', { count: Math.abs(daysBetween(left.date, right.date)) })}
      </Text>
      {sides.map(([side, photo]) => (
        <Stack key={side} gap="none">
          <SectionHeading title={t(`photos.${side}`)} />
          <ChipGroup
            flow="scroll"
            label={t(`photos.${side}`)}
            // Each row begins with its first choice, which would otherwise be out of sight.
            options={side === 'left' ? [...options].reverse() : options}
            value={photo.id}
            onChange={id => setChosen({ ...chosen, [side]: id })}
          />
        </Stack>
      ))}
    </>
  );
}

export function ComparePhotosScreen() {
  const { t } = useTranslation();
  const photos = useAppSelector(selectPhotos);
  const ofPose = (wanted: string) => photos.filter(photo => photo.pose === wanted);
  const [pose, setPose] = useState(POSES.find(one => ofPose(one).length > 1) ?? 'front');
  return (
    <Screen
      title={t('photos.compareTitle')}
      toolbar={
        <Segmented
          label={t('photos.pose')}
          options={usePoseChoices()}
          value={pose}
          onChange={setPose}
        />
      }
    >
      <Comparison key={pose} photos={ofPose(pose)} />
    </Screen>
  );
}
