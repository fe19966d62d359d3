import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../Button';
import { Stack } from '../Layout';
import { Notice } from '../Notice';
import type { Form } from './useForm';

interface SubmitButtonProps extends Partial<ButtonProps> {
  form: Pick<Form<unknown>, 'submit' | 'submitting' | 'error'>;
}

/** A form's main button ("Save" by default), under the reason that it last failed. */
export function SubmitButton({ form, title, ...button }: SubmitButtonProps) {
  const { t } = useTranslation();
  return (
    <Stack>
      <Notice tone="error" message={form.error} />
      <Button
        title={title ?? t('common.save')}
        busy={form.submitting}
        onPress={form.submit}
        {...button}
      />
    </Stack>
  );
}
