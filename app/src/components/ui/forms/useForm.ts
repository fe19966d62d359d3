import { type FormikValues, useFormik } from 'formik';
import { useRef, useState } from 'react';
import type { z } from 'zod';
import { translateMessage } from '../../../locales';
import { explainAndReport } from '../../../utils/errorMessage';
import { useSheetGuard } from '../overlays/sheetContext';

/** Where a problem goes when it belongs to no field. */
const WHOLE_FORM = '';

interface FormOptions<Values, Parsed> {
  /** As typed: numbers are text here. */
  initialValues: Values;
  /** Turns what was typed into what is saved. */
  schema: z.ZodType<Parsed>;
  /** If it throws, the form shows the message and keeps what was typed. */
  onSubmit: (parsed: Parsed, typed: Values) => unknown;
}

interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface Form<Values> {
  values: Values;
  /** The props that tie a field to the form: `<TextField {...form.field('name')} />`. */
  field: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
  set: (changes: Partial<Values>) => void;
  reset: (values?: Values) => void;
  submit: () => Promise<void>;
  submitting: boolean;
  dirty: boolean;
  /** A failed save, or a problem that belongs to no field. */
  error: string | undefined;
}

function problemsIn(values: FormikValues, schema: z.ZodType): Record<string, string> {
  const problems: Record<string, string> = {};
  for (const { path, message } of schema.safeParse(values).error?.issues ?? []) {
    const name = String(path[0]);
    problems[name in values ? name : WHOLE_FORM] ??= translateMessage(message);
  }
  return problems;
}

export function useForm<Values extends FormikValues, Parsed>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values, Parsed>): Form<Values> {
  const [failure, setFailure] = useState<string>();
  // A ref, because a second tap can arrive before the button is drawn as busy.
  const inFlight = useRef(false);
  const formik = useFormik<Values>({
    initialValues,
    validateOnChange: false,
    validate: values => problemsIn(values, schema),
    onSubmit: async values => onSubmit(schema.parse(values), values),
  });
  const { values, dirty } = formik;
  useSheetGuard(dirty);

  // Nobody is corrected mid-word: problems appear at the first submit, then follow the typing.
  const problems = formik.submitCount > 0 ? problemsIn(values, schema) : {};

  return {
    values,
    dirty,
    submitting: formik.isSubmitting,
    error: failure ?? problems[WHOLE_FORM],
    field: name => ({
      value: values[name],
      onChange: value => void formik.setFieldValue(name, value),
      error: problems[name],
    }),
    set(changes) {
      for (const [name, value] of Object.entries(changes)) void formik.setFieldValue(name, value);
    },
    reset(next) {
      setFailure(undefined);
      formik.resetForm(next && { values: next });
    },
    async submit() {
      if (inFlight.current) return;
      inFlight.current = true;
      setFailure(undefined);
      try {
        await formik.submitForm();
      } catch (thrown) {
        setFailure(explainAndReport(thrown));
      } finally {
        inFlight.current = false;
      }
    },
  };
}
