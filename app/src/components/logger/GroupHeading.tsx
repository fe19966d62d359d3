import type { Exercise } from '@coachfit/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '../../theme';
import { exerciseColor } from '../history/exerciseColor';
import { Row, Text } from '../ui';

interface GroupHeadingProps extends Pick<Exercise, 'muscleGroup'> {
  done: number;
  count: number;
}

/** Stands over neighbouring exercises of one muscle group, and counts those that are done. */
export const GroupHeading = memo(function Heading({ muscleGroup, done, count }: GroupHeadingProps) {
  const { t } = useTranslation();
  const name = muscleGroup ? t(`common.muscles.${muscleGroup}`) : t('logger.group.other');
  return (
    <Row
      accessible
      role="heading"
      aria-level={2}
      aria-label={t('logger.group.spoken', { name, done, count })}
      style={styles.heading}
    >
      <View style={[styles.dot, { backgroundColor: exerciseColor({ muscleGroup }) }]} />
      <Text variant="eyebrow">{name}</Text>
      <View style={styles.rule} />
      {count > 1 && (
        <Text variant="caption" tone={done === count ? 'mint' : 'muted'}>
          {t('logger.group.done', { done, count })}
        </Text>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.xs, marginTop: space.xs, marginBottom: -2 },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  rule: { flex: 1, height: 1, backgroundColor: palette.hairline },
});
