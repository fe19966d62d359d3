import { ComparePhotosScreen } from '../../screens/photos/ComparePhotosScreen';
import type { ScreenTable } from '../screenTable';

export type PhotosRoutes = {
  ComparePhotos: undefined;
};

export const photosScreens: ScreenTable<PhotosRoutes> = {
  ComparePhotos: { component: ComparePhotosScreen },
};
