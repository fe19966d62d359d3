import { useTranslation } from 'react-i18next';
import { EmptyState, Page } from '../../components/ui';
import { takeOverFromOtherWindow } from '../../services/otherWindows';
import { useAppDispatch } from '../../store/hooks';
import { resumeSession } from '../../store/session/lifecycle';

/** The app cannot use its storage: it could not be read, or another browser tab has it. */
export function HaltedScreen({ reason }: { reason: 'unreadable' | 'replaced' }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Page>
      <EmptyState
        icon={reason === 'replaced' ? 'copy' : 'warning'}
        title={t(`shell.${reason}.title`)}
        message={t(`shell.${reason}.message`)}
        action={{
          label: t(`shell.${reason}.action`),
          onPress:
            reason === 'replaced' ? takeOverFromOtherWindow : () => dispatch(resumeSession()),
        }}
      />
    </Page>
  );
}
