import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AppRoutes } from './appRoutes';

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;

/** An area's screens by route name. */
export type ScreenTable<Routes> = {
  [Name in keyof Routes & keyof AppRoutes]: {
    component: ComponentType<ScreenProps<Name>>;
    /** Opens over the tab bar instead of inside the current tab. */
    coversTabs?: boolean;
  };
};

export const STACK_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, which would take the drag that reads a chart.
  fullScreenGestureEnabled: false,
};
