import { formatDay } from '../../utils/format';
import { formatFoodAmount } from '../../utils/formatNutrition';
import type { Corrections } from '../sync/corrections';
import { Text } from '../ui';
import { FoodRow } from './FoodRow';
import { CustomFoodSheet } from './forms/CustomFoodSheet';
import { EditEntrySheet } from './forms/EntrySheets';
import { SavedMealSheet } from './forms/SavedMealForm';
import { SavedMealRow } from './SavedMealRow';

export const nutritionCorrections: Corrections = {
  foodEntry: {
    Summary: ({ typed }) => (
      <FoodRow
        name={typed.name}
        detail={`${formatDay(typed.date)} · ${formatFoodAmount(typed)}`}
        nutrients={typed}
      />
    ),
    Editor: ({ typed, onClose }) => <EditEntrySheet entry={typed} onClose={onClose} />,
  },
  customFood: {
    Summary: ({ typed }) => <FoodRow name={typed.name} nutrients={typed} />,
    Editor: ({ typed, onClose }) => <CustomFoodSheet food={typed} onClose={onClose} />,
  },
  savedMeal: {
    Summary: ({ typed }) => <SavedMealRow meal={typed} />,
    Editor: ({ typed, onClose }) => <SavedMealSheet meal={typed} onClose={onClose} />,
  },
  completeFoodDay: {
    Summary: ({ typed }) => <Text variant="strong">{formatDay(typed.date, 'long')}</Text>,
  },
};
