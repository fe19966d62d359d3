import { type PlanContent, type PlanProgress, toWeeks } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { unusedDayTitle } from '../../components/coach/builder/partActions';
import { PlanActions } from '../../components/coach/PlanActions';
import { Pane } from '../../components/Pane';
import { EarlierPlans } from '../../components/plans/EarlierPlans';
import { PlanCard } from '../../components/plans/PlanCard';
import { QueryView, WhenLoaded } from '../../components/sync';
import { Button, Card, Chip, EmptyState, Stack, Text } from '../../components/ui';
import { useAppNavigation } from '../../navigation/navigate';
import { readPlanContent } from '../../store/coach/planContent';
import { usePlanDraftsQuery } from '../../store/coach/plansApi';
import type { RootState } from '../../store/createStore';
import { useAppSelector, usePatient } from '../../store/hooks';
import { selectPlanProgress } from '../../store/logger/plans';
import { newId } from '../../utils/ids';
import { useToday } from '../../utils/useClock';

const blankPlan = (startDate: string): PlanContent => ({
  name: '',
  startDate,
  status: 'draft',
  days: [{ id: newId(), weekIndex: 0, dayIndex: 0, title: unusedDayTitle([]), items: [] }],
  exercises: [],
});

function DraftCard({ id, content }: { id: string; content: PlanContent }) {
  const { t } = useTranslation();
  const weeks = t('coach.plans.weeks', { count: toWeeks(content.days).length });
  const days = t('coach.plans.days', { count: content.days.length });
  return (
    <Card variant="dashed" gap="md" label={content.name}>
      <Stack gap="xs" align="flex-start">
        <Chip tone="slate" icon="lock" label={t('coach.plans.draft')} />
        <Text role="heading" aria-level={2} variant="title">
          {content.name}
        </Text>
        <Text variant="detail">{`${weeks} · ${days}`}</Text>
      </Stack>
      <PlanActions plan={{ ...content, id }} readContent={() => content} />
    </Card>
  );
}

function Plans() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const store = useStore<RootState>();
  const today = useToday();
  const { id: patientId, displayName: name } = usePatient();
  const draftsQuery = usePlanDraftsQuery(patientId);
  const plans = useAppSelector(selectPlanProgress);
  const active = plans.filter(({ plan }) => plan.status === 'active');
  const earlier = plans.filter(({ plan }) => plan.status === 'archived');

  const cardOf = (progress: PlanProgress) => (
    <PlanCard key={progress.plan.id} progress={progress} today={today}>
      <PlanActions
        plan={progress.plan}
        readContent={() => readPlanContent(store.getState(), progress)}
      />
    </PlanCard>
  );

  return (
    <>
      <Button
        icon="plus"
        title={t('coach.plans.new')}
        onPress={() =>
          navigation.navigate('PlanBuilder', { planId: newId(), content: blankPlan(today) })
        }
      />
      <QueryView query={draftsQuery}>
        {({ drafts }) =>
          drafts
            // The list may be older than the records, as when the signal went just after assigning.
            .filter(({ id }) => plans.every(({ plan }) => plan.id !== id))
            .map(draft => <DraftCard key={draft.id} {...draft} />)
        }
      </QueryView>
      {active.map(cardOf)}
      {active.length === 0 && (
        <EmptyState
          compact
          icon="dumbbell"
          title={t('coach.plans.none')}
          message={t('coach.plans.noneHelp', { name })}
        />
      )}
      <EarlierPlans cards={earlier.map(cardOf)} />
    </>
  );
}

/** The open client's drafts and assigned plans. */
export function ClientPlansPane() {
  return (
    <Pane>
      <WhenLoaded>
        <Plans />
      </WhenLoaded>
    </Pane>
  );
}
