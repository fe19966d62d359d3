import {
  type NewTarget,
  newTargetSchema,
  perNutrient,
  targetDoubts,
  targetOn,
} from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { NutrientFields, nutrientTexts } from '../../components/nutrition/forms/NutrientFields';
import { MacroSum } from '../../components/nutrition/targets/MacroSum';
import { TargetHistory } from '../../components/nutrition/targets/TargetHistory';
import { Screen } from '../../components/Screen';
import {
  blankAsNull,
  confirm,
  DateField,
  showToast,
  SubmitButton,
  TextField,
  typedNumber,
  useForm,
} from '../../components/ui';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { i18n } from '../../locales';
import { usePatient, useRecords } from '../../store/hooks';
import { useSetTargetMutation } from '../../store/nutrition/api';
import { usePatientToday } from '../../store/nutrition/hooks';
import { formatDay } from '../../utils/format';
import { formatNutrient } from '../../utils/formatNutrition';

const { shape } = newTargetSchema;
const schema = newTargetSchema.extend({
  ...perNutrient(nutrient => typedNumber(shape[nutrient])),
  note: blankAsNull(shape.note),
});

async function isMeant(target: NewTarget, today: string): Promise<boolean> {
  const doubts = targetDoubts(target, today);
  if (doubts.length === 0) return true;
  const facts = {
    kcal: formatNutrient(target.kcal),
    day: formatDay(target.effectiveFrom, 'dated'),
  };
  return confirm({
    title: i18n.t('nutrition.targets.doubtTitle'),
    message: doubts.map(doubt => i18n.t(`nutrition.targets.${doubt}`, facts)).join('\n\n'),
    confirmLabel: i18n.t('nutrition.targets.saveAnyway'),
    cancelLabel: i18n.t('common.form.keepEditing'),
  });
}

export function TargetsScreen() {
  const { t } = useTranslation();
  const patient = usePatient();
  const today = usePatientToday();
  const current = targetOn(useRecords('nutritionTarget'), today);
  const [setTarget] = useSetTargetMutation();
  const form = useForm({
    initialValues: { ...nutrientTexts(current), effectiveFrom: today, note: '' },
    schema,
    async onSubmit(target) {
      if (!(await isMeant(target, today))) return;
      await setTarget({ patientId: patient.id, target }).unwrap();
      showToast({ message: t('nutrition.targets.saved') });
      leave();
    },
  });
  const leave: () => void = useLeaveGuard(form.dirty);

  return (
    <Screen
      title={t('nutrition.targets.title')}
      eyebrow={patient.displayName}
      footer={<SubmitButton form={form} title={t('nutrition.targets.save')} />}
    >
      <NutrientFields whole field={form.field} />
      <MacroSum typed={form.values} />
      <DateField label={t('nutrition.targets.effectiveFrom')} {...form.field('effectiveFrom')} />
      <TextField multiline label={t('nutrition.targets.note')} {...form.field('note')} />
      <TargetHistory today={today} />
    </Screen>
  );
}
