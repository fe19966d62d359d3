import { Image, type ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SERVER_URL } from '../../services/config';
import { reportError } from '../../services/crashReports';
import { waitingImages } from '../../services/waitingImages';
import { useUser } from '../../store/hooks';
import { useImageLinksQuery } from '../../store/photos/images';
import { palette, radius } from '../../theme';
import { Icon } from '../ui';

/** Links last at least five minutes. */
const LINK_FRESH_SECONDS = 120;

interface FrameProps {
  label: string;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

/** Holds the picture's place, with an icon until it has loaded or when it cannot. */
export function PictureFrame({
  source,
  label,
  fit = 'cover',
  style,
  onError,
}: FrameProps & { source?: ImageSource; onError?: () => void }) {
  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, style]}>
      <Icon name="image" size={28} tone="muted" />
      {source && (
        <Image
          source={source}
          contentFit={fit}
          accessibilityLabel=""
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

function StoredPicture({ objectKey, thumbnail, ...frame }: PictureProps & { objectKey: string }) {
  const links = useImageLinksQuery(objectKey, { refetchOnMountOrArgChange: LINK_FRESH_SECONDS });
  const path = links.currentData?.[thumbnail ? 'thumbnailUrl' : 'url'];
  // Cached by object key, so a new link costs no download and an old one still works offline.
  const cacheKey = thumbnail ? `${objectKey}.thumbnail` : objectKey;
  // A picture out of view loads only once it is shown, which may be after its link has lapsed.
  function renewOldLink() {
    const ageMs = Date.now() - (links.fulfilledTimeStamp ?? 0);
    if (ageMs > LINK_FRESH_SECONDS * 1000) void links.refetch();
  }
  const source = path ? { uri: SERVER_URL + path, cacheKey } : undefined;
  return <PictureFrame {...frame} source={source} onError={renewOldLink} />;
}

function WaitingPicture({ waitingName = '', ...frame }: PictureProps) {
  const userId = useUser().id;
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    waitingImages.uriOf(userId, waitingName).then(setUri, reportError);
  }, [userId, waitingName]);
  return <PictureFrame {...frame} source={uri ? { uri } : undefined} />;
}

interface PictureProps extends FrameProps {
  objectKey?: string | null;
  /** Where the image waits on this phone, while it has no object key. */
  waitingName?: string;
  thumbnail?: boolean;
}

export function Picture({ objectKey, ...picture }: PictureProps) {
  return objectKey ? (
    <StoredPicture {...picture} objectKey={objectKey} />
  ) : (
    <WaitingPicture {...picture} />
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: palette.raised,
  },
});
