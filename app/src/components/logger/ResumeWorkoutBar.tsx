import type { WorkoutLog } from '@coachfit/core';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { navigationRef } from '../../navigation/navigate';
import { useAppSelector } from '../../store/hooks';
import { type Rest, selectRest } from '../../store/logger/timers';
import { selectDraft } from '../../store/logger/workouts';
import { palette, space } from '../../theme';
import { formatClock } from '../../utils/format';
import { columnStyle, Icon, Row, Text, Touchable } from '../ui';
import { useRestLeft, WorkoutClock } from './Clocks';

function RestLeft({ rest }: { rest: Rest }) {
  const { t } = useTranslation();
  return (
    <Text variant="value" tone="yellow">
      {t('logger.rest.resting', { time: formatClock(useRestLeft(rest)) })}
    </Text>
  );
}

function Bar({ draft }: { draft: WorkoutLog }) {
  const { t } = useTranslation();
  const rest = useAppSelector(selectRest);
  const title = draft.title ?? t('logger.free');
  return (
    <Touchable
      label={t('plans.start.resumeNamed', { title })}
      onPress={() => navigationRef.navigate('Logger', { workoutId: draft.id })}
      style={styles.bar}
    >
      <Row gap="md" style={columnStyle}>
        <Icon name="play" size={16} tone="mint" filled />
        <Text variant="strong" numberOfLines={1} grow>
          {t('plans.start.resumeNamed', { title })}
        </Text>
        {rest ? (
          <RestLeft rest={rest} />
        ) : (
          <WorkoutClock draft={draft} variant="value" tone="mint" />
        )}
      </Row>
    </Touchable>
  );
}

/** Sits above the tab bar while a draft is open. */
export function ResumeWorkoutBar() {
  const draft = useAppSelector(selectDraft);
  const isInView = useIsFocused();
  return draft && isInView ? <Bar draft={draft} /> : null;
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center', paddingVertical: space.sm, backgroundColor: palette.mintDeep },
});
