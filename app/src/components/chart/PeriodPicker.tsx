import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../ui';
import { PERIODS, type Period } from './periods';

interface Props {
  value: Period;
  onChange: (period: Period) => void;
  periods?: readonly Period[];
}

export function PeriodPicker({ value, onChange, periods = PERIODS }: Props) {
  const { t } = useTranslation();
  const options = periods.map(period => ({
    value: period,
    label: t(`chart.shortPeriods.${period}`),
    spoken: t(`chart.periods.${period}`),
  }));
  return (
    <ChipGroup
      flow="fill"
      label={t('chart.period')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
