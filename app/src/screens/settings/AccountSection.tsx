import { emailField } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSignOut } from '../../components/profile/useSignOut';
import {
  ListCard,
  ListRow,
  SectionHeading,
  Sheet,
  SubmitButton,
  Text,
  TextField,
  useForm,
} from '../../components/ui';
import { useAppDispatch, useUser } from '../../store/hooks';
import { deleteAccount } from '../../store/session/lifecycle';

/** Asks for the member's own address, so that no stray tap can delete an account. */
function DeleteAccountForm() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { email, role } = useUser();
  const form = useForm({
    initialValues: { email: '' },
    schema: z.object({
      email: emailField.refine(typed => typed === email, t('settings.delete.otherEmail')),
    }),
    onSubmit: () => dispatch(deleteAccount()),
  });
  return (
    <>
      <Text tone="soft">{t(`settings.delete.${role}`)}</Text>
      <TextField
        label={t('settings.delete.typeEmail')}
        hint={email}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('email')}
      />
      <SubmitButton form={form} variant="destructive" title={t('settings.delete.confirm')} />
    </>
  );
}

export function AccountSection() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [deleting, setDeleting] = useState(false);
  return (
    <>
      <SectionHeading title={t('settings.account')} />
      <ListCard>
        <ListRow
          icon="signOut"
          tone="slate"
          title={t('settings.signOut.title')}
          onPress={signOut}
        />
        <ListRow
          icon="trash"
          tone="danger"
          title={t('settings.delete.title')}
          onPress={() => setDeleting(true)}
        />
      </ListCard>
      <Sheet
        visible={deleting}
        title={t('settings.delete.title')}
        onClose={() => setDeleting(false)}
      >
        <DeleteAccountForm />
      </Sheet>
    </>
  );
}
