import { AppState } from 'react-native';

/** Calls back each time the member returns to the app. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export const isInBackground = (): boolean => AppState.currentState === 'background';
