import { newReportSchema } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useReportPostMutation } from '../../store/community/api';
import { Sheet, showToast, SubmitButton, TextField, useForm } from '../ui';

interface ReportProps {
  postId: string;
  onClose(): void;
}

function ReportForm({ postId, onClose }: ReportProps) {
  const { t } = useTranslation();
  const [reportPost] = useReportPostMutation();
  const form = useForm({
    initialValues: { reason: '' },
    schema: newReportSchema,
    async onSubmit({ reason }) {
      await reportPost({ postId, reason }).unwrap();
      showToast({ tone: 'success', message: t('community.reported') });
      onClose();
    },
  });
  return (
    <>
      <TextField
        autoFocus
        multiline
        label={t('community.reason')}
        hint={t('community.reasonHint')}
        {...form.field('reason')}
      />
      <SubmitButton form={form} title={t('community.sendReport')} />
    </>
  );
}

export function ReportSheet(props: ReportProps) {
  const { t } = useTranslation();
  return (
    <Sheet visible title={t('community.report')} onClose={props.onClose}>
      <ReportForm {...props} />
    </Sheet>
  );
}
