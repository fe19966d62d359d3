import { useTranslation } from 'react-i18next';
import { confirm, showError, showToast } from '../../components/ui';
import { useUser } from '../../store/hooks';
import { useUndoImportMutation } from '../../store/transfer/api';

/** Asks, then undoes an import. `undoingId` is the one under way. */
export function useUndoImport(onUndone?: () => void) {
  const { t } = useTranslation();
  const patientId = useUser().id;
  const [send, { isLoading, originalArgs }] = useUndoImportMutation();

  async function undo(id: string) {
    const confirmed = await confirm({
      title: t('transfer.past.undoTitle'),
      message: t('transfer.past.undoMessage'),
      confirmLabel: t('transfer.past.undo'),
      destructive: true,
    });
    if (!confirmed) return;
    await send({ id, patientId }).unwrap();
    showToast({ message: t('transfer.past.undone') });
    onUndone?.();
  }

  return {
    undo: (id: string) => undo(id).catch(showError),
    undoingId: isLoading ? originalArgs?.id : undefined,
  };
}
