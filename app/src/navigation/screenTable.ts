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
