import { useTranslation } from 'react-i18next';
import { useRecords } from '../../store/hooks';
import { Button } from '../ui';
import { GoalForm } from './GoalForm';
import { NewGoal } from './NewGoal';

/** The optional first goal in Onboarding. Coming back to the step edits it, and adds no second. */
export function FirstGoalStep({ onDone }: { onDone(): void }) {
  const { t } = useTranslation();
  const [saved] = useRecords('goal');
  return (
    <>
      {saved ? (
        <GoalForm subject={saved} editing={saved} onSaved={onDone} />
      ) : (
        <NewGoal onSaved={onDone} />
      )}
      <Button variant="quiet" title={t('goals.form.skip')} onPress={onDone} />
    </>
  );
}
