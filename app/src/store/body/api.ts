import type { CoachReadings } from '@coachfit/core';
import { serverApi } from '../serverApi';

/** A coach's readings go straight to the server, since only patients write offline. */
export const { useRecordReadingsMutation, useDeleteReadingMutation } = serverApi.injectEndpoints({
  endpoints: build => ({
    recordReadings: build.mutation<null, CoachReadings & { patientId: string }>({
      query: ({ patientId, readings }) => ({
        url: `/patients/${patientId}/readings`,
        method: 'POST',
        data: { readings },
        thenPull: patientId,
      }),
    }),
    deleteReading: build.mutation<null, { patientId: string; id: string }>({
      query: ({ patientId, id }) => ({
        url: `/patients/${patientId}/readings/${id}`,
        method: 'DELETE',
        thenPull: patientId,
      }),
    }),
  }),
});
