import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { ResumeWorkoutBar } from '../components/logger/ResumeWorkoutBar';
import { Badge, Icon, type IconName, Text, Touchable, useKeyboardShown } from '../components/ui';
import { useIsCoach } from '../store/hooks';
import { useUnreadCount } from '../store/messages/unread';
import { layout, palette, space } from '../theme';
import type { TabRoutes } from './appRoutes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  TodayTab: 'today',
  TrainTab: 'train',
  NutritionTab: 'nutrition',
  ProgressTab: 'progress',
  MessagesTab: 'messages',
  ClientsTab: 'user',
  InboxTab: 'inbox',
  ModerationTab: 'shield',
};

// VoiceOver has no tab role: it reads the buttons of a tab bar as tabs.
const ROLES =
  Platform.OS === 'ios'
    ? ({ list: { accessibilityRole: 'tabbar' }, tab: 'button' } as const)
    : ({ list: { role: 'tablist' }, tab: 'tab' } as const);

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const isCoach = useIsCoach();
  const unread = useUnreadCount();
  if (useKeyboardShown()) return null;

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {!isCoach && <ResumeWorkoutBar />}
      <View {...ROLES.list} style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const selected = index === state.index;
          const tone = selected ? 'mint' : 'muted';
          const open = () => {
            // The stack inside listens for this, and returns to its first screen.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!selected) navigation.navigate(name);
          };
          return (
            <Touchable
              key={name}
              role={ROLES.tab}
              aria-selected={selected}
              onPress={open}
              style={styles.tab}
            >
              <Icon name={ICONS[name]} size={22} tone={tone} />
              <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(`shell.tabs.${name}`)}
              </Text>
              {(name === 'MessagesTab' || name === 'InboxTab') && (
                <View style={styles.badge}>
                  <Badge count={unread} label={t('shell.unread', { count: unread })} />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const styles = StyleSheet.create({
  bar: { backgroundColor: palette.page, borderTopWidth: 1, borderTopColor: palette.hairline },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: layout.column, alignSelf: 'center' },
  tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  badge: { position: 'absolute', top: space.xs, left: '50%', marginLeft: space.xs },
});
