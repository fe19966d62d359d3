import type { NewTarget, NutritionTarget } from '@coachfit/core';
import { serverApi } from '../serverApi';

export const { useSetTargetMutation, useWithdrawTargetMutation } = serverApi.injectEndpoints({
  endpoints: build => ({
    setTarget: build.mutation<NutritionTarget, { patientId: string; target: NewTarget }>({
      query: ({ patientId, target }) => ({
        method: 'POST',
        url: `/patients/${patientId}/nutrition-targets`,
        data: target,
        thenPull: patientId,
      }),
    }),
    withdrawTarget: build.mutation<null, NutritionTarget>({
      query: ({ patientId, id }) => ({
        method: 'DELETE',
        url: `/patients/${patientId}/nutrition-targets/${id}`,
        thenPull: patientId,
      }),
    }),
  }),
});
