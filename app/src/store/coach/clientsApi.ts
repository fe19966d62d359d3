import type { ClientsReply, InvitationRequest, InvitedReply } from '@coachfit/core';
import { messagesApi } from '../messages/api';
import type { Runtime } from '../Runtime';
import { clientsListed } from '../session/sessionSlice';

/** Follows a call that succeeded. One that failed is shown by the screen that made it. */
async function whenAnswered<Data>(
  { queryFulfilled, extra }: { queryFulfilled: Promise<{ data: Data }>; extra: unknown },
  follow: (data: Data, account: Runtime['account']) => Promise<void>,
): Promise<void> {
  const runtime = extra as Runtime;
  if (!runtime.isSignedIn) return;
  const { account, reportError } = runtime;
  const reply = await queryFulfilled.catch(() => null);
  if (reply && !account.isClosed) await follow(reply.data, account).catch(reportError);
}

const clientsApi = messagesApi.enhanceEndpoints({ addTagTypes: ['Clients'] }).injectEndpoints({
  endpoints: build => ({
    clients: build.query<ClientsReply, void>({
      query: () => ({ url: '/clients' }),
      providesTags: ['Clients'],
      onQueryStarted: (_nothing, call) =>
        whenAnswered(call, ({ clients }, account) => {
          call.dispatch(clientsListed(clients));
          return account.keepOnlyClients(clients.map(({ id }) => id));
        }),
    }),
    inviteClient: build.mutation<InvitedReply, InvitationRequest>({
      query: data => ({ url: '/clients', method: 'POST', data }),
      invalidatesTags: ['Clients', 'Threads'],
    }),
    changeClientEmail: build.mutation<InvitedReply, { patientId: string; email: string }>({
      query: ({ patientId, email }) => ({
        url: `/patients/${patientId}/email`,
        method: 'PUT',
        data: { email },
      }),
      invalidatesTags: ['Clients', 'Threads'],
    }),
    endEnrolment: build.mutation<null, string>({
      query: patientId => ({ url: `/patients/${patientId}/enrolment`, method: 'DELETE' }),
      invalidatesTags: ['Clients', 'Threads'],
      onQueryStarted: (patientId, call) =>
        whenAnswered(call, (_nothing, account) => account.dropClient(patientId)),
    }),
  }),
});

export const {
  useClientsQuery,
  useInviteClientMutation,
  useChangeClientEmailMutation,
  useEndEnrolmentMutation,
} = clientsApi;
