import { createNavigationContainerRef, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AppRoutes, TabRoutes } from './appRoutes';

export const navigationRef = createNavigationContainerRef<AppRoutes>();

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<AppRoutes>>();

/** Closes whatever covers the tabs and shows one of them, at its first screen. */
export function openTab(tab: keyof TabRoutes, params?: { pane: string }): void {
  const target = { screen: tab, params: { screen: 'Home', params, pop: true } };
  navigationRef.navigate('Tabs', target as AppRoutes['Tabs'], { pop: true });
}

let tabsAreShown = false;
let waiting: (() => void) | null = null;

/** Runs a navigation now or, when a notification started the app, once the tabs are there. */
export function whenNavigationReady(go: () => void): void {
  if (tabsAreShown) go();
  else waiting = go;
}

export function setTabsShown(shown: boolean): void {
  tabsAreShown = shown;
  if (shown) waiting?.();
  waiting = null;
}
