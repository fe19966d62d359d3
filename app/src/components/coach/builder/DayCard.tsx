import {
  catalogueExercise,
  dayTitleField,
  type Exercise,
  moveAt,
  type PlannedDay,
  type PlannedItem,
  replaceAt,
} from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { translateMessage } from '../../../locales';
import { Button, Card, type MenuAction, Row, Text, TextField } from '../../ui';
import { OptionsButton } from '../OptionsButton';
import { ItemRow } from './ItemRow';

interface DayCardProps {
  day: PlannedDay;
  /** Its place in the week, from 1. */
  number: number;
  weekNumber: number;
  /** Those from outside the catalogue. */
  exercises: readonly Exercise[];
  actions: readonly (MenuAction | false)[];
  onChange: (day: PlannedDay) => void;
  onAddExercise: () => void;
}

export function DayCard({
  day,
  number,
  weekNumber,
  exercises,
  actions,
  onChange,
  onAddExercise,
}: DayCardProps) {
  const { t } = useTranslation();
  const { title, items } = day;
  const place = t('coach.builder.day', { number });
  const titleProblem = dayTitleField.safeParse(title).error?.issues[0];
  const setItems = (changed: PlannedItem[]) => onChange({ ...day, items: changed });

  return (
    <Card label={place}>
      <Text variant="eyebrow" tone="mint">
        {t('plans.place', { week: weekNumber, day: number })}
      </Text>
      <Row align="flex-start">
        <TextField
          grow
          hideLabel
          selectTextOnFocus
          label={t('coach.builder.dayName', { number })}
          value={title}
          error={titleProblem && translateMessage(titleProblem.message)}
          onChange={typed => onChange({ ...day, title: typed })}
        />
        <OptionsButton subject={place} actions={actions} />
      </Row>
      <View>
        {items.map((item, index) => {
          const exercise =
            catalogueExercise(item.exerciseId) ??
            exercises.find(({ id }) => id === item.exerciseId);
          return (
            exercise && (
              <ItemRow
                key={item.id}
                exercise={exercise}
                item={item}
                isFirst={index === 0}
                isLast={index === items.length - 1}
                onChange={changed => setItems(replaceAt(items, index, changed))}
                onMove={step => setItems(moveAt(items, index, step))}
                onRemove={() => setItems(replaceAt(items, index))}
              />
            )
          );
        })}
      </View>
      <Button
        compact
        variant="secondary"
        icon="plus"
        title={t('coach.builder.addExercise')}
        onPress={onAddExercise}
      />
    </Card>
  );
}
