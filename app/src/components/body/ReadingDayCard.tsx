import type { Measurement, ReadingDay } from '@coachfit/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsCoach, usePatient, useUnitSystem } from '../../store/hooks';
import { space } from '../../theme';
import { formatRelativeDay, formatTime } from '../../utils/format';
import { formatReading, sourceName } from '../../utils/formatBody';
import { UnsentMark } from '../sync';
import { Chip, ListCard, ListRow, Text } from '../ui';

interface Props {
  day: ReadingDay<Measurement>;
  today: string;
  onEdit: (reading: Measurement) => void;
}

function ReadingDayCardView({ day: { date, counted, others, reason }, today, onEdit }: Props) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  const isCoach = useIsCoach();
  const { timeZone } = usePatient();

  const row = (reading: Measurement) => {
    const time = reason === 'latest' && formatTime(reading.takenAt, timeZone);
    const about = [formatRelativeDay(date, today), time, sourceName(reading)]
      .filter(Boolean)
      .join(' · ');
    const canEdit = !isCoach || reading.recordedBy !== null;
    return (
      <ListRow
        key={reading.id}
        testID="reading"
        title={formatReading(reading.metricKey, reading.value, system)}
        detail={reading.note ? `${about}\n${reading.note}` : about}
        onPress={canEdit ? () => onEdit(reading) : undefined}
        trailing={
          <>
            <UnsentMark type="measurement" id={reading.id} />
            {reason && reading === counted && (
              <Chip tone="mint" icon="check" label={t('body.list.counts')} />
            )}
          </>
        }
      />
    );
  };

  return (
    <ListCard>
      {[counted, ...others].map(row)}
      {reason && (
        <Text variant="detail" style={styles.reason}>
          {t(`body.list.reasons.${reason}`)}
        </Text>
      )}
    </ListCard>
  );
}

/** A day's readings. When there are several, it says which one counts and why. */
export const ReadingDayCard = memo(ReadingDayCardView);

const styles = StyleSheet.create({ reason: { paddingVertical: space.md } });
