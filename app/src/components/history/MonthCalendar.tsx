import { chunk, daysInRange, mondayOf, shiftDay } from '@coachfit/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import { selectWorkoutsOn } from '../../store/training/overview';
import { selectWorkoutTotals } from '../../store/training/totals';
import { layout, palette, radius, tint } from '../../theme';
import { formatDay } from '../../utils/format';
import { Card, Icon, IconButton, Row, Text, Touchable } from '../ui';

interface MonthCalendarProps {
  /** `YYYY-MM`, as are `first` and `last`, the months that can be stepped to. */
  month: string;
  first: string;
  last: string;
  today: string;
  chosenDay: string | null;
  onMonth: (month: string) => void;
  onDay: (day: string | null) => void;
}

type Mark = 'rest' | 'trained' | 'best';

export function MonthCalendar(props: MonthCalendarProps) {
  const { month, first, last, today, chosenDay, onMonth, onDay } = props;
  const { t } = useTranslation();
  const start = `${month}-01`;
  const next = shiftDay(start, 31).slice(0, 7);
  const days = useMemo(
    () => daysInRange(mondayOf(start), shiftDay(mondayOf(shiftDay(`${next}-01`, -1)), 6)),
    [start, next],
  );
  const marks = useAppSelector(
    state =>
      days.map((day): Mark => {
        const workouts = selectWorkoutsOn(state, [day]).filter(log => log.status === 'completed');
        if (workouts.length === 0) return 'rest';
        return workouts.some(log => selectWorkoutTotals(state, log.id).bests) ? 'best' : 'trained';
      }),
    shallowEqual,
  );

  function renderDay(day: string) {
    if (!day.startsWith(month)) return <View key={day} style={styles.cell} />;
    const mark = marks[days.indexOf(day)] ?? 'rest';
    const disc = (
      <View style={[styles.disc, day === today && styles.today, styles[mark]]}>
        <Text
          variant="label"
          maxFontSizeMultiplier={1.4}
          tone={mark !== 'rest' ? 'onBright' : day > today ? 'muted' : 'plain'}
        >
          {Number(day.slice(8))}
        </Text>
        {mark === 'best' && (
          <View style={styles.star}>
            <Icon name="star" filled size={10} tone="gold" />
          </View>
        )}
      </View>
    );
    return mark === 'rest' ? (
      <View key={day} style={styles.cell}>
        {disc}
      </View>
    ) : (
      <Touchable
        key={day}
        label={t(`history.calendar.${mark}`, { day: formatDay(day, 'long') })}
        onPress={() => onDay(day === chosenDay ? null : day)}
        style={[styles.cell, day === today && styles.halo, day === chosenDay && styles.chosen]}
      >
        {disc}
      </Touchable>
    );
  }

  return (
    <Card padding="sm" gap="xs">
      <Row>
        <IconButton
          icon="chevronLeft"
          variant="raised"
          label={t('history.calendar.previous')}
          disabled={month <= first}
          onPress={() => onMonth(shiftDay(start, -1).slice(0, 7))}
        />
        <Text role="heading" aria-level={2} aria-live="polite" variant="title" align="center" grow>
          {formatDay(start, 'month')}
        </Text>
        <IconButton
          icon="chevronRight"
          variant="raised"
          label={t('history.calendar.next')}
          disabled={month >= last}
          onPress={() => onMonth(next)}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {days.slice(0, 7).map(day => (
          <Text key={day} variant="caption" align="center" grow>
            {formatDay(day, 'weekdayShort')}
          </Text>
        ))}
      </Row>
      {chunk(days, 7).map(week => (
        <Row key={week[0]} gap="none">
          {week.map(renderDay)}
        </Row>
      ))}
    </Card>
  );
}

const DISC = 36;

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minWidth: 0,
    height: layout.target + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  halo: { backgroundColor: tint(palette.mint, 0.14) },
  chosen: { backgroundColor: palette.rule },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { borderWidth: 1.5, borderColor: palette.mint },
  rest: {},
  trained: { backgroundColor: palette.mint },
  best: { backgroundColor: palette.mint, borderWidth: 2, borderColor: palette.gold },
  star: {
    position: 'absolute',
    top: -6,
    right: -7,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: palette.card,
  },
});
