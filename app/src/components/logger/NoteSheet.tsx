import { noteField } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Sheet, SubmitButton, TextField, useForm } from '../ui';

interface NoteFormProps {
  note: string | null;
  onSave: (note: string | null) => Promise<unknown>;
  onClose: () => void;
}

function NoteForm({ note, onSave, onClose }: NoteFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { note: note ?? '' },
    schema: z.object({ note: noteField }),
    async onSubmit(parsed) {
      await onSave(parsed.note || null);
      onClose();
    },
  });
  return (
    <>
      <TextField
        multiline
        autoFocus
        label={t('logger.note.label')}
        hint={t('logger.note.help')}
        {...form.field('note')}
      />
      <SubmitButton form={form} />
    </>
  );
}

export function NoteSheet({ title, ...form }: NoteFormProps & { title: string }) {
  return (
    <Sheet visible title={title} onClose={form.onClose}>
      <NoteForm {...form} />
    </Sheet>
  );
}
