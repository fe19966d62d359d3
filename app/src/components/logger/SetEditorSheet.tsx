import { doubtAbout, type Exercise, judgeAlike, type SetLog, setProblem } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { translateMessage } from '../../locales';
import type { RootState } from '../../store/createStore';
import { useAppSelector, useUnitSystem } from '../../store/hooks';
import { setWrites } from '../../store/logger/workouts';
import { selectExerciseHistory } from '../../store/training/exerciseHistory';
import { selectExercise } from '../../store/training/selectors';
import { useSave } from '../sync/useSave';
import { Button, Notice, Row, Sheet, Stack, ToggleRow, useSheetGuard } from '../ui';
import { confirmSurprise } from './confirmSurprise';
import { SetFootnote } from './SetFootnote';
import { SetInputs } from './SetInputs';

interface SetEditorProps {
  set: SetLog;
  onClose: () => void;
}

function SetEditor({ set, exercise, onClose }: SetEditorProps & { exercise: Exercise }) {
  const { t } = useTranslation();
  const save = useSave();
  const store = useStore<RootState>();
  const system = useUnitSystem();
  const bests = useAppSelector(state => selectExerciseHistory(state, exercise.id).state);
  const [edited, setEdited] = useState(set);
  const problem = setProblem(exercise, edited);
  const change = (changes: Partial<SetLog>) => setEdited(current => ({ ...current, ...changes }));
  useSheetGuard(!judgeAlike(set, edited));

  async function write(data: SetLog | null, undoMessage: string) {
    const deletion = { type: 'setLog', id: set.id, data: null } as const;
    const writes = data ? setWrites(store.getState(), data) : [deletion];
    if (await save(writes, { undoMessage })) onClose();
  }

  async function submit() {
    const isDoubtful = !judgeAlike(set, edited) && doubtAbout(exercise, bests, edited);
    if (isDoubtful && !(await confirmSurprise(exercise, edited, system))) return;
    await write(edited, t('logger.set.changed'));
  }

  return (
    <>
      <Stack gap="sm">
        <SetInputs exercise={exercise} values={edited} onChange={change} />
        <SetFootnote exercise={exercise} values={edited} />
      </Stack>
      <ToggleRow
        label={t('history.warmUp')}
        detail={t('logger.set.warmUpHelp')}
        value={edited.isWarmup}
        onChange={isWarmup => change({ isWarmup })}
      />
      <Notice tone="error" message={problem ? translateMessage(problem) : undefined} />
      <Row>
        <Button
          variant="danger"
          icon="trash"
          title={t('logger.set.delete')}
          onPress={() => write(null, t('logger.set.deleted'))}
        />
        <Button grow title={t('common.save')} disabled={problem !== null} onPress={submit} />
      </Row>
    </>
  );
}

export function SetEditorSheet({ set, onClose }: SetEditorProps) {
  const { t } = useTranslation();
  const exercise = useAppSelector(state => selectExercise(state, set.exerciseId));
  if (!exercise) return null;
  return (
    <Sheet visible eyebrow={exercise.name} title={t('logger.set.edit')} onClose={onClose}>
      <SetEditor set={set} exercise={exercise} onClose={onClose} />
    </Sheet>
  );
}
