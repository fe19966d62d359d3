import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';

/** On Android the picker's own cleaning needs an open screen, and can ask for a permission. */
async function clearPickedImages(): Promise<void> {
  if (Platform.OS !== 'android') return ImagePicker.clean();
  const folder = new Directory(Paths.cache, 'react-native-image-crop-picker');
  if (folder.exists) folder.delete();
}

/** Forgets every photo that was shown or picked. */
export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache(), clearPickedImages()]);
}
