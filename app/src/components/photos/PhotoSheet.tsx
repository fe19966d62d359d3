import { useTranslation } from 'react-i18next';
import { translateMessage } from '../../locales';
import { useAppDispatch, useIsCoach } from '../../store/hooks';
import { deletePhoto, type Photo, setPhotoProblem } from '../../store/photos/photos';
import { Button, confirm, Notice, Sheet, showError } from '../ui';
import { photoLabel, PhotoPicture } from './PhotoTile';

export function PhotoSheet({ photo, onClose }: { photo: Photo; onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isCoach = useIsCoach();

  async function askToDelete() {
    const confirmed = await confirm({
      title: t('photos.deleteQuestion'),
      message: t('photos.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) await dispatch(deletePhoto(photo));
  }

  return (
    <Sheet visible title={photoLabel(t, photo)} onClose={onClose}>
      <Notice
        tone="error"
        message={photo.problem && translateMessage(photo.problem)}
        action={{
          label: t('common.retry'),
          onPress: () => dispatch(setPhotoProblem(photo.id, undefined)).catch(showError),
        }}
      />
      <PhotoPicture photo={photo} />
      {!isCoach && (
        <Button
          variant="danger"
          icon="trash"
          title={t('photos.delete')}
          onPress={() => askToDelete().catch(showError)}
        />
      )}
    </Sheet>
  );
}
