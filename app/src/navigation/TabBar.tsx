import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { ResumeWorkoutBar } from '../components/logger/ResumeWorkoutBar';
import {
  Badge,
  Icon,
  type IconName,
  Text,
  Touchable,
  useKeyboardShown,
  usePromptPress,
} from '../components/ui';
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

function UnreadBadge() {
  const { t } = useTranslation();
  const count = useUnreadCount();
  return (
    <View style={styles.badge}>
      <Badge count={count} label={t('shell.unread', { count })} />
    </View>
  );
}

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabRoutes;
  routeKey: string;
  selected: boolean;
}

const Tab = memo(function TabButton({ name, routeKey, selected, navigation }: TabProps) {
  const { t } = useTranslation();
  const tone = selected ? 'mint' : 'muted';
  const press = usePromptPress(() => {
    // The stack inside listens for this, and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!selected) navigation.navigate(name);
  });
  return (
    <Touchable role={ROLES.tab} aria-selected={selected} {...press} style={styles.tab}>
      <Icon name={ICONS[name]} size={22} tone={tone} />
      <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {t(`shell.tabs.${name}`)}
      </Text>
      {(name === 'MessagesTab' || name === 'InboxTab') && <UnreadBadge />}
    </Touchable>
  );
});

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const isCoach = useIsCoach();
  if (useKeyboardShown()) return null;

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {!isCoach && <ResumeWorkoutBar />}
      <View {...ROLES.list} style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={name}
            name={name as keyof TabRoutes}
            routeKey={key}
            selected={index === state.index}
            navigation={navigation}
          />
        ))}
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
