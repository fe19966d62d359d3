import { dayAt, reminderTimeMs, type ScheduledItem } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientsQuery } from '../../store/coach/clientsApi';
import { usePatient, useUser } from '../../store/hooks';
import { usePlanItemMutation } from '../../store/schedule/api';
import { formatDay, formatTime } from '../../utils/format';
import { formatWhen } from '../../utils/formatSchedule';
import { newId } from '../../utils/ids';
import { localDay, useNow } from '../../utils/useClock';
import { SideBySide } from '../SideBySide';
import {
  DateField,
  Notice,
  NumberField,
  Sheet,
  showToast,
  SubmitButton,
  TextField,
  TimeField,
  useForm,
} from '../ui';
import { dateAndTimeOf, itemFormSchema, startOf, suggestedStartMs } from './itemForm';
import { LeadTimeField } from './LeadTimeField';

const USUAL_MINUTES = { workout: 45, activity: 30, appointment: 30 };

interface ItemFormProps {
  /** What is being scheduled: an item to move, or the beginnings of a new one. */
  subject: ScheduledItem | Pick<ScheduledItem, 'kind' | 'planDayId' | 'title'>;
  onClose: () => void;
}

/** The same instant on the patient's clock, where that is not the coach's. */
function TimeForPatient({ startsAt }: { startsAt: string }) {
  const { t } = useTranslation();
  // They may have signed in or travelled since the coach opened them.
  useClientsQuery();
  const { displayName: name, timeZone } = usePatient();
  const [day, time] = [dayAt(startsAt, timeZone), formatTime(startsAt, timeZone)];
  if (day === localDay(startsAt) && time === formatTime(startsAt)) return null;
  const when = t('schedule.when', { day: formatDay(day, 'medium'), time });
  return <Notice icon="clock" message={t('schedule.form.theirTime', { name, when })} />;
}

function ItemForm({ subject, onClose }: ItemFormProps) {
  const { t } = useTranslation();
  const user = useUser();
  const patient = usePatient();
  const nowMs = useNow();
  const [planItem] = usePlanItemMutation();
  const { kind, planDayId, title } = subject;
  const stored = 'id' in subject ? subject : undefined;
  // One id for every try, so that a lost reply cannot make two items.
  const [id] = useState(() => stored?.id ?? newId());
  const isOwn = user.id === patient.id;

  const form = useForm({
    initialValues: {
      title,
      ...dateAndTimeOf(
        stored && stored.status !== 'missed' ? stored.startsAt : suggestedStartMs(nowMs),
      ),
      durationMin: String(stored?.durationMin ?? USUAL_MINUTES[kind]),
      reminderMin: (stored ?? user).reminderMin,
    },
    schema: itemFormSchema(stored),
    async onSubmit({ reminderMin, ...chosen }) {
      // An appointment's reminder follows the patient's choice, not the coach's.
      const plan = { ...chosen, kind, planDayId, ...(isOwn && { reminderMin }) };
      await planItem({ id, patientId: patient.id, plan }).unwrap();
      onClose();
      const when = formatWhen(chosen.startsAt, Date.now());
      showToast({ message: t('schedule.scheduledFor', { when }) });
    },
  });

  const startsAt = startOf(form.values, stored);
  const isTooSoon =
    startsAt !== null &&
    Date.parse(startsAt) > nowMs &&
    reminderTimeMs({ startsAt, reminderMin: form.values.reminderMin }) <= nowMs;

  return (
    <>
      {kind !== 'workout' && (
        <TextField
          label={t('schedule.form.name')}
          placeholder={isOwn ? t('schedule.form.activityExample') : undefined}
          {...form.field('title')}
        />
      )}
      <SideBySide>
        <DateField
          grow
          label={t('schedule.form.date')}
          min={localDay(nowMs)}
          {...form.field('date')}
        />
        <TimeField grow label={t('schedule.form.time')} {...form.field('time')} />
      </SideBySide>
      {!isOwn && startsAt && <TimeForPatient startsAt={startsAt} />}
      <NumberField
        whole
        label={t('schedule.form.length')}
        unit={t('schedule.form.minutes')}
        {...form.field('durationMin')}
      />
      {isOwn && (
        <LeadTimeField
          label={t('schedule.form.reminder')}
          hint={isTooSoon ? t('schedule.form.reminderPassed') : undefined}

          {...form.field('reminderMin')}
        />
      )}
      <SubmitButton form={form} />
    </>
  );
}

/** Schedules a workout, an activity or an appointment, or moves one. */
export function ItemSheet({ visible, ...form }: ItemFormProps & { visible: boolean }) {
  const { t } = useTranslation();
  const { subject, onClose } = form;
  return (
    <Sheet
      visible={visible}
      eyebrow={subject.kind === 'workout' ? subject.title : undefined}
      title={t('id' in subject ? 'schedule.move' : `schedule.add.${subject.kind}`)}
      onClose={onClose}
    >
      <ItemForm {...form} />
    </Sheet>
  );
}
