import { targetNews } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector, useRecords } from '../../../store/hooks';
import { seenTargetNews } from '../../../store/nutrition/selectors';
import { formatDay } from '../../../utils/format';
import { Button, showError, Text } from '../../ui';
import { TargetCard } from './TargetCard';

/** Tells the patient of a change: once when it is set, and again if it begins later. */
export function TargetNews({ today }: { today: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const seen = useAppSelector(seenTargetNews.select);
  const news = targetNews(useRecords('nutritionTarget'), today)
    .map(item => ({ ...item, key: `${item.target.id} ${item.standing}` }))
    .find(({ key }) => !seen.includes(key));
  if (!news) return null;

  const { target, standing, key } = news;
  const title =
    standing === 'upcoming'
      ? t('nutrition.targets.newsLater', { day: formatDay(target.effectiveFrom, 'medium') })
      : t('nutrition.targets.newsNow');
  return (
    <TargetCard
      target={target}
      heading={
        <Text variant="strong" tone="mint">
          {title}
        </Text>
      }
    >
      <Button
        compact
        variant="secondary"
        title={t('nutrition.targets.gotIt')}
        onPress={() => dispatch(seenTargetNews.update(keys => [...keys, key])).catch(showError)}
      />
    </TargetCard>
  );
}
