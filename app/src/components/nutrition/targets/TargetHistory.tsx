import { type NutritionTarget, targetsLatestFirst, targetStanding } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../store/hooks';
import { useWithdrawTargetMutation } from '../../../store/nutrition/api';
import { formatDay } from '../../../utils/format';
import { Button, Chip, confirm, SectionHeading, showError } from '../../ui';
import { TargetCard } from './TargetCard';

const TONES = { upcoming: 'slate', current: 'mint', past: 'soft', replaced: 'soft' } as const;

export function TargetHistory({ today }: { today: string }) {
  const { t } = useTranslation();
  const targets = useRecords('nutritionTarget');
  const [withdraw, { isLoading }] = useWithdrawTargetMutation();

  async function askToWithdraw(target: NutritionTarget) {
    const isSure = await confirm({
      title: t('nutrition.targets.withdrawTitle', { day: formatDay(target.effectiveFrom) }),
      confirmLabel: t('nutrition.targets.withdraw'),
      destructive: true,
    });
    if (isSure) await withdraw(target).unwrap().catch(showError);
  }

  if (targets.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('nutrition.targets.history')} />
      {targetsLatestFirst(targets).map(target => {
        const standing = targetStanding(target, targets, today);
        const chip = (
          <Chip label={t(`nutrition.targets.standings.${standing}`)} tone={TONES[standing]} />
        );
        return (
          <TargetCard key={target.id} target={target} heading={chip}>
            {standing === 'upcoming' && (
              <Button
                compact
                variant="neutral"
                disabled={isLoading}
                title={t('nutrition.targets.withdraw')}
                onPress={() => askToWithdraw(target)}
              />
            )}
          </TargetCard>
        );
      })}
    </>
  );
}
