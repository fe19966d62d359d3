import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Photo } from '../../store/photos/photos';
import { space } from '../../theme';
import { formatDay } from '../../utils/format';
import { Text, Touchable } from '../ui';
import { Picture } from './Picture';

const PHOTO_SHAPE = 3 / 4;

export const photoLabel = (t: TFunction, { pose, date }: Photo): string =>
  t('photos.label', { pose: t(`photos.poses.${pose}`), date: formatDay(date, 'dated') });

export function PhotoPicture({ photo, thumbnail }: { photo: Photo; thumbnail?: boolean }) {
  const { t } = useTranslation();
  return (
    <Picture
      objectKey={photo.objectKey}
      waitingName={photo.id}
      thumbnail={thumbnail}
      fit={thumbnail ? 'cover' : 'contain'}
      label={photoLabel(t, photo)}
      style={styles.picture}
    />
  );
}

export function PhotoTile({ photo, onPress }: { photo: Photo; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <PhotoPicture thumbnail photo={photo} />
      <Text variant="label" tone="soft" align="center">
        {t(`photos.poses.${photo.pose}`)}
      </Text>
      {!photo.objectKey && (
        <Text variant="caption" tone={photo.problem ? 'amber' : 'muted'} align="center">
          {t(photo.problem ? 'photos.failed' : 'photos.waiting')}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: '32.3%', gap: space.xs },
  picture: { width: '100%', aspectRatio: PHOTO_SHAPE },
});
