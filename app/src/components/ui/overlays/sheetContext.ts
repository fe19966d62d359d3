import { createContext, useContext, useEffect } from 'react';
import { i18n } from '../../../locales';
import { confirm } from './confirm';

/** Inside a sheet, counts a form with unsaved text in or out. Null anywhere else. */
export const SheetContext = createContext<((change: 1 | -1) => void) | null>(null);

/** While `dirty`, the sheet around this component asks before it closes. */
export function useSheetGuard(dirty: boolean): void {
  const count = useContext(SheetContext);
  useEffect(() => {
    if (!dirty || !count) return;
    count(1);
    return () => count(-1);
  }, [dirty, count]);
}

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: i18n.t('common.form.discardTitle'),
    message: i18n.t('common.form.discardMessage'),
    confirmLabel: i18n.t('common.form.discard'),
    cancelLabel: i18n.t('common.form.keepEditing'),
    destructive: true,
  });
