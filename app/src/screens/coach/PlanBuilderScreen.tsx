import {
  type Exercise,
  fromWeeks,
  type PlanContent,
  planContentSchema,
  type PlannedWeek,
  startingPrescription,
  toWeeks,
  unfinishedPart,
} from '@coachfit/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import { z } from 'zod';
import { WeeksEditor } from '../../components/coach/builder/WeeksEditor';
import { CopyToClientSheet } from '../../components/coach/CopyToClientSheet';
import { Screen } from '../../components/Screen';
import { Button, DateField, Notice, Row, showToast, TextField, useForm } from '../../components/ui';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import type { ScreenProps } from '../../navigation/screenTable';
import { ExpectedError } from '../../services/errors';
import { readLastSet, selectAddedExercises } from '../../store/coach/planContent';
import { useSavePlanMutation } from '../../store/coach/plansApi';
import type { RootState } from '../../store/createStore';
import { usePatient } from '../../store/hooks';
import { space } from '../../theme';
import { newId } from '../../utils/ids';

type PlanValues = Omit<PlanContent, 'days'> & { weeks: PlannedWeek[] };

const planFormSchema = z
  .custom<PlanValues>()
  .transform(({ weeks, ...plan }): unknown => ({ ...plan, ...fromWeeks(weeks, plan.exercises) }))
  .pipe(planContentSchema);

/** The plan for editing, with the client's own exercises to choose from as well. */
function startingValues({ days, exercises, ...plan }: PlanContent, state: RootState): PlanValues {
  const byId = new Map([...exercises, ...selectAddedExercises(state)].map(it => [it.id, it]));
  return { ...plan, weeks: toWeeks(days), exercises: [...byId.values()] };
}

export function PlanBuilderScreen({ route }: ScreenProps<'PlanBuilder'>) {
  const { planId, content } = route.params;
  const { t } = useTranslation();
  const store = useStore<RootState>();
  // Fixed for this screen, though a notification may open another client over it.
  const [patient] = useState(usePatient());
  const [initialValues] = useState(() => startingValues(content, store.getState()));
  const [copying, setCopying] = useState<PlanContent>();
  const [savePlan] = useSavePlanMutation();
  const saveAs = useRef(content.status);
  const isDraft = content.status === 'draft';

  const form = useForm({
    initialValues,
    schema: planFormSchema,
    async onSubmit(parsed) {
      const plan = { ...parsed, status: saveAs.current };
      const problem = unfinishedPart(plan);
      if (problem) throw new ExpectedError(problem);
      await savePlan({ patientId: patient.id, planId, content: plan }).unwrap();
      const outcome = isDraft && plan.status === 'active' ? 'assigned' : 'saved';
      const message = t(`coach.builder.${outcome}`, { plan: plan.name, name: patient.displayName });
      showToast({ message, tone: 'success' });
      leave();
    },
  });
  const leave = useLeaveGuard(form.dirty);
  const { name, weeks, exercises } = form.values;
  const fieldProblem = form.field('name').error ?? form.field('startDate').error;

  const saveButton = (status: PlanContent['status']) => ({
    grow: true,
    busy: form.submitting && saveAs.current === status,
    disabled: form.submitting && saveAs.current !== status,
    onPress() {
      saveAs.current = status;
      void form.submit();
    },
  });

  const newItem = (exercise: Exercise) => ({
    ...startingPrescription(
      exercise,
      weeks,
      readLastSet(store.getState(), patient.id, exercise.id),
    ),
    id: newId(),
    exerciseId: exercise.id,
  });

  return (
    <Screen
      title={t(content.name ? 'coach.plans.edit' : 'coach.plans.new')}
      eyebrow={patient.displayName}
      footer={
        <>
          <Notice tone="error" message={fieldProblem ?? form.error} />
          <Row align="stretch">
            <Button
              {...saveButton(content.status)}
              variant={isDraft ? 'neutral' : 'primary'}
              title={t(isDraft ? 'coach.builder.saveDraft' : 'coach.builder.saveChanges')}
            />
            {isDraft && <Button {...saveButton('active')} title={t('coach.builder.assign')} />}
          </Row>
        </>
      }
    >
      {/* A change made during a slow save would be lost when the screen closes. */}
      <View pointerEvents={form.submitting ? 'none' : 'auto'} style={styles.form}>
        <TextField label={t('coach.builder.name')} {...form.field('name')} />
        <DateField label={t('coach.builder.startDate')} {...form.field('startDate')} />
        <WeeksEditor
          weeks={weeks}
          exercises={exercises}
          newItem={newItem}
          onChange={changed => form.set({ weeks: changed })}
          onCreateExercise={async data => {
            const exercise = { ...data, id: newId() };
            form.set({ exercises: [...exercises, exercise] });
            return exercise;
          }}
          onCopyToClient={part =>
            setCopying({
              ...content,
              ...fromWeeks([part], exercises),
              name: name.trim() || t('coach.plans.new'),
            })
          }
        />
      </View>
      <CopyToClientSheet
        content={copying}
        fromId={patient.id}
        onClose={() => setCopying(undefined)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { gap: space.md } });
