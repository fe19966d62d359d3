import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { openTab, useAppNavigation } from '../../navigation/navigate';
import { prefetchFoodTable } from '../../services/prefetchFoodTable';
import { useFoodDay } from '../../store/nutrition/hooks';
import { useToday } from '../../utils/useClock';
import { Button, Card, IconButton, Row, Text } from '../ui';
import { NutrientRings } from './NutrientRings';
import { TargetNews } from './targets/TargetNews';
import { useMealOfTheHour } from './useFoodLog';

/** Long enough for start-up to be over. */
const IDLE_MS = 2500;

/** The rings on Today. */
export function NutritionTodayCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const date = useToday();
  const meal = useMealOfTheHour();
  const day = useFoodDay(date);
  useEffect(() => prefetchFoodTable(IDLE_MS), []);
  return (
    <>
      <TargetNews today={date} />
      <Card label={t('nutrition.title')}>
        <Row gap="xs">
          <Text variant="eyebrow" grow>
            {t('nutrition.title')}
          </Text>
          <Button
            compact
            variant="quiet"
            icon="plus"
            title={t('nutrition.add.title')}
            onPress={() => navigation.navigate('AddFood', { date, meal })}
          />
          <IconButton
            icon="chevronRight"
            variant="raised"
            label={t('nutrition.rings.open')}
            onPress={() => openTab('NutritionTab', { pane: 'day' })}
          />
        </Row>
        <NutrientRings day={day} />
      </Card>
    </>
  );
}
