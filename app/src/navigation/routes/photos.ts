import type { ScreenTable } from '../screenTable';

export type PhotosRoutes = {
  ComparePhotos: undefined;
};

export const photosScreens: ScreenTable<PhotosRoutes> = {
  ComparePhotos: { component: () => null }, // SLOT
};
