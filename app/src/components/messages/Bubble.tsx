import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, radius, space, tint } from '../../theme';
import { formatTime } from '../../utils/format';
import { Picture } from '../photos/Picture';
import { Icon, Row, Sheet, Text, Touchable } from '../ui';

const STATE_ICONS = {
  queued: 'clock',
  sent: 'check',
  read: 'doubleCheck',
  failed: 'warning',
} as const;
type DeliveryState = keyof typeof STATE_ICONS;

interface BubbleProps {
  body: string | null;
  image: { objectKey?: string | null; waitingName?: string } | null;
  at: string;
  /** Only the member's own messages have one. */
  state?: DeliveryState;
  children?: ReactNode;
}

export function Bubble({ body, image, at, state, children }: BubbleProps) {
  const { t } = useTranslation();
  const [enlarged, setEnlarged] = useState(false);
  const label = t('messages.photo');
  return (
    <View testID="message" style={[styles.message, state ? styles.own : styles.theirs]}>
      {image && (
        <Touchable onPress={() => setEnlarged(true)}>
          <Picture {...image} thumbnail label={label} style={styles.thumbnail} />
        </Touchable>
      )}
      {(body !== null || !image) && (
        <View style={[styles.bubble, state ? styles.ownBubble : styles.theirBubble]}>
          <Text selectable tone={body === null ? 'muted' : 'plain'}>
            {body ?? t('messages.photoRemoved')}
          </Text>
        </View>
      )}
      <Row gap="xs">
        <Text variant="caption">{formatTime(at)}</Text>
        {state && (
          <>
            <Icon name={STATE_ICONS[state]} size={13} tone={state === 'read' ? 'mint' : 'muted'} />
            <Text variant="caption">{t(`messages.states.${state}`)}</Text>
          </>
        )}
      </Row>
      {children}
      {image && (
        <Sheet visible={enlarged} title={label} onClose={() => setEnlarged(false)}>
          <Picture {...image} fit="contain" label={label} style={styles.enlarged} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { maxWidth: '84%', gap: space.xs },
  own: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  theirs: { alignSelf: 'flex-start', alignItems: 'flex-start' },
  bubble: {
    maxWidth: '100%',
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: radius.hero,
    borderWidth: 1,
  },
  ownBubble: {
    backgroundColor: palette.mintDeep,
    borderColor: tint(palette.mint, 0.2),
    borderBottomRightRadius: space.xs,
  },
  theirBubble: {
    backgroundColor: palette.raised,
    borderColor: palette.hairline,
    borderBottomLeftRadius: space.xs,
  },
  thumbnail: { width: 200, height: 200 },
  enlarged: { width: '100%', aspectRatio: 3 / 4 },
});
