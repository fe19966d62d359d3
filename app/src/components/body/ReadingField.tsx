import { type MetricKey, METRICS } from '@coachfit/core';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatReading, formatShortDay, metricName, metricUnitLabel } from '../../utils/formatBody';
import { NumberField, Row, Stack, Text } from '../ui';
import { useIsCramped } from '../useIsCramped';
import { useMetric } from './useMetric';

type Props = Omit<ComponentProps<typeof NumberField>, 'label'> & { metricKey: MetricKey };

/** One value to type, with the last one in view and a line on how to measure it. */
export function ReadingField({ metricKey, ...input }: Props) {
  const { t } = useTranslation();
  const { latest, system, today } = useMetric(metricKey);
  const isCramped = useIsCramped();
  const tip = t(`body.tips.${metricKey}`);
  const last =
    latest &&
    t('body.entry.last', {
      value: formatReading(metricKey, latest.value, system),
      day: formatShortDay(latest.date, today),
    });
  const field = {
    label: metricName(metricKey),
    unit: metricUnitLabel(metricKey, system),
    whole: METRICS[metricKey].decimals === 0,
    ...input,
  };
  if (input.large || isCramped) {
    return <NumberField hint={last ? `${last}\n${tip}` : tip} {...field} />;
  }

  return (
    <Row align="flex-start" gap="md">
      <Stack grow gap="none">
        <Text variant="strong">{field.label}</Text>
        {last && (
          <Text variant="detail" tone="soft">
            {last}
          </Text>
        )}
        <Text variant="detail">{tip}</Text>
      </Stack>
      <View style={styles.input}>
        <NumberField hideLabel {...field} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ input: { width: '40%' } });
