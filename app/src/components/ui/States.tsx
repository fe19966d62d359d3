import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette, space } from '../../theme';
import type { IconName } from '../icons';
import { type Action, Button } from './Button';
import { Stack } from './Layout';
import { IconDisc } from './Marks';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: Action;
  /** For one section of a screen, not the whole of it. */
  compact?: boolean;
}

export function EmptyState({ icon, title, message, action, compact }: EmptyStateProps) {
  return (
    <Stack
      align="center"
      gap={compact ? 'md' : 'lg'}
      style={compact ? styles.compact : styles.roomy}
    >
      <IconDisc icon={icon} size={compact ? 48 : 72} />
      <Stack gap="xs" style={styles.texts}>
        <Text variant={compact ? 'heading' : 'title'} align="center">
          {title}
        </Text>
        {message ? (
          <Text variant={compact ? 'detail' : 'body'} tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && (
        <Button
          compact
          variant={compact ? 'secondary' : 'primary'}
          title={action.label}
          onPress={action.onPress}
        />
      )}
    </Stack>
  );
}

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation();
  return (
    <Stack accessible role="status" align="center" style={styles.roomy}>
      <ActivityIndicator aria-hidden color={palette.mint} />
      <Text variant="detail">{message ?? t('common.loading')}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  roomy: { paddingVertical: space.section + space.lg, paddingHorizontal: space.lg },
  compact: { padding: space.md },
  texts: { maxWidth: 320 },
});
