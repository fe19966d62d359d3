import type { Consent, DeviceProviders, DeviceSource, LinkReply } from '@coachfit/core';
import { RETURN_TO } from '../../services/consentPage';
import { serverApi } from '../serverApi';

export const linkPath = (source: DeviceSource) => `/devices/${source}/link`;

export const {
  useDeviceProvidersQuery,
  useBeginLinkMutation,
  useFinishLinkMutation,
  useUnlinkMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    deviceProviders: build.query<DeviceProviders, void>({ query: () => ({ url: '/devices' }) }),
    beginLink: build.mutation<LinkReply, DeviceSource>({
      query: source => ({ method: 'POST', url: linkPath(source), params: { returnTo: RETURN_TO } }),
    }),
    finishLink: build.mutation<null, Consent & { patientId: string }>({
      query: ({ source, ticket, patientId }) => ({
        method: 'POST',
        url: `/devices/${source}/confirm`,
        data: { ticket },
        thenPull: patientId,
      }),
    }),
    unlink: build.mutation<null, { source: DeviceSource; patientId: string }>({
      query: ({ source, patientId }) => ({
        method: 'DELETE',
        url: linkPath(source),
        thenPull: patientId,
      }),
    }),
  }),
});
