import type { ImportResult } from '@coachfit/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconDisc, ProgressBar, Text, useAnnouncement } from '../../components/ui';
import { useAppNavigation } from '../../navigation/navigate';
import { usePastImportsQuery } from '../../store/transfer/api';
import { formatAmount, progressOf } from './amounts';
import { SkippedRows } from './SkippedRows';
import { StepScreen } from './StepScreen';
import type { ImportFlow } from './useImportFlow';
import { useUndoImport } from './useUndoImport';

const PROGRESS_POLL_MS = 500;

/** How many the server has saved: none until it lists the import as running, and then all. */
function useSavedCount(total: number): number {
  const { data } = usePastImportsQuery(undefined, { pollingInterval: PROGRESS_POLL_MS });
  const running = data?.imports.find(({ status }) => status === 'running');
  const hasBegun = useRef(false);
  hasBegun.current ||= running !== undefined;
  return running?.added ?? (hasBegun.current ? total : 0);
}

export function SavingStep({ flow, total }: { flow: ImportFlow; total: number }) {
  const { t } = useTranslation();
  const saved = useSavedCount(total);
  const progress =
    saved < total
      ? t('transfer.saving.progress', progressOf(saved, total))
      : t('transfer.saving.syncing');
  return (
    <StepScreen flow={flow}>
      <Card gap="md">
        <Text variant="title">{t('transfer.saving.title')}</Text>
        <ProgressBar
          percent={(saved / total) * 100}
          label={t('transfer.saving.label')}
          valueText={progress}
        />
        <Text tone="soft">{progress}</Text>
      </Card>
      <Text variant="detail" align="center">
        {t('transfer.saving.hint')}
      </Text>
    </StepScreen>
  );
}

export function DoneStep({ flow, result }: { flow: ImportFlow; result: ImportResult }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { undo, undoingId } = useUndoImport(flow.restart);
  const { id, kind, added, skipped } = result;
  const title = t('transfer.done.title', { amount: formatAmount(kind, added) });
  useAnnouncement(title);
  return (
    <StepScreen
      flow={flow}
      action={{ title: t('common.done'), onPress: () => navigation.goBack() }}
    >
      <Card wash="mint" gap="sm">
        <IconDisc icon="check" tone="mint" />
        <Text variant="title">{title}</Text>
        <Text tone="soft">{t(`transfer.done.${kind}`)}</Text>
      </Card>
      <SkippedRows rows={skipped} />
      <Button variant="neutral" title={t('transfer.preview.otherFile')} onPress={flow.chooseFile} />
      {id && (
        <Button
          variant="quiet"
          icon="undo"
          title={t('transfer.past.undo')}
          busy={undoingId === id}
          onPress={() => undo(id)}
        />
      )}
    </StepScreen>
  );
}
