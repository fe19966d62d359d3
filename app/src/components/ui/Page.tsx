import { type ReactNode, useMemo } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, space } from '../../theme';
import { CornerGlow } from './Gradients';
import { columnStyle } from './Layout';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface PageProps extends Partial<ScreenHeaderProps> {
  /** Replaces the usual header. */
  header?: ReactNode;
  /** Edge to edge under the header, such as the Offline bar. */
  banner?: ReactNode;
  /** Stays under the header while the body scrolls: a Segmented or a SearchField. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Floats over the bottom right corner of the body. */
  floating?: ReactNode;
  /** False for a body that scrolls itself, such as a FlatList given `listProps`. */
  scroll?: boolean;
  glow?: boolean;
  refreshing?: boolean;
  onRefresh?: () => void;
  testID?: string;
  children?: ReactNode;
}

export function Page({
  title,
  eyebrow,
  onBack,
  actions,
  header,
  banner,
  toolbar,
  footer,
  floating,
  scroll = true,
  glow = !onBack && !header,
  refreshing = false,
  onRefresh,
  testID,
  children,
}: PageProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const edges = { paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <View testID={testID} style={[styles.page, edges]}>
      {glow && <CornerGlow />}
      {/* Android draws edge to edge and no longer resizes the window, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: top }]}>
        {header ??
          (title !== undefined && (
            <ScreenHeader title={title} eyebrow={eyebrow} onBack={onBack} actions={actions} />
          ))}
        {banner}
        {toolbar ? <Toolbar>{toolbar}</Toolbar> : null}
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView {...listProps({ refreshing, onRefresh, floating: Boolean(floating) })}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {floating ? <FloatingCorner>{floating}</FloatingCorner> : null}
        </View>
        {footer ? (
          <View style={styles.footerEdge}>
            <View style={[columnStyle, styles.footer]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

export function Toolbar({ children }: { children: ReactNode }) {
  return <View style={[columnStyle, styles.toolbar]}>{children}</View>;
}

/** Holds a button over the bottom right corner of the body that it follows. */
export function FloatingCorner({ children }: { children: ReactNode }) {
  return (
    <View pointerEvents="box-none" style={[columnStyle, styles.floating]}>
      {children}
    </View>
  );
}

interface ListOptions {
  refreshing?: boolean;
  onRefresh?: () => void;
  /** Leaves room at the end for a floating button. */
  floating?: boolean;
}

/** Gives a FlatList or SectionList the gutters, spacing and pull-to-refresh of a Page's body. */
export const listProps = ({ refreshing = false, onRefresh, floating }: ListOptions = {}) => ({
  contentContainerStyle: [columnStyle, styles.body, floating && styles.underFloating],
  keyboardShouldPersistTaps: 'handled' as const,
  refreshControl: onRefresh && (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={palette.mint}
      colors={[palette.mint]}
      progressBackgroundColor={palette.raised}
    />
  ),
});

/** The tab bar already clears the home bar, so the screens above it must not clear it again. */
export function AboveTabBar({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const remaining = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext.Provider value={remaining}>{children}</SafeAreaInsetsContext.Provider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  toolbar: { gap: space.sm, paddingTop: space.xs, paddingBottom: space.sm },
  body: { flexGrow: 1, gap: space.md, paddingTop: space.xs, paddingBottom: space.xxl },
  underFloating: { paddingBottom: 96 },
  floating: { position: 'absolute', bottom: space.lg, alignItems: 'flex-end' },
  footerEdge: { borderTopWidth: 1, borderTopColor: palette.hairline },
  footer: { gap: space.sm, paddingVertical: space.md },
});
