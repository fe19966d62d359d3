import { targetNews, targetOn } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../store/hooks';
import { Text } from '../../ui';
import { TargetCard } from './TargetCard';

/** The targets in force on a day, and the next change after it that has not begun. */
export function PrescribedTargets({ date, today }: { date: string; today: string }) {
  const { t } = useTranslation();
  const targets = useRecords('nutritionTarget');
  const inForce = targetOn(targets, date);
  const next = targetNews(targets, today).find(
    ({ target, standing }) => standing === 'upcoming' && target.effectiveFrom > date,
  );
  const heading = (title: string) => <Text variant="eyebrow">{title}</Text>;
  return (
    <>
      {inForce && (
        <TargetCard target={inForce} heading={heading(t('nutrition.targets.prescribed'))} />
      )}
      {next && (
        <TargetCard
          target={next.target}
          heading={heading(t('nutrition.targets.standings.upcoming'))}
        />
      )}
    </>
  );
}
