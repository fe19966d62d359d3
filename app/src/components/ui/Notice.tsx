import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space, tint, tones } from '../../theme';
import { Icon, type IconName } from '../icons';
import { liveInBrowser, useAnnouncement } from './announce';
import { type Action, Button } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export const NOTICE_LOOKS = {
  info: { tone: 'slate', icon: 'info' },
  success: { tone: 'mint', icon: 'checkCircle' },
  warning: { tone: 'amber', icon: 'warning' },
  error: { tone: 'danger', icon: 'warning' },
} as const;
export type NoticeTone = keyof typeof NOTICE_LOOKS;

interface NoticeProps {
  /** Nothing is drawn without one, so `message={form.error}` needs no condition. */
  message: string | undefined;
  title?: string;
  tone?: NoticeTone;
  icon?: IconName;
  action?: Action;
}

export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps) {
  const urgent = tone === 'error';
  useAnnouncement(urgent ? message : undefined);
  if (!message) return null;
  const look = NOTICE_LOOKS[tone];
  const color = tones[look.tone];
  return (
    <Row
      wrap
      justify="flex-end"
      gap="none"
      style={[styles.notice, { backgroundColor: tint(color, 0.1), borderColor: tint(color, 0.25) }]}
    >
      <Row
        gap="md"
        role={urgent ? 'alert' : undefined}
        aria-live={urgent ? liveInBrowser('assertive') : undefined}
        style={styles.body}
      >
        <Icon name={icon ?? look.icon} color={color} />
        <Stack gap="none" grow>
          {title ? <Text variant="strong">{title}</Text> : null}
          <Text variant="detail" tone={title ? 'soft' : 'plain'}>
            {message}
          </Text>
        </Stack>
      </Row>
      {action && <Button compact variant="quiet" title={action.label} onPress={action.onPress} />}
    </Row>
  );
}

/** A request that failed or timed out, and the way to send it again. */
export function RetryRow({ message, onRetry }: { message?: string; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="error"
      message={message ?? t('common.problem.notLoaded')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.md, borderRadius: radius.button, borderWidth: 1 },
  // A long action drops under the words instead of squeezing them.
  body: { flexGrow: 1, flexBasis: 190, paddingVertical: space.md },
});
