import type { AppThunk } from '../createStore';
import { defineKeptValue } from '../keptValues';

/** What has been typed and not sent, by the conversation or post that it is for. */
const drafts = defineKeptValue<Record<string, string>>('drafts', {}, { outlivesSignOut: true });

export const readDraft =
  (key: string): AppThunk<string | undefined> =>
  (_dispatch, getState) =>
    drafts.select(getState())[key];

export const keepDraft = (key: string, text: string) =>
  drafts.update(({ [key]: _replaced, ...others }) => (text ? { ...others, [key]: text } : others));
