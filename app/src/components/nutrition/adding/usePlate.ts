import {
  type Food,
  type FoodPortion,
  ownFoodsOf,
  quickAddPortion,
  readQuickAdd,
  unitsOfFood,
} from '@coachfit/core';
import type { FoodField } from '@coachfit/core/foods';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useRecords } from '../../../store/hooks';
import { useRecentEntries } from '../../../store/nutrition/hooks';
import { newId } from '../../../utils/ids';
import { useFoodBehind, useFoodTable } from '../useFoodTable';
import { checkPortion, itemOfFood, itemOfPart, type PlateItem, readItem } from './plateItem';

/** Null while the text needs the table and the table has not loaded. */
function useFieldReading(text: string, searchOnly: boolean) {
  const { table, ...loading } = useFoodTable();
  const recent = useRecentEntries();
  const customFoods = useRecords('customFood');
  const own = useMemo(() => ownFoodsOf(recent, customFoods), [recent, customFoods]);
  const reading = useMemo((): FoodField | null => {
    if (text.trim() === '') return { kind: 'empty' };
    if (searchOnly) return table && { kind: 'search', foods: table.searchFoods(text, own) };
    const kcal = readQuickAdd(text);
    if (kcal !== null) return { kind: 'quick_add', kcal };
    return table && table.readFoodField(text, own);
  }, [text, searchOnly, table, own]);
  return { reading, loading, foodBehind: useFoodBehind(table) };
}

/**
 * The foods being put together, and the one field that finds more. A phrase in the field is shown
 * as items too, and they join the others as soon as the patient touches any of them.
 */
export function usePlate(startingWith: readonly FoodPortion[] = []) {
  const { t } = useTranslation();
  const field = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [replacing, setReplacing] = useState<PlateItem | null>(null);
  const { reading, loading, foodBehind } = useFieldReading(text, replacing !== null);
  const itemOfPortion = (saved: FoodPortion): PlateItem => ({
    ...itemOfFood(newId(), foodBehind(saved)),
    saved,
  });
  const [initial] = useState(() => startingWith.map(itemOfPortion));
  const [kept, setKept] = useState(initial);
  const [openKey, setOpenKey] = useState<string | null>(null);
  const [phraseKey, setPhraseKey] = useState(newId);

  const parts = reading?.kind === 'phrase' ? reading.parts : [];
  const items = [...kept, ...parts.map((part, index) => itemOfPart(`${phraseKey} ${index}`, part))];
  const quickAdd =
    reading?.kind === 'quick_add'
      ? checkPortion(quickAddPortion(t('nutrition.quickAdd'), reading.kcal))
      : null;
  const results = [...items.map(readItem), ...(quickAdd ? [quickAdd] : [])];

  function keep(next: PlateItem[], open: string | null) {
    setKept(next);
    setOpenKey(open);
    setReplacing(null);
    setPhraseKey(newId());
    if (!quickAdd) setText('');
  }

  function pick(food: Food) {
    const picked = itemOfFood(replacing?.key ?? newId(), food);
    if (!replacing) return keep([...items, picked], picked.key);
    const { amount, unit } = replacing;
    const keepsAmount = amount !== '' && unitsOfFood(food).includes(unit);
    const replacement = keepsAmount ? { ...picked, amount, unit } : picked;
    keep(
      items.map(item => (item.key === picked.key ? replacement : item)),
      picked.key,
    );
  }

  return {
    field,
    text,
    reading,
    loading,
    items,
    quickAdd,
    openKey,
    replacing,
    portions: results.flatMap(({ portion }) => portion ?? []),
    hasProblems: results.some(({ error }) => error !== undefined),
    isChanged: kept !== initial || parts.length > 0,
    pick,
    type(typed: string) {
      setText(typed);
      setOpenKey(null);
    },
    addPortions(portions: readonly FoodPortion[]) {
      const [only] = portions;
      if (only && portions.length === 1) pick(foodBehind(only));
      else keep([...items, ...portions.map(itemOfPortion)], null);
    },
    // The table, which knows a saved food's other units, may have loaded since it was added.
    open: (key: string | null) =>
      keep(
        items.map(item => (item.saved ? { ...item, food: foodBehind(item.saved) } : item)),
        key,
      ),
    remove: (key: string | undefined) =>
      keep(
        items.filter(item => item.key !== key),
        null,
      ),
    measure(key: string, amount: PlateItem['amount'], unit: string) {
      setKept(kept.map(item => (item.key === key ? { key, food: item.food, amount, unit } : item)));
    },
    startReplacing(item: PlateItem) {
      keep(items, null);
      setReplacing(item);
      setText(item.part?.foodWords ?? '');
      field.current?.focus();
    },
  };
}
export type Plate = ReturnType<typeof usePlate>;
