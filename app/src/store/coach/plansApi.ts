import type { PlanContent, PlanDraftsReply, PlanStatusChange } from '@coachfit/core';
import { serverApi } from '../serverApi';

interface PlanAddress {
  patientId: string;
  planId: string;
}

const plansApi = serverApi.enhanceEndpoints({ addTagTypes: ['PlanDrafts'] }).injectEndpoints({
  endpoints: build => ({
    planDrafts: build.query<PlanDraftsReply, string>({
      query: patientId => ({ url: `/patients/${patientId}/plan-drafts` }),
      providesTags: ['PlanDrafts'],
    }),
    savePlan: build.mutation<null, PlanAddress & { content: PlanContent }>({
      query: ({ patientId, planId, content }) => ({
        url: `/patients/${patientId}/plans/${planId}`,
        method: 'PUT',
        data: content,
        thenPull: content.status === 'draft' ? undefined : patientId,
      }),
      invalidatesTags: ['PlanDrafts'],
    }),
    changePlanStatus: build.mutation<null, PlanAddress & PlanStatusChange>({
      query: ({ patientId, planId, status }) => ({
        url: `/patients/${patientId}/plans/${planId}`,
        method: 'PATCH',
        data: { status },
        thenPull: patientId,
      }),
    }),
    deletePlanDraft: build.mutation<null, PlanAddress>({
      query: ({ patientId, planId }) => ({
        url: `/patients/${patientId}/plan-drafts/${planId}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['PlanDrafts'],
    }),
  }),
});

export const {
  usePlanDraftsQuery,
  useSavePlanMutation,
  useChangePlanStatusMutation,
  useDeletePlanDraftMutation,
} = plansApi;
