import { type Exercise, type PlannedItem, takesLoad } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnitSystem } from '../../../store/hooks';
import { unitLabel } from '../../../utils/format';
import { Button, NumberField, Row, Sheet, SubmitButton, TextField, useForm } from '../../ui';
import { targetsForm } from './targetsForm';

interface TargetsSheetProps {
  exercise: Exercise;
  item: PlannedItem;
  onChange: (item: PlannedItem) => void;
  onRemove: () => void;
  onClose: () => void;
}

function Targets({ exercise, item, onChange, onRemove, onClose }: TargetsSheetProps) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  const [fields] = useState(() => targetsForm(item, system));
  const form = useForm({
    ...fields,
    onSubmit(changed) {
      onClose();
      onChange(changed);
    },
  });
  const { metric, isAssisted } = exercise;
  const isTimed = metric === 'duration' || metric === 'distance';
  const number = (name: Exclude<keyof typeof form.values, 'cue'>) => ({
    ...form.field(name),
    label: t(`coach.targets.${name}`),
    grow: true,
    onSubmitEditing: form.submit,
  });

  return (
    <>
      <Row align="flex-start">
        <NumberField whole {...number('targetSets')} />
        {!isTimed && <NumberField whole {...number('targetReps')} />}
        {metric === 'distance' && (
          <NumberField {...number('targetDistanceM')} unit={unitLabel('distance', system)} />
        )}
      </Row>
      {isTimed && (
        <Row align="flex-start">
          <NumberField {...number('minutes')} />
          <NumberField whole {...number('seconds')} />
        </Row>
      )}
      <Row align="flex-start">
        {takesLoad(exercise) && (
          <NumberField
            {...number('targetLoadKg')}
            label={t(isAssisted ? 'coach.targets.help' : 'coach.targets.targetLoadKg')}
            unit={unitLabel('mass', system)}
          />
        )}
        <NumberField whole {...number('restSeconds')} unit={t('coach.targets.secondsUnit')} />
      </Row>
      <TextField
        multiline
        label={t('coach.targets.cue')}
        hint={t('coach.targets.cueHint')}
        {...form.field('cue')}
      />
      <SubmitButton form={form} title={t('common.done')} />
      <Button
        variant="danger"
        icon="trash"
        title={t('coach.targets.remove')}
        onPress={() => {
          onClose();
          onRemove();
        }}
      />
    </>
  );
}

export function TargetsSheet(props: TargetsSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible
      eyebrow={t('coach.targets.eyebrow')}
      title={props.exercise.name}
      onClose={props.onClose}
    >
      <Targets {...props} />
    </Sheet>
  );
}
