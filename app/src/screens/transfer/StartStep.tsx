import type { PastImport } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/sync';
import {
  Button,
  Card,
  IconDisc,
  ListCard,
  ListRow,
  SectionHeading,
  Text,
} from '../../components/ui';
import { usePastImportsQuery } from '../../store/transfer/api';
import { formatTimeAgo } from '../../utils/format';
import { useNow } from '../../utils/useClock';
import { formatAmount, progressOf } from './amounts';
import { StepScreen } from './StepScreen';
import type { ImportFlow } from './useImportFlow';
import { useUndoImport } from './useUndoImport';

const RUNNING_POLL_MS = 2000;

function PastImports({ imports }: { imports: PastImport[] }) {
  const { t } = useTranslation();
  const now = useNow();
  const { undo, undoingId } = useUndoImport();
  const isRunning = imports.some(({ status }) => status === 'running');
  usePastImportsQuery(undefined, { skip: !isRunning, pollingInterval: RUNNING_POLL_MS });
  if (imports.length === 0) return null;

  const detailOf = ({ status, kind, added, total, createdAt }: PastImport) =>
    status === 'done'
      ? t('transfer.past.detail', {
          amount: formatAmount(kind, added),
          when: formatTimeAgo(createdAt, now),
        })
      : t(`transfer.past.${status}`, progressOf(added, total));

  return (
    <>
      <SectionHeading title={t('transfer.past.title')} />
      <ListCard>
        {imports.map(past => {
          const name = past.fileName ?? t('transfer.past.unnamed');
          return (
            <ListRow
              key={past.id}
              icon={past.status === 'interrupted' ? 'warning' : 'file'}
              tone={past.status === 'interrupted' ? 'amber' : 'slate'}
              title={name}
              detail={detailOf(past)}
              control={
                <Button
                  compact
                  variant="neutral"
                  title={t('common.undo')}
                  label={t('transfer.past.undoNamed', { name })}
                  busy={undoingId === past.id || past.status === 'running'}
                  onPress={() => undo(past.id)}
                />
              }
            />
          );
        })}
      </ListCard>
    </>
  );
}

export function StartStep({ flow }: { flow: ImportFlow }) {
  const { t } = useTranslation();
  const past = usePastImportsQuery();
  return (
    <StepScreen
      flow={flow}
      action={{ title: t('transfer.start.choose'), icon: 'file', onPress: flow.chooseFile }}
    >
      <Card wash="mint" gap="sm">
        <IconDisc icon="history" tone="mint" />
        <Text variant="title">{t('transfer.start.heading')}</Text>
        <Text tone="soft">{t('transfer.start.message')}</Text>
      </Card>
      <ListCard>
        <ListRow
          icon="dumbbell"
          tone="slate"
          title={t('transfer.start.workouts')}
          detail={t('transfer.start.workoutApps')}
        />
        <ListRow
          icon="scale"
          tone="slate"
          title={t('transfer.start.measurements')}
          detail={t('transfer.start.measurementApps')}
        />
      </ListCard>
      <QueryView query={past}>{({ imports }) => <PastImports imports={imports} />}</QueryView>
    </StepScreen>
  );
}
