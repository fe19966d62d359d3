import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, palette, radius, space } from '../../../theme';
import { explainAndReport } from '../../../utils/errorMessage';
import { Icon } from '../../icons';
import { liveInBrowser, useAnnouncement } from '../announce';
import { type Action, Button } from '../Button';
import { IconButton } from '../IconButton';
import { columnStyle, Row } from '../Layout';
import { NOTICE_LOOKS, type NoticeTone } from '../Notice';
import { Text } from '../Text';
import { useKeyboardShown } from '../useKeyboardShown';
import { createSignal } from '../../../utils/signal';

const BRIEF_MS = 3500;
const LONG_MS = 8000;
/** Clears a tab bar with a pinned footer or a floating button above it. */
const LIFT = 144;

interface Toast {
  message: string;
  tone?: NoticeTone;
  action?: Action;
}

export const currentToast = createSignal<Toast | null>(null);

/** A passing message, which replaces the one before it. */
export const showToast = (toast: Toast): void => currentToast.update(() => ({ ...toast }));

/** For a failure that has no form to show it in: `save().catch(showError)`. */
export const showError = (thrown: unknown): void =>
  showToast({ message: explainAndReport(thrown), tone: 'error' });

const dismiss = () => currentToast.update(() => null);

/** It moves to the top to keep off the buttons of an open sheet, and out from under the keyboard. */
export function ToastArea({ overSheet }: { overSheet: boolean }) {
  const atTop = useKeyboardShown() || overSheet;
  const toast = currentToast.useValue();
  const insets = useSafeAreaInsets();
  const place = atTop ? { top: insets.top + space.sm } : { bottom: insets.bottom + LIFT };
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismiss, toast.action || toast.tone === 'error' ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View
      aria-live={liveInBrowser('polite')}
      pointerEvents="box-none"
      style={[columnStyle, styles.area, place]}
    >
      {toast && (
        <View style={overSheet && styles.besideClose}>
          <ToastCard {...toast} />
        </View>
      )}
    </View>
  );
}

function ToastCard({ message, tone = 'success', action }: Toast) {
  const { t } = useTranslation();
  const look = NOTICE_LOOKS[tone];
  const act = () => {
    dismiss();
    action?.onPress();
  };
  return (
    <Row testID="toast" gap="none" style={styles.toast}>
      <Icon name={look.icon} tone={look.tone} />
      <Text grow style={styles.message}>
        {message}
      </Text>
      {action && <Button compact variant="quiet" title={action.label} onPress={act} />}
      <IconButton icon="close" tone="muted" label={t('common.dismiss')} onPress={dismiss} />
    </Row>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', maxWidth: 480 },
  // A tall sheet has its Close button in the top right corner.
  besideClose: { marginRight: layout.target + space.sm },
  toast: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.raised,
    boxShadow: `0 8px 24px ${palette.scrim}`,
  },
  message: { padding: space.md + 2, paddingRight: space.xs },
});
