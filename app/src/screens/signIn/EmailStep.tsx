import { codeRequestSchema } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { Stack, SubmitButton, TextField, useForm } from '../../components/ui';

interface EmailStepProps {
  initialEmail: string;
  onSubmit(email: string): Promise<void>;
}

export function EmailStep({ initialEmail, onSubmit }: EmailStepProps) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { email: initialEmail },
    schema: codeRequestSchema,
    onSubmit: ({ email }) => onSubmit(email),
  });
  return (
    <Stack gap="lg">
      <TextField
        label={t('signIn.email')}
        icon="mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
        {...form.field('email')}
      />
      <SubmitButton form={form} title={t('signIn.sendCode')} />
    </Stack>
  );
}
