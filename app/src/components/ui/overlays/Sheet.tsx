import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useContext, useEffect, useReducer, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, palette, radius, space } from '../../../theme';
import { useAnnouncement } from '../announce';
import { ErrorBoundary } from '../ErrorBoundary';
import { IconButton } from '../IconButton';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';
import { Layer, LayerContext, SLIDE_MS } from './Layer';
import { confirmDiscard, SheetContext } from './sheetContext';
import { useDismissKey } from './useDismissKey';
import { useSheetFocus } from './useSheetFocus';

const MAX_WIDTH = 560;
const SLIDE = { duration: SLIDE_MS };
const FULL_HEIGHT = ['100%'];
/** Without a threshold, Android drags the sheet instead of a row that scrolls sideways in it. */
const DRAG_STARTS_AT: [number, number] = [-12, 12];

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  eyebrow?: string;
  /** Asks before closing. A `useForm` inside the sheet does this by itself. */
  dirty?: boolean;
  /** Refuses to close, as while something is being sent. */
  locked?: boolean;
  /** Full height whatever the content, so that search results do not resize it. */
  tall?: boolean;
  /** Leaves every drag on the content to the content, as the wheels of a time picker need. */
  contentDrags?: boolean;
  /** Mounted only while the sheet is open. */
  children: ReactNode;
}

export function Sheet({ visible, ...frame }: SheetProps) {
  if (!visible) return null;
  return (
    <Layer>
      <SheetFrame {...frame} />
    </Layer>
  );
}

function SheetFrame({
  onClose,
  title,
  eyebrow,
  dirty,
  locked,
  tall,
  contentDrags,
  children,
}: Omit<SheetProps, 'visible'>) {
  const { t } = useTranslation();
  const { onTop, leaving } = useContext(LayerContext);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheet = useRef<BottomSheet>(null);
  const [dirtyForms, countDirtyForm] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  const guarded = dirty || dirtyForms > 0;

  const position = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(position.value, [-1, 0], [0, 1], 'clamp'),
  }));

  const requestClose = async () => {
    if (!locked && (!guarded || (await confirmDiscard()))) onClose();
  };
  useDismissKey(onTop, requestClose);
  useAnnouncement(title);
  const content = useSheetFocus();

  useEffect(() => {
    if (leaving) sheet.current?.forceClose();
  }, [leaving]);

  return (
    <>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, fade]}>
        <Pressable testID="sheet-scrim" tabIndex={-1} onPress={requestClose} style={styles.fill} />
      </Animated.View>
      <BottomSheet
        ref={sheet}
        animatedIndex={position}
        animationConfigs={SLIDE}
        enableDynamicSizing={!tall}
        snapPoints={tall ? FULL_HEIGHT : undefined}
        topInset={insets.top + space.xxl}
        enablePanDownToClose={!guarded && !locked}
        enableContentPanningGesture={!contentDrags}
        activeOffsetY={DRAG_STARTS_AT}
        onClose={leaving ? undefined : onClose}
        keyboardBlurBehavior="restore"
        // By default the library presents the whole sheet as one slider, hiding what is in it.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={Handle}
        style={[styles.sheet, { marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }]}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Stack
            ref={content}
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={requestClose}
            style={[styles.content, { paddingBottom: insets.bottom + space.xl }]}
          >
            <Row>
              <Stack gap="none" grow>
                {eyebrow ? (
                  <Text variant="eyebrow" tone="mint">
                    {eyebrow}
                  </Text>
                ) : null}
                <Text role="heading" aria-level={2} variant="title">
                  {title}
                </Text>
              </Stack>
              <IconButton
                icon="close"
                variant="raised"
                label={t('common.close')}
                disabled={locked}
                onPress={requestClose}
              />
            </Row>
            <SheetContext value={countDirtyForm}>
              <ErrorBoundary>{children}</ErrorBoundary>
            </SheetContext>
          </Stack>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}

function Handle() {
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: palette.scrim },
  sheet: {
    backgroundColor: palette.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: { alignItems: 'center', paddingVertical: space.sm },
  grip: { width: 40, height: 4, borderRadius: radius.pill, backgroundColor: palette.outline },
  content: { paddingHorizontal: layout.gutter },
});
