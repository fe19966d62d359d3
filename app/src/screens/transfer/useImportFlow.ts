import {
  type ImportColumn,
  type ImportNeeds,
  importNeedsSchema,
  type ImportOptions,
  type ImportResult,
} from '@coachfit/core';
import { useState } from 'react';
import type { NamedFile } from '../../services/documentRules';
import { pickDocument } from '../../services/documents';
import { reportError } from '../../services/crashReports';
import { ApiError } from '../../services/errors';
import { useAppDispatch } from '../../store/hooks';
import { sendImport } from '../../store/transfer/api';
import { errorMessage } from '../../utils/errorMessage';

interface Attempt {
  file: NamedFile;
  options: ImportOptions;
}

type Step =
  | { name: 'start' }
  | ({ name: 'columns'; columns: ImportColumn[] } & Attempt)
  | ({ name: 'questions'; reply: ImportNeeds } & Attempt)
  | ({ name: 'preview' | 'saving' | 'done'; result: ImportResult } & Attempt);

/** The import's steps. A failure leaves the step as it was, with its message. */
export function useImportFlow() {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<Step>({ name: 'start' });
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function advance(next: () => Promise<Step>) {
    if (busy) return;
    setBusy(true);
    setError(undefined);
    try {
      setStep(await next());
    } catch (cause) {
      reportError(cause);
      setError(errorMessage(cause));
      setStep(step);
    } finally {
      setBusy(false);
    }
  }

  async function preview(file: NamedFile, options: ImportOptions): Promise<Step> {
    try {
      const result = await dispatch(sendImport(file, { ...options, preview: true }));
      return { name: 'preview', file, options, result };
    } catch (cause) {
      if (!(cause instanceof ApiError) || cause.status !== 422) throw cause;
      const reply = importNeedsSchema.parse(cause.body);
      return reply.needs.includes('columns')
        ? { name: 'columns', file, options, columns: reply.columns }
        : { name: 'questions', file, options, reply };
    }
  }

  return {
    step,
    busy,
    error,
    chooseFile: () =>
      advance(async () => {
        const file = await pickDocument();
        return file ? preview(file, {}) : step;
      }),
    answer(answers: ImportOptions) {
      if (step.name !== 'start') advance(() => preview(step.file, { ...step.options, ...answers }));
    },
    /** Goes back to the columns, and forgets the units so that they are asked for again. */
    changeColumns() {
      if (step.name !== 'preview') return;
      const options = { exercises: step.options.exercises };
      setStep({ name: 'columns', file: step.file, options, columns: step.result.columns });
    },
    save() {
      if (step.name !== 'preview') return;
      advance(async () => {
        setStep({ ...step, name: 'saving' });
        return {
          ...step,
          name: 'done',
          result: await dispatch(sendImport(step.file, step.options)),
        };
      });
    },
    restart() {
      setError(undefined);
      setStep({ name: 'start' });
    },
  };
}

export type ImportFlow = ReturnType<typeof useImportFlow>;
