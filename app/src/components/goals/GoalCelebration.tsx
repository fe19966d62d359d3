import type { Goal } from '@coachfit/core';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut, ZoomIn } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';
import { navigationRef } from '../../navigation/navigate';
import { haptics } from '../../services/haptics';
import { selectTrackedGoals } from '../../store/body/goals';
import { useAppSelector, useUnitSystem } from '../../store/hooks';
import { usePatientToday } from '../../store/nutrition/hooks';
import { selectHistoryReady } from '../../store/records/selectors';
import { space } from '../../theme';
import { formatGoalAim } from '../../utils/formatBody';
import { Card, Icon, Ring, Text, useAnnouncement } from '../ui';
import { useGoalName } from './useGoalName';

const SHOWN_MS = 3500;

/** The logger needs its whole screen, and the summary has a celebration of its own. */
const BUSY_SCREENS: (string | undefined)[] = ['Logger', 'WorkoutSummary'];
const onNavigation = (notify: () => void) => navigationRef.addListener('state', notify);
const isOnBusyScreen = () =>
  navigationRef.isReady() && BUSY_SCREENS.includes(navigationRef.getCurrentRoute()?.name);

/** Goals seen to go from active to achieved, so that old ones are not cheered at every start. */
function useNewlyAchieved(): Goal | undefined {
  const today = usePatientToday();
  const isHeld = useSyncExternalStore(onNavigation, isOnBusyScreen);
  // Goals are judged again after the wait, so a slip corrected meanwhile is never cheered.
  const tracked = useAppSelector(
    state => (selectHistoryReady(state) && !isHeld ? selectTrackedGoals(state, today) : null),
    shallowEqual,
  );
  const wereActive = useRef(new Set<string>());
  const [queue, setQueue] = useState<Goal[]>([]);
  useEffect(() => {
    if (!tracked) return;
    const having = (wanted: Goal['status']) =>
      tracked.flatMap(({ goal, status }) => (status === wanted ? goal : []));
    const reached = having('achieved').filter(({ id }) => wereActive.current.has(id));
    wereActive.current = new Set(having('active').map(({ id }) => id));
    if (reached.length > 0) setQueue(waiting => [...waiting, ...reached]);
  }, [tracked]);

  const current = isHeld ? undefined : queue[0];
  useEffect(() => {
    if (!current) return;
    haptics.celebrate();
    const timer = setTimeout(() => setQueue(waiting => waiting.slice(1)), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [current]);
  return current;
}

function Cheer({ goal }: { goal: Goal }) {
  const { t } = useTranslation();
  const about = [useGoalName(goal), formatGoalAim(goal, useUnitSystem())];
  useAnnouncement([t('goals.reached'), ...about].join(' '));
  return (
    <Animated.View role="status" entering={ZoomIn} exiting={FadeOut}>
      <Card wash="mint" padding="xxl" style={styles.card}>
        <Ring size={88} thickness={7} percent={100} label={t('goals.achieved')}>
          <Icon name="flag" size={36} tone="mint" />
        </Ring>
        <Text variant="figure" align="center">
          {t('goals.reached')}
        </Text>
        <Text tone="soft" align="center">
          {about.join('\n')}
        </Text>
      </Card>
    </Animated.View>
  );
}

/** Floats over the screen for a moment, and lets taps pass through. */
export function GoalCelebration() {
  const goal = useNewlyAchieved();
  return (
    <View style={[StyleSheet.absoluteFill, styles.stage]}>
      {goal && <Cheer key={goal.id} goal={goal} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.section,
    pointerEvents: 'none',
  },
  card: { alignItems: 'center', minWidth: 260 },
});
