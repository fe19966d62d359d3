import { combineSlices } from '@reduxjs/toolkit';
import { keptSlice } from './keptValues';
import { liveSlice } from './messages/liveSlice';
import { recordsSlice } from './records/recordsSlice';
import { serverApi } from './serverApi';
import { sessionSlice } from './session/sessionSlice';
import { connectionSlice } from './sync/connectionSlice';

export const rootReducer = combineSlices(
  sessionSlice,
  recordsSlice,
  connectionSlice,
  keptSlice,
  liveSlice,
  serverApi,
);
