import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { countUnsent, signOut } from '../../store/session/lifecycle';
import { confirm, showError } from '../ui';

/** Gives the function that signs out, after a question that warns of anything unsent. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  async function askToSignOut() {
    const count = await dispatch(countUnsent());
    const confirmed = await confirm({
      title: t('settings.signOut.question'),
      message: count > 0 ? t('settings.signOut.unsent', { count }) : t('settings.signOut.allSent'),
      confirmLabel: t('settings.signOut.title'),
      destructive: count > 0,
    });
    if (confirmed) await dispatch(signOut('asked'));
  }
  return () => void askToSignOut().catch(showError);
}
