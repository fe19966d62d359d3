import { emailChangeSchema, invitationSchema, type InvitedReply } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useChangeClientEmailMutation,
  useInviteClientMutation,
} from '../../store/coach/clientsApi';
import { usePatient } from '../../store/hooks';
import { Button, Notice, Sheet, showToast, SubmitButton, Text, TextField, useForm } from '../ui';

interface EnrolmentSheetProps {
  visible: boolean;
  onClose: () => void;
}

interface EnrolmentFormProps {
  onInvited: (reply: InvitedReply) => void;
}

const EMAIL_INPUT = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

function InviteForm({ onInvited }: EnrolmentFormProps) {
  const { t } = useTranslation();
  const [invite] = useInviteClientMutation();
  const form = useForm({
    initialValues: { displayName: '', email: '' },
    schema: invitationSchema,
    onSubmit: async invitation => onInvited(await invite(invitation).unwrap()),
  });
  return (
    <>
      <TextField
        autoFocus
        autoCapitalize="words"
        label={t('coach.enrolment.name')}
        {...form.field('displayName')}
      />
      <TextField
        {...EMAIL_INPUT}
        label={t('coach.enrolment.email')}
        hint={t('coach.enrolment.emailHint')}
        onSubmitEditing={form.submit}
        {...form.field('email')}
      />
      <SubmitButton form={form} title={t('coach.enrolment.send')} />
    </>
  );
}

function useEmailForm({ onInvited }: EnrolmentFormProps) {
  const patient = usePatient();
  const [changeEmail] = useChangeClientEmailMutation();
  return useForm({
    initialValues: { email: patient.email },
    schema: emailChangeSchema,
    async onSubmit({ email }) {
      onInvited(await changeEmail({ patientId: patient.id, email }).unwrap());
    },
  });
}

function EmailForm(props: EnrolmentFormProps) {
  const { t } = useTranslation();
  const form = useEmailForm(props);
  return (
    <>
      <Text tone="soft">{t('coach.enrolment.correctHelp')}</Text>
      <TextField
        {...EMAIL_INPUT}
        autoFocus
        label={t('coach.enrolment.email')}
        onSubmitEditing={form.submit}
        {...form.field('email')}
      />
      <SubmitButton form={form} title={t('coach.enrolment.send')} />
    </>
  );
}

function InviteAgainForm(props: EnrolmentFormProps) {
  const { t } = useTranslation();
  const form = useEmailForm(props);
  return (
    <>
      <Text tone="soft">{t('coach.enrolment.againHelp', form.values)}</Text>
      <SubmitButton form={form} title={t('coach.enrolment.send')} />
    </>
  );
}

const FORMS = { invite: InviteForm, correct: EmailForm, again: InviteAgainForm };

function FormAndOutcome({ purpose, onClose }: { purpose: keyof typeof FORMS; onClose(): void }) {
  const { t } = useTranslation();
  // Mail that did not go out leaves the coach something to do, so a passing toast is not enough.
  const [unmailed, setUnmailed] = useState<string>();
  const Form = FORMS[purpose];

  function onInvited({ patient: { email }, mail }: InvitedReply) {
    if (mail !== 'sent') return setUnmailed(email);
    onClose();
    showToast({ message: t('coach.enrolment.sent', { email }), tone: 'success' });
  }

  if (!unmailed) return <Form onInvited={onInvited} />;
  return (
    <>
      <Notice
        tone="warning"
        title={t('coach.enrolment.notSent')}
        message={t('coach.enrolment.notSentHelp', { email: unmailed })}
      />
      <Button title={t('common.done')} onPress={onClose} />
    </>
  );
}

/** Invites a new patient, or the open client again, at a corrected address or the same one. */
export function EnrolmentSheet({
  purpose,
  ...sheet
}: EnrolmentSheetProps & { purpose: keyof typeof FORMS }) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t(`coach.enrolment.${purpose}`)}>
      <FormAndOutcome purpose={purpose} onClose={sheet.onClose} />
    </Sheet>
  );
}
