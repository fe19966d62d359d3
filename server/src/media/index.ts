import { MINUTE_MS } from '@coachfit/core';
import type { Area } from '../area';
import { seedPhotos } from './demo';
import { imageRoutes } from './imageRoutes';
import { sweepImages } from './images';
import { photoRoutes } from './photoRoutes';

export const media: Area = {
  async routes(api, context) {
    await imageRoutes(api, context);
    photoRoutes(api, context);
  },
  jobs: [{ name: 'sweepImages', everyMs: MINUTE_MS, run: sweepImages }],
  seedDemo: seedPhotos,
};
