import { type StatedNutrients, totalNutrients } from '@coachfit/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { formatNumber } from '../../utils/format';
import { Row, Stack, Text, Touchable } from '../ui';
import { MacroLine } from './MacroLine';

interface FoodRowProps {
  name: string;
  /** The amount, or what the row stands for. */
  detail?: string;
  /** Of one food, or of the several that the row stands for. */
  nutrients?: StatedNutrients | StatedNutrients[] | null;
  /** Follows the name. */
  mark?: ReactNode;
  /** Under the other lines. */
  children?: ReactNode;
  /** At the right, outside the row's own button. */
  control?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

/** A food wherever it is listed: its name over its amount and macros, and its kcal at the right. */
export function FoodRow(props: FoodRowProps) {
  const { name, detail, nutrients, mark, children, control, onPress, testID } = props;
  const { t } = useTranslation();
  const foods = nutrients && [nutrients].flat();
  const content = (
    <>
      <Stack grow style={styles.texts}>
        <Row gap="xs">
          <Text numberOfLines={3} style={styles.name}>
            {name}
          </Text>
          {mark}
        </Row>
        <Row wrap style={styles.details}>
          {detail ? <Text variant="detail">{detail}</Text> : null}
          {foods && <MacroLine of={foods} />}
        </Row>
        {children}
      </Stack>
      {foods && (
        <Stack gap="none" align="flex-end">
          <Text variant="value" tone="soft">
            {formatNumber(totalNutrients(foods).kcal)}
          </Text>
          <Text variant="caption">{t('common.units.kcal')}</Text>
        </Stack>
      )}
    </>
  );
  return (
    <Row testID={testID}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <Row style={styles.row}>{content}</Row>
      )}
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.sm + 2,
  },
  texts: { gap: 1 },
  name: { fontWeight: '600' },
  details: { rowGap: 0 },
});
