import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { startCrashReports } from './services/crashReports';
import { onReplacedByAnotherWindow } from './services/otherWindows';
import { appStore } from './store/appStore';
import { resumeSession, yieldToOtherWindow } from './store/session/lifecycle';

startCrashReports();

export function App() {
  useEffect(() => {
    onReplacedByAnotherWindow(() => void appStore.dispatch(yieldToOtherWindow()));
    void appStore.dispatch(resumeSession());
  }, []);

  return (
    <AppProviders store={appStore}>
      <StatusBar barStyle="light-content" />
      <RootNavigator />
    </AppProviders>
  );
}
