import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NutritionTrends } from '../../components/nutrition/trends/NutritionTrends';
import { Pane } from '../../components/Pane';
import { PanedTabScreen } from '../../components/PanedTabScreen';
import { prefetchFoodTable } from '../../services/prefetchFoodTable';
import { DayPane } from './DayPane';
import { MyFoodsPane } from './MyFoodsPane';

const ONCE_DRAWN_MS = 400;
const prefetchOnceDrawn = () => prefetchFoodTable(ONCE_DRAWN_MS);

function TrendsPane() {
  return (
    <Pane>
      <NutritionTrends />
    </Pane>
  );
}

export function NutritionScreen() {
  const { t } = useTranslation();
  useFocusEffect(prefetchOnceDrawn);
  return (
    <PanedTabScreen
      title={t('nutrition.title')}
      eyebrow={t('nutrition.eyebrow')}
      panes={[
        { value: 'day', label: t('nutrition.panes.day'), Body: DayPane },
        { value: 'trends', label: t('nutrition.panes.trends'), Body: TrendsPane },
        { value: 'foods', label: t('nutrition.panes.foods'), Body: MyFoodsPane },
      ]}
    />
  );
}
