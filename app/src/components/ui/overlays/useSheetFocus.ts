import type { Ref } from 'react';
import type { View } from 'react-native';

/** A phone moves focus in and out of a sheet by itself; see the browser's twin. */
export const useSheetFocus = (): Ref<View> | undefined => undefined;
