import { Image } from 'expo-image';
import ImagePicker from 'react-native-image-crop-picker';

/** Forgets every photo that was shown or picked. */
export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache(), ImagePicker.clean()]);
}
