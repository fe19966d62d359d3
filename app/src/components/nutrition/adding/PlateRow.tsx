import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../theme';
import { formatFoodAmount } from '../../../utils/formatNutrition';
import { Button, Card, IconButton, Row, Stack, Text } from '../../ui';
import { FoodRow } from '../FoodRow';
import { AmountFields } from './AmountFields';
import { assumptionOf, nameOfItem, type PlateItem, readItem } from './plateItem';
import type { Plate } from './usePlate';

/** A chosen food. It opens to its amount, or to a search when the food is not known. */
export function PlateRow({ item, plate }: { item: PlateItem; plate: Plate }) {
  const { t } = useTranslation();
  const { key, food } = item;
  const { portion, error } = readItem(item);
  const assumption = assumptionOf(item);
  const isOpen = plate.openKey === key;
  const name = nameOfItem(item);
  const findFood = (
    <Row style={styles.link}>
      <Button
        compact
        variant="quiet"
        icon="search"
        title={t(food ? 'nutrition.add.changeFood' : 'nutrition.add.findFood')}
        onPress={() => plate.startReplacing(item)}
      />
    </Row>
  );
  return (
    <Card
      testID="plate-item"
      variant={isOpen ? 'open' : 'plain'}
      padding="none"
      gap="none"
      style={styles.card}
    >
      <FoodRow
        name={name}
        detail={portion && formatFoodAmount(portion)}
        nutrients={portion}
        onPress={() => (food ? plate.open(isOpen ? null : key) : plate.startReplacing(item))}
        control={
          <IconButton
            icon="close"
            tone="muted"
            label={t('nutrition.add.remove', { name })}
            onPress={() => plate.remove(key)}
          />
        }
      >
        {error || assumption ? (
          <Text variant="detail" tone={error ? 'danger' : 'amber'} aria-live="polite">
            {error ?? assumption}
          </Text>
        ) : null}
      </FoodRow>
      {food && isOpen && (
        <Stack style={styles.fields}>
          <AmountFields
            food={food}
            amount={item.amount}
            unit={item.unit}
            onChange={(amount, unit) => plate.measure(key, amount, unit)}
            onDone={() => plate.field.current?.focus()}
          />
        </Stack>
      )}
      {(isOpen || !food) && findFood}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: space.lg, paddingRight: space.xs },
  fields: { paddingRight: space.md },
  link: { marginLeft: -space.sm },
});
