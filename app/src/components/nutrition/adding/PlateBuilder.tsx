import { foodFromCustom, totalNutrients } from '@coachfit/core';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MealSlot } from '../../../store/nutrition/hooks';
import { formatNutrient } from '../../../utils/formatNutrition';
import { Button, ListCard, LoadingState, Notice, RetryRow, Row, SearchField, Text } from '../../ui';
import { FoodRow } from '../FoodRow';
import { CustomFoodSheet } from '../forms/CustomFoodSheet';
import { MacroLine } from '../MacroLine';
import { nameOfItem } from './plateItem';
import { PlateRow } from './PlateRow';
import { SearchResults } from './SearchResults';
import { type LogAtOnce, Suggestions } from './Suggestions';
import type { Plate } from './usePlate';

export function PlateField({ plate, autoFocus }: { plate: Plate; autoFocus?: boolean }) {
  const { t } = useTranslation();
  return (
    <SearchField
      ref={plate.field}
      autoFocus={autoFocus}
      label={t('nutrition.add.field')}
      placeholder={t('nutrition.add.placeholder')}
      value={plate.text}
      error={plate.quickAdd?.error}
      onChange={plate.type}
    />
  );
}

export function PlateTotal({ plate }: { plate: Plate }) {
  const { t } = useTranslation();
  if (plate.hasProblems) return <Text variant="detail">{t('nutrition.add.fixFirst')}</Text>;
  if (plate.portions.length === 0) return null;
  return (
    <Row wrap justify="space-between">
      <Text variant="value">{formatNutrient(totalNutrients(plate.portions).kcal)}</Text>
      <MacroLine of={plate.portions} />
    </Row>
  );
}

interface PlateBuilderProps {
  plate: Plate;
  slot: MealSlot;
  onLog?: LogAtOnce;
  /** Another way to add a food, beside making a custom one. */
  alternative?: ReactNode;
}

/** Under the field: search results while searching, and otherwise the plate and what to add to it. */
export function PlateBuilder({ plate, slot, onLog, alternative }: PlateBuilderProps) {
  const { t } = useTranslation();
  const [isCreating, setCreating] = useState(false);
  const { reading, loading, replacing, quickAdd } = plate;
  const isSearching = reading?.kind === 'search';
  const hasDrawnField = useDeferredValue(true, false);
  const otherWays = (
    <Row wrap justify="space-between" gap="none">
      {alternative}
      <Button
        compact
        variant="quiet"
        icon="bookmark"
        title={t('nutrition.library.newFood')}
        onPress={() => setCreating(true)}
      />
    </Row>
  );
  return (
    <>
      {replacing && (
        <Notice
          message={t('nutrition.add.replacing', {
            text: replacing.part?.text ?? nameOfItem(replacing),
          })}
          action={{ label: t('common.cancel'), onPress: () => plate.open(null) }}
        />
      )}
      {!reading &&
        (loading.failed ? (
          <RetryRow message={t('nutrition.add.tableMissing')} onRetry={loading.retry} />
        ) : (
          <LoadingState />
        ))}
      {quickAdd?.portion && (
        <ListCard>
          <FoodRow name={quickAdd.portion.name} nutrients={quickAdd.portion} />
        </ListCard>
      )}
      {isSearching ? (
        <SearchResults foods={reading.foods} plate={plate} />
      ) : (
        plate.items.map(item => <PlateRow key={item.key} item={item} plate={plate} />)
      )}
      {otherWays}
      {hasDrawnField && reading?.kind === 'empty' && (
        <Suggestions plate={plate} slot={slot} onLog={onLog} />
      )}
      {!quickAdd && (
        <Text variant="detail" align="center">
          {t('nutrition.add.credit')}
        </Text>
      )}
      {isCreating && (
        <CustomFoodSheet
          name={isSearching ? plate.text.trim() : ''}
          onSaved={custom => plate.pick(foodFromCustom(custom))}
          onClose={() => setCreating(false)}
        />
      )}
    </>
  );
}
