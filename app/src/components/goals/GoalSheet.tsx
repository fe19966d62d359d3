import type { Goal, MetricKey } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../ui';
import { GoalForm } from './GoalForm';
import { NewGoal } from './NewGoal';

interface Props {
  visible: boolean;
  editing?: Goal;
  /** What a new goal is about at first. */
  metricKey?: MetricKey;
  eyebrow?: string;
  onClose: () => void;
}

export function GoalSheet({ editing, metricKey, ...sheet }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t(editing ? 'goals.edit' : 'goals.add')} {...sheet}>
      {editing ? (
        <GoalForm subject={editing} editing={editing} onSaved={sheet.onClose} />
      ) : (
        <NewGoal metricKey={metricKey} onSaved={sheet.onClose} />
      )}
    </Sheet>
  );
}
