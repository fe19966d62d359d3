import type { NutritionTarget } from '@coachfit/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../../utils/format';
import { formatNutrient } from '../../../utils/formatNutrition';
import { Card, Row, Text } from '../../ui';
import { MacroLine } from '../MacroLine';

interface TargetCardProps {
  target: NutritionTarget;
  /** Above the figures. */
  heading: ReactNode;
  children?: ReactNode;
}

export function TargetCard({ target, heading, children }: TargetCardProps) {
  const { t } = useTranslation();
  return (
    <Card testID="nutrition-target">
      <Row wrap justify="space-between">
        {heading}
        <Text variant="detail">
          {t('nutrition.targets.from', { day: formatDay(target.effectiveFrom, 'dated') })}
        </Text>
      </Row>
      <Text variant="figure">{formatNutrient(target.kcal)}</Text>
      <MacroLine pills of={[target]} />
      {target.note ? (
        <Text tone="soft">{t('nutrition.targets.quoted', { note: target.note })}</Text>
      ) : null}
      {children}
    </Card>
  );
}
