import { useTranslation } from 'react-i18next';
import { LogPastWorkoutButton } from '../../components/logger/LogPastWorkoutButton';
import { StartWorkoutButton } from '../../components/logger/StartWorkoutButton';
import { Pane } from '../../components/Pane';
import { EarlierPlans } from '../../components/plans/EarlierPlans';
import { PlanCard } from '../../components/plans/PlanCard';
import { WhenLoaded } from '../../components/sync';
import { Card, EmptyState, SectionHeading } from '../../components/ui';
import { useAppSelector } from '../../store/hooks';
import { selectPlanProgress } from '../../store/logger/plans';
import { useToday } from '../../utils/useClock';

function Plans() {
  const { t } = useTranslation();
  const today = useToday();
  const plans = useAppSelector(selectPlanProgress);
  const cardsOf = (status: 'active' | 'archived') =>
    plans
      .filter(({ plan }) => plan.status === status)
      .map(progress => <PlanCard key={progress.plan.id} progress={progress} today={today} />);
  const [active, earlier] = [cardsOf('active'), cardsOf('archived')];

  return (
    <>
      {active}
      {active.length === 0 && (
        <Card variant="dashed">
          <EmptyState
            compact
            icon="dumbbell"
            title={t('plans.none')}
            message={t('plans.noneHelp')}
          />
        </Card>
      )}
      <SectionHeading title={t('plans.ownWorkouts')} />
      <StartWorkoutButton variant={active.length > 0 ? 'secondary' : 'primary'} />
      <LogPastWorkoutButton />
      <EarlierPlans cards={earlier} />
    </>
  );
}

/** The Plans part of the Train tab. It scrolls itself. */
export function PlansPane() {
  return (
    <Pane>
      <WhenLoaded>
        <Plans />
      </WhenLoaded>
    </Pane>
  );
}
