import { type Measurement, METRIC_KEYS, type MetricKey } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { haptics } from '../../services/haptics';
import { selectMetricHistories } from '../../store/body/selectors';
import { useAppSelector, useIsCoach, usePatient, useUnitSystem } from '../../store/hooks';
import { usePatientToday } from '../../store/nutrition/hooks';
import { sourceName } from '../../utils/formatBody';
import { newId } from '../../utils/ids';
import {
  Button,
  confirm,
  DateField,
  Notice,
  Sheet,
  showError,
  showToast,
  SubmitButton,
  TextField,
  useForm,
} from '../ui';
import { doubtsAbout, draftSchema, draftValues, readingsOf } from './readingDraft';
import { ReadingField } from './ReadingField';
import { useReadingActions } from './useReadingActions';

interface FormProps {
  /** The value asked for first, which is weight unless another is named. */
  metricKey?: MetricKey;
  editing?: Measurement;
  onClose: () => void;
}

function ReadingForm({ metricKey = 'weight_kg', editing, onClose }: FormProps) {
  const { t } = useTranslation();
  const { save, remove } = useReadingActions();
  const [draftId] = useState(newId);
  const first = editing?.metricKey ?? metricKey;
  const [showsAll, setShowsAll] = useState(false);
  const setting = {
    editing,
    system: useUnitSystem(),
    today: usePatientToday(),
    timeZone: usePatient().timeZone,
    histories: useAppSelector(selectMetricHistories, shallowEqual),
  };

  const form = useForm({
    initialValues: draftValues(setting),
    schema: draftSchema(setting),
    async onSubmit(draft) {
      const readings = readingsOf(draft, draftId, setting);
      const doubts = doubtsAbout(readings, setting);
      const question = {
        title: t('body.entry.surpriseTitle'),
        message: doubts.join('\n\n'),
        confirmLabel: t('body.entry.keep'),
        cancelLabel: t('body.entry.change'),
      };
      if (doubts.length > 0 && !(await confirm(question))) return;
      await save(readings);
      haptics.success();
      showToast({ message: t('body.entry.saved', { count: readings.length }) });
      onClose();
    },
  });
  const rest = showsAll ? METRIC_KEYS.filter(key => key !== first) : [];
  const onDelete = (reading: Measurement) =>
    remove(reading).then(removed => removed && onClose(), showError);

  return (
    <>
      {editing && editing.source !== 'manual' && (
        <Notice message={t('body.entry.fromDevice', { source: sourceName(editing) })} />
      )}
      <ReadingField
        large
        autoFocus={!editing}
        metricKey={first}
        onSubmitEditing={form.submit}
        {...form.field(first)}
      />
      <DateField label={t('body.entry.date')} max={setting.today} {...form.field('date')} />
      {rest.map(key => (
        <ReadingField
          key={key}
          metricKey={key}
          onSubmitEditing={form.submit}
          {...form.field(key)}
        />
      ))}
      {showsAll || editing ? (
        <TextField label={t('body.entry.note')} {...form.field('note')} />
      ) : (
        <Button
          variant="quiet"
          icon="plus"
          title={t('body.entry.more')}
          onPress={() => setShowsAll(true)}
        />
      )}
      {/* On a long form the field with the problem may have scrolled out of sight. */}
      <Notice
        tone="error"
        message={rest.map(key => form.field(key).error).find(Boolean) && t('body.entry.checkAbove')}
      />
      <SubmitButton form={form} />
      {editing && (
        <Button
          variant="danger"
          icon="trash"
          title={t('body.entry.delete')}
          onPress={() => onDelete(editing)}
        />
      )}
    </>
  );
}

export function ReadingSheet({ visible, ...form }: FormProps & { visible: boolean }) {
  const { t } = useTranslation();
  const { displayName } = usePatient();
  return (
    <Sheet
      visible={visible}
      onClose={form.onClose}
      eyebrow={useIsCoach() ? displayName : undefined}
      title={t(form.editing ? 'body.entry.editTitle' : 'body.add')}
    >
      <ReadingForm {...form} />
    </Sheet>
  );
}
