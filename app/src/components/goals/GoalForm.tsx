import {
  type Goal,
  goalMetric,
  goalQuantity,
  type GoalSubject,
  manualReadingTime,
  type RecordWrite,
  type UnitSystem,
  unitSystemField,
} from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { selectGoalPoints } from '../../store/body/goals';
import { useAppDispatch, useAppSelector, usePatient, useUnitSystem } from '../../store/hooks';
import { usePatientToday } from '../../store/nutrition/hooks';
import { saveRecords } from '../../store/records/saveRecords';
import { unitLabel } from '../../utils/format';
import { metricUnitLabel } from '../../utils/formatBody';
import { newId } from '../../utils/ids';
import { SideBySide } from '../SideBySide';
import { ChoiceField, DateField, NumberField, SubmitButton, TextField, useForm } from '../ui';
import { goalDraftSchema, goalValues } from './goalDraft';

interface Props {
  subject: GoalSubject;
  editing?: Goal;
  onSaved: () => void;
}

export function GoalForm({ subject, editing, onSaved }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { timeZone } = usePatient();
  const today = usePatientToday();
  const points = useAppSelector(state => selectGoalPoints(state, subject));
  const setting = { subject, points, today, editing };
  const metric = goalMetric(subject);
  const quantity = goalQuantity(subject);
  const isWeekly = subject.type === 'workouts_per_week';
  const isCustom = subject.type === 'custom';
  const asksCurrent = !editing && points.length === 0;
  // A usual step count is no reading: it would count over the day's real total.
  const recordsStart = asksCurrent && metric !== null && metric !== 'steps';

  const form = useForm({
    initialValues: goalValues(setting, useUnitSystem()),
    schema: goalDraftSchema(setting),
    async onSubmit(goal) {
      const writes: RecordWrite[] = [{ type: 'goal', id: editing?.id ?? newId(), data: goal }];
      if (recordsStart) {
        const takenAt = manualReadingTime(today, [], Date.now(), timeZone);
        const data = { metricKey: metric, value: goal.startValue, date: today, takenAt };
        writes.push({ type: 'measurement', id: newId(), data });
      }
      await dispatch(saveRecords(writes));
      onSaved();
    },
  });
  const { system } = form.values;

  /** Values that were filled in for the patient follow the unit. What they typed stays as typed. */
  function changeSystem(next: UnitSystem) {
    const [before, after] = [goalValues(setting, system), goalValues(setting, next)];
    const follow = (name: 'startValue' | 'targetValue') =>
      form.values[name] === before[name] ? after[name] : form.values[name];
    form.set({
      system: next,
      startValue: follow('startValue'),
      targetValue: follow('targetValue'),
    });
  }

  function unitShown() {
    if (metric) return metricUnitLabel(metric, system);
    if (quantity) return unitLabel(quantity, system);
    return isWeekly ? t('goals.form.workoutsUnit') : undefined;
  }
  function startHint() {
    if (recordsStart) return t('goals.form.currentIsSaved');
    if (editing || asksCurrent) return undefined;
    return t(metric ? 'goals.form.startIsLatest' : 'goals.form.startIsBest');
  }
  const number = { unit: unitShown(), onSubmitEditing: form.submit };

  return (
    <>
      {isCustom && editing && (
        <NumberField
          large
          label={t('goals.form.current')}
          placeholder={form.values.startValue}
          {...number}
          {...form.field('currentValue')}
        />
      )}
      {isCustom && (
        <SideBySide>
          <TextField
            grow
            label={t('goals.form.title')}
            hint={t('goals.form.titleHint')}
            {...form.field('title')}
          />
          <TextField
            grow
            autoCapitalize="none"
            label={t('goals.form.unit')}
            hint={t('goals.form.unitHint')}
            {...form.field('unit')}
          />
        </SideBySide>
      )}
      <SideBySide>
        {!isWeekly && (
          <NumberField
            grow
            label={t(asksCurrent ? 'goals.form.current' : 'goals.form.start')}
            hint={startHint()}
            {...number}
            {...form.field('startValue')}
          />
        )}
        <NumberField
          grow
          whole={isWeekly}
          label={t('goals.form.target')}
          {...number}
          {...form.field('targetValue')}
        />
      </SideBySide>
      {quantity && (
        <ChoiceField
          look="segmented"
          label={t('goals.form.unit')}
          options={unitSystemField.options.map(value => ({
            value,
            label: unitLabel(quantity, value),
          }))}
          value={system}
          onChange={changeSystem}
        />
      )}
      <DateField clearable label={t('goals.form.dueDate')} min={today} {...form.field('dueDate')} />
      <SubmitButton form={form} title={t('goals.form.save')} />
    </>
  );
}
