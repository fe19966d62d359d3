import { bodyFigures, FIGURE_KEYS, type FigureKey, type UnitSystem } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import type { MetricHistories } from '../../store/body/selectors';
import { useIsCoach, usePatient, useUnitSystem } from '../../store/hooks';
import { usePatientToday } from '../../store/nutrition/hooks';
import { formatNumber, formatRelativeDay } from '../../utils/format';
import { formatReading } from '../../utils/formatBody';
import { ListCard, ListRow, SectionHeading, Text } from '../ui';

function formatFigure(key: FigureKey, value: number, system: UnitSystem): string {
  if (key === 'fatMassKg' || key === 'leanMassKg') return formatReading('weight_kg', value, system);
  return key === 'bmi' ? formatNumber(value, 1, 1) : formatNumber(value, 2, 2);
}

/** Plain numbers with no verdict: what they mean for a patient is for their coach to say. */
export function BodyFigures({ histories }: { histories: MetricHistories }) {
  const { t } = useTranslation();
  const { heightCm } = usePatient();
  const system = useUnitSystem();
  const today = usePatientToday();
  const asksForHeight = !useIsCoach() && heightCm === null;

  const figures = bodyFigures(key => histories[key].points, heightCm);
  const rows = FIGURE_KEYS.flatMap(key => (figures[key] ? { key, ...figures[key] } : []));
  if (rows.length === 0 && !asksForHeight) return null;
  return (
    <>
      <SectionHeading title={t('body.figures.title')} />
      {rows.length > 0 && (
        <ListCard>
          {rows.map(({ key, date, value }) => (
            <ListRow
              key={key}
              title={t(`body.figures.${key}`)}
              detail={formatRelativeDay(date, today)}
              value={formatFigure(key, value, system)}
            />
          ))}
        </ListCard>
      )}
      {asksForHeight && <Text variant="detail">{t('body.figures.needsHeight')}</Text>}
    </>
  );
}
