import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, radius, space } from '../../../theme';
import { liveInBrowser, useAnnouncement } from '../announce';
import { Button } from '../Button';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';
import { createSignal } from '../../../utils/signal';
import { useDismissKey } from './useDismissKey';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface OpenQuestion extends Question {
  answer: (confirmed: boolean) => void;
}

export const questions = createSignal<readonly OpenQuestion[]>([]);

/** Asks above every screen and sheet. Questions asked together are shown in turn. */
export const confirm = (question: Question): Promise<boolean> =>
  new Promise(resolve => {
    const open: OpenQuestion = {
      ...question,
      answer(confirmed) {
        questions.update(all => all.filter(other => other !== open));
        resolve(confirmed);
      },
    };
    questions.update(all => [...all, open]);
  });

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  answer,
}: OpenQuestion) {
  const { t } = useTranslation();
  const decline = () => answer(false);
  useDismissKey(true, decline);
  useAnnouncement(title);
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        aria-live={liveInBrowser('assertive')}
        onAccessibilityEscape={decline}
        style={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <Stack gap="sm">
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            {message ? <Text tone="soft">{message}</Text> : null}
          </Stack>
          <Row wrap>
            <Button
              variant="neutral"
              title={cancelLabel ?? t('common.cancel')}
              onPress={decline}
              style={styles.button}
            />
            <Button
              variant={destructive ? 'destructive' : 'primary'}
              title={confirmLabel}
              onPress={() => answer(true)}
              style={styles.button}
            />
          </Row>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: palette.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.raised,
  },
  content: { gap: space.xl, padding: space.xl },
  button: { flexGrow: 1, minWidth: 120, maxWidth: '100%' },
});
