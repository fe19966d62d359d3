import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { IconButton } from './IconButton';
import { columnStyle, Row, Stack } from './Layout';
import { Text } from './Text';

/** A header never scrolls away, and shares its line with buttons. */
const MAX_SCALE = { large: 1.1, compact: 1.25 };

export interface ScreenHeaderProps {
  title: string;
  eyebrow?: string;
  /** With it the header is compact and has a back button; without, it is a tab's large title. */
  onBack?: () => void;
  /** IconButtons or a compact Button, at the right. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, eyebrow, onBack, actions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const size = onBack ? 'compact' : 'large';
  return (
    <Row style={[columnStyle, styles[size]]}>
      {onBack && (
        <IconButton
          icon="chevronLeft"
          variant="raised"
          tone="plain"
          label={t('common.back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <Stack gap="none" grow>
        {eyebrow ? (
          <Text
            variant="eyebrow"
            tone="mint"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_SCALE.compact}
          >
            {eyebrow}
          </Text>
        ) : null}
        <Text
          role="heading"
          variant={onBack ? 'title' : 'headline'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_SCALE[size]}
        >
          {title}
        </Text>
      </Stack>
      <Row gap="none">{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  large: { paddingTop: space.lg, paddingBottom: space.md },
  compact: { paddingVertical: space.sm },
  back: { marginLeft: -3 },
});
