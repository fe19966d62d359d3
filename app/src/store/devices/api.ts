import type { DeviceProviders, DeviceSource, LinkReply } from '@coachfit/core';
import { serverApi } from '../serverApi';

export const linkPath = (source: DeviceSource) => `/devices/${source}/link`;

export const { useDeviceProvidersQuery, useBeginLinkMutation, useUnlinkMutation } =
  serverApi.injectEndpoints({
    endpoints: build => ({
      deviceProviders: build.query<DeviceProviders, void>({ query: () => ({ url: '/devices' }) }),
      beginLink: build.mutation<LinkReply, DeviceSource>({
        query: source => ({ method: 'POST', url: linkPath(source) }),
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
