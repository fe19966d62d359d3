import type { ItemMark, ItemPlan, ScheduledItem } from '@coachfit/core';
import { serverApi } from '../serverApi';

type ItemAddress = Pick<ScheduledItem, 'id' | 'patientId'>;

const put = ({ id, patientId }: ItemAddress, data: object, part = '') => ({
  method: 'PUT',
  url: `/patients/${patientId}/scheduled-items/${id}${part}`,
  data,
  thenPull: patientId,
});

export const { usePlanItemMutation, useMarkItemMutation } = serverApi.injectEndpoints({
  endpoints: build => ({
    planItem: build.mutation<ScheduledItem, ItemAddress & { plan: ItemPlan }>({
      query: ({ plan, ...item }) => put(item, plan),
    }),
    markItem: build.mutation<ScheduledItem, ItemAddress & ItemMark>({
      query: ({ status, ...item }) => put(item, { status }, '/status'),
    }),
  }),
});
