import { type Goal, repeatedGoal } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TrackedGoal } from '../../store/body/goals';
import { useIsCoach, useUnitSystem } from '../../store/hooks';
import { usePatientToday } from '../../store/nutrition/hooks';
import { formatGoalAim, formatShortDay } from '../../utils/formatBody';
import { newId } from '../../utils/ids';
import { UnsentMark, useSave } from '../sync';
import {
  Button,
  Card,
  IconButton,
  IconDisc,
  type MenuAction,
  MenuSheet,
  Ring,
  Row,
  Stack,
  Text,
} from '../ui';
import { GoalProgress } from './GoalProgress';
import { GoalSheet } from './GoalSheet';
import { useGoalName } from './useGoalName';

interface Props {
  tracked: TrackedGoal;
  canRepeat?: boolean;
}

function GoalMark({ tracked: { status, progress }, name }: { tracked: TrackedGoal; name: string }) {
  const { t } = useTranslation();
  if (status === 'achieved') return <IconDisc icon="check" />;
  if (status === 'abandoned') return <IconDisc icon="archive" tone="muted" />;
  return (
    <View aria-hidden>
      <Ring size={54} percent={progress} label={name}>
        <Text variant="label" maxFontSizeMultiplier={1.2}>
          {t('body.percent', { value: Math.min(99, Math.round(progress)) })}
        </Text>
      </Ring>
    </View>
  );
}

export function GoalCard({ tracked, canRepeat }: Props) {
  const { t } = useTranslation();
  const { goal, status, achievedOn } = tracked;
  const name = useGoalName(goal);
  const system = useUnitSystem();
  const today = usePatientToday();
  const canEdit = !useIsCoach();
  const save = useSave();
  const [open, setOpen] = useState<'menu' | 'form'>();
  const close = (which: typeof open) => () => setOpen(now => (now === which ? undefined : now));

  const write = (data: Goal | null, done: 'abandoned' | 'resumed' | 'deleted') => () =>
    void save([{ type: 'goal', id: goal.id, data }], { undoMessage: t(`goals.done.${done}`) });
  // One id for the card's lifetime, so that a double tap makes one repeat.
  const [repeatId] = useState(newId);
  const repeat = () =>
    save([{ type: 'goal', id: repeatId, data: repeatedGoal(goal, today) }], {
      undoMessage: t('goals.done.repeated'),
    });

  const byStatus: Record<Goal['status'], MenuAction[]> = {
    active: [
      {
        icon: 'archive',
        label: t('goals.abandon'),
        detail: t('goals.abandonHelp'),
        onPress: write({ ...goal, status: 'abandoned' }, 'abandoned'),
      },
    ],
    abandoned: [
      {
        icon: 'undo',
        label: t('goals.resume'),
        onPress: write({ ...goal, status: 'active' }, 'resumed'),
      },
    ],
    achieved: [],
  };
  const actions: MenuAction[] = [
    { icon: 'edit', label: t('goals.edit'), onPress: () => setOpen('form') },
    ...byStatus[status],
    { icon: 'trash', label: t('goals.delete'), destructive: true, onPress: write(null, 'deleted') },
  ];

  return (
    <Card gap="md" testID="goal">
      <Row gap="md">
        <GoalMark tracked={tracked} name={name} />
        <Stack grow gap="none">
          <Text variant="heading">{name}</Text>
          <Text variant="detail">{formatGoalAim(goal, system)}</Text>
          {status === 'achieved' && (
            <Text variant="label" tone="mint">
              {achievedOn
                ? t('goals.achievedOn', { day: formatShortDay(achievedOn, today) })
                : t('goals.achieved')}
            </Text>
          )}
        </Stack>
        <UnsentMark type="goal" id={goal.id} />
        {canEdit && (
          <IconButton
            icon="more"
            label={t('goals.options', { name })}
            onPress={() => setOpen('menu')}
          />
        )}
      </Row>
      {status === 'active' && <GoalProgress tracked={tracked} name={name} />}
      {canEdit && status === 'active' && goal.type === 'custom' && (
        <Button variant="secondary" title={t('goals.update')} onPress={() => setOpen('form')} />
      )}
      {canEdit && canRepeat && (
        <Button variant="secondary" icon="repeat" title={t('goals.repeat')} onPress={repeat} />
      )}
      <MenuSheet visible={open === 'menu'} onClose={close('menu')} title={name} actions={actions} />
      <GoalSheet visible={open === 'form'} onClose={close('form')} eyebrow={name} editing={goal} />
    </Card>
  );
}
