import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useEffect } from 'react';
import { AboveTabBar } from '../components/ui';
import { ClientsScreen } from '../screens/coach/ClientsScreen';
import { ModerationScreen } from '../screens/community/ModerationScreen';
import { InboxScreen } from '../screens/messages/InboxScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { NutritionScreen } from '../screens/nutrition/NutritionScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TrainScreen } from '../screens/train/TrainScreen';
import { useIsCoach } from '../store/hooks';
import { ALL_SCREENS } from './allScreens';
import type { TabRoutes } from './appRoutes';
import { setTabsShown } from './navigate';
import { restOutOfView } from './RestsOutOfView';
import { STACK_OPTIONS } from './screenTable';
import { renderTabBar } from './TabBar';
import { useTabsBuiltAhead } from './useTabsBuiltAhead';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator();

/** A patient's tab keeps its own trail of screens, under a tab bar that stays in view. */
function stackFrom(home: ComponentType) {
  return function TabStack() {
    return (
      <Stack.Navigator screenLayout={restOutOfView} screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Home" component={home} />
        {ALL_SCREENS.filter(screen => !screen.coversTabs).map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    );
  };
}

type TabTable = [name: keyof TabRoutes, component: ComponentType][];

const PATIENT_TABS: TabTable = [
  ['TodayTab', stackFrom(TodayScreen)],
  ['TrainTab', stackFrom(TrainScreen)],
  ['NutritionTab', stackFrom(NutritionScreen)],
  ['ProgressTab', stackFrom(ProgressScreen)],
  ['MessagesTab', stackFrom(MessagesScreen)],
];

// A coach has one trail, over the tabs, so screens of two clients can never be open together.
const COACH_TABS: TabTable = [
  ['ClientsTab', ClientsScreen],
  ['InboxTab', InboxScreen],
  ['ModerationTab', ModerationScreen],
];

const aboveTabBar = (screen: { children: ReactNode }) => (
  <AboveTabBar>{restOutOfView(screen)}</AboveTabBar>
);

export function Tabs() {
  const tabs = useIsCoach() ? COACH_TABS : PATIENT_TABS;
  const built = useTabsBuiltAhead(tabs.length);
  useEffect(() => {
    // The container is ready only once this render has been committed all the way up.
    const timer = setTimeout(() => setTabsShown(true));
    return () => {
      clearTimeout(timer);
      setTabsShown(false);
    };
  }, []);
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={aboveTabBar}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(([name, component], at) => (
        <Tab.Screen key={name} name={name} component={component} options={{ lazy: at >= built }} />
      ))}
    </Tab.Navigator>
  );
}
