import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImageSource } from '../../services/imagePick';
import { openSystemSettings, pickImage } from '../../services/imagePicker';
import { SideBySide } from '../SideBySide';
import { Button, Notice, showError } from '../ui';

/** Camera or gallery. A refused camera leaves the gallery, and a way to the phone's settings. */
export function ImageSourceButtons({ onPicked }: { onPicked(uri: string): unknown }) {
  const { t } = useTranslation();
  const [denied, setDenied] = useState<ImageSource | null>(null);

  async function pick(source: ImageSource) {
    const result = await pickImage(source);
    if (result.outcome === 'denied') setDenied(source);
    if (result.outcome === 'picked') await onPicked(result.uri);
  }
  async function allow() {
    await openSystemSettings();
    setDenied(null);
  }

  return (
    <>
      {denied && (
        <Notice
          message={t(`photos.denied.${denied}`)}
          action={{ label: t('photos.openSettings'), onPress: () => allow().catch(showError) }}
        />
      )}
      <SideBySide>
        {(['camera', 'gallery'] as const)
          .filter(source => source !== denied)
          .map(source => (
            <Button
              key={source}
              grow
              variant="secondary"
              icon={source === 'camera' ? 'camera' : 'image'}
              title={t(`photos.source.${source}`)}
              onPress={() => pick(source).catch(showError)}
            />
          ))}
      </SideBySide>
    </>
  );
}
