import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { ApiRequest } from '../services/api';
import { ApiError, messageOf } from '../services/errors';
import type { Runtime } from './Runtime';
import { syncNow } from './sync/syncNow';

export interface ServerCall extends ApiRequest {
  /** The write changes this patient's records, so pull them before it counts as done. */
  thenPull?: string;
}

/** A read keeps its last reply on the device, and answers with that when there is no signal. */
async function read(request: ApiRequest, { api, account, reportError }: Runtime) {
  const key = `${request.url}?${JSON.stringify(request.params ?? {})}`;
  try {
    const reply = await api.request(request);
    account
      .enqueue(async () => account.isClosed || account.replies.write({ [key]: reply }))
      .catch(reportError);
    return reply;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.isRefusal) await account.replies.remove([key]);
    const cached = error.reach === 'answered' ? undefined : await account.replies.read(key);
    if (cached === undefined) throw error;
    return cached;
  }
}

const callServer: BaseQueryFn<ServerCall, unknown, ApiError> = async (
  { thenPull, ...request },
  { dispatch, extra, type },
) => {
  const runtime = extra as Runtime;
  try {
    const data = await (type === 'query' ? read(request, runtime) : runtime.api.request(request));
    if (thenPull) await dispatch(syncNow(thenPull));
    return { data: data ?? null };
  } catch (error) {
    runtime.reportError(error);
    return {
      error: error instanceof ApiError ? error : new ApiError(messageOf(error), 'answered'),
    };
  }
};

/** Server data that does not sync as records. Each area adds its endpoints with `injectEndpoints`. */
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery: callServer,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
