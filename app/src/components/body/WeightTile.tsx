import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { IconButton, Row } from '../ui';
import { MetricCard } from './MetricCard';
import { ReadingSheet } from './ReadingSheet';

/** A half-width tile on Today. */
export function WeightTile() {
  const { t } = useTranslation();
  const [weighing, setWeighing] = useState(false);
  return (
    <Row grow gap="none" align="stretch" style={styles.tile}>
      <MetricCard metricKey="weight_kg" look="tile" />
      <View style={styles.add}>
        <IconButton
          icon="plus"
          variant="tinted"
          label={t('body.weighIn')}
          onPress={() => setWeighing(true)}
        />
      </View>
      <ReadingSheet visible={weighing} onClose={() => setWeighing(false)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The card beside it starts from its own padding and edges, and the two must come out equal.
  tile: { flexBasis: (space.md + 1) * 2 },
  add: { position: 'absolute', top: space.xs, right: space.xs },
});
