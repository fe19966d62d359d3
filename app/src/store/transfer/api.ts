import {
  MINUTE_MS,
  toImportQuery,
  type CsvExport,
  type ImportOptions,
  type ImportResult,
  type PastImport,
} from '@coachfit/core';
import type { ApiRequest } from '../../services/api';
import type { NamedFile } from '../../services/documentRules';
import { shareDocument } from '../../services/documents';
import type { AppThunk } from '../createStore';
import { serverApi } from '../serverApi';
import { syncNow } from '../sync/syncNow';

// Years of records over a weak signal take far longer than an ordinary call.
const TRANSFER_TIMEOUT_MS = 5 * MINUTE_MS;

const transferApi = serverApi.enhanceEndpoints({ addTagTypes: ['Imports'] }).injectEndpoints({
  endpoints: build => ({
    pastImports: build.query<{ imports: PastImport[] }, void>({
      query: () => ({ url: '/imports' }),
      providesTags: ['Imports'],
    }),
    undoImport: build.mutation<null, { id: string; patientId: string }>({
      query: ({ id, patientId }) => ({
        method: 'DELETE',
        url: `/imports/${id}`,
        timeout: TRANSFER_TIMEOUT_MS,
        thenPull: patientId,
      }),
      invalidatesTags: ['Imports'],
    }),
  }),
});

export const { usePastImportsQuery, useUndoImportMutation } = transferApi;

/** Previews or imports a file. A thunk, so that the file's bytes stay out of the store. */
export const sendImport =
  (file: NamedFile, options: ImportOptions): AppThunk<Promise<ImportResult>> =>
  async (dispatch, _getState, { api }) => {
    // What is still on this phone alone could not be recognised as a duplicate.
    await dispatch(syncNow());
    try {
      return await api.request<ImportResult>({
        method: 'POST',
        url: '/imports',
        params: toImportQuery({ ...options, fileName: file.name }),
        headers: { 'Content-Type': 'text/csv' },
        data: file.bytes,
        timeout: TRANSFER_TIMEOUT_MS,
      });
    } finally {
      if (!options.preview) {
        await dispatch(syncNow());
        dispatch(transferApi.util.invalidateTags(['Imports']));
      }
    }
  };

export type ExportKind = CsvExport | 'everything';

/** A file comes as bytes, but a refusal is JSON like any other. */
const readRefusal: ApiRequest['transformResponse'] = (data, headers, status = 0) =>
  status >= 400 && String(headers['content-type']).includes('json')
    ? JSON.parse(new TextDecoder().decode(data))
    : data;

/** Fetches an export and hands it to the share sheet, as `name` with the right extension. */
export const shareExport =
  (kind: ExportKind, patientId: string, name: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { api }) => {
    const { url, extension, mimeType } =
      kind === 'everything'
        ? { url: '/me/export', extension: 'json', mimeType: 'application/json' }
        : {
            url: `/patients/${patientId}/exports/${kind}.csv`,
            extension: 'csv',
            mimeType: 'text/csv',
          };
    await dispatch(syncNow());
    const bytes = await api.request<ArrayBuffer>({
      url,
      responseType: 'arraybuffer',
      transformResponse: readRefusal,
      timeout: TRANSFER_TIMEOUT_MS,
    });
    await shareDocument({ name: `${name}.${extension}`, bytes }, mimeType);
  };
