import { combineSlices } from '@reduxjs/toolkit';
import { keptSlice } from './keptValues';
import { recordsSlice } from './records/recordsSlice';
import { serverApi } from './serverApi';
import { sessionSlice } from './session/sessionSlice';
import { connectionSlice } from './sync/connectionSlice';

/** An area adds a slice of passing state with `slice.injectInto(rootReducer)`. */
export const rootReducer = combineSlices(
  sessionSlice,
  recordsSlice,
  connectionSlice,
  keptSlice,
  serverApi,
);
