import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { StorageError } from '../services/errors';
import type { AppThunk, RootState } from './createStore';

export const keptSlice = createSlice({
  name: 'kept',
  initialState: {} as Record<string, unknown>,
  reducers: {
    valuesKept: (state, { payload }: PayloadAction<Record<string, unknown>>) => ({
      ...state,
      ...payload,
    }),
  },
});
const { valuesKept } = keptSlice.actions;

export const loadKeptValues =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { account }) => {
    const folders = await Promise.all(
      [account.lasting, account.passing].map(async folder => folder.readMany(await folder.keys())),
    );
    dispatch(valuesKept(Object.fromEntries(folders.flatMap(values => [...values]))));
  };

/**
 * A small value that belongs to the member on this device and survives a restart, such as a rest
 * deadline. It is read at start-up. With `outlivesSignOut`, it waits for their next sign-in.
 */
export function defineKeptValue<Value>(
  name: string,
  initial: Value,
  { outlivesSignOut = false } = {},
) {
  const select = (state: RootState) => (name in state.kept ? (state.kept[name] as Value) : initial);

  /** Stores the new value, then shows it. Updates apply in the order they were asked for. */
  const update =
    (change: (current: Value) => Value): AppThunk<Promise<void>> =>
    async (dispatch, getState, { account }) =>
      account.enqueue(async () => {
        if (account.isClosed) return;
        const current = select(getState());
        const value = change(current);
        if (value === current) return;
        try {
          await (outlivesSignOut ? account.lasting : account.passing).write({ [name]: value });
        } catch (cause) {
          throw new StorageError(cause);
        }
        dispatch(valuesKept({ [name]: value }));
      });

  return { select, update, set: (value: Value) => update(() => value) };
}
