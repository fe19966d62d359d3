import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { ClientDeparture } from '../components/coach/ClientDeparture';
import { LinkFinisher } from '../components/devices/LinkFinisher';
import { GoalCelebration } from '../components/goals/GoalCelebration';
import { PageNotifications } from '../components/schedule/PageNotifications';
import { HaltedScreen } from '../screens/signIn/HaltedScreen';
import { OnboardingScreen } from '../screens/signIn/OnboardingScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import type { appStore } from '../store/appStore';
import { useAppSelector } from '../store/hooks';
import { selectUser } from '../store/session/selectors';
import { ALL_SCREENS } from './allScreens';
import { restOutOfView } from './RestsOutOfView';
import { STACK_OPTIONS } from './screenTable';
import { Tabs } from './Tabs';

const Root = createNativeStackNavigator();

/** Runs the watchers for as long as this member is signed in. */
function useWatchers(userId: string | undefined) {
  const store = useStore() as typeof appStore;
  useEffect(() => {
    if (!userId) return;
    const stops = store.runtime.watchers.map(watcher => watcher.start?.(store));
    return () => stops.forEach(stop => stop?.());
  }, [store, userId]);
}

export function RootNavigator() {
  const status = useAppSelector(state => state.session.status);
  const user = useAppSelector(selectUser);
  useWatchers(status === 'ready' ? user?.id : undefined);

  if (status === 'starting') return null;
  if (status !== 'ready') return <HaltedScreen reason={status} />;
  if (!user) return <SignInScreen />;
  if (user.role === 'patient' && !user.onboarded) return <OnboardingScreen />;
  return (
    <>
      <PageNotifications />
      <Root.Navigator screenLayout={restOutOfView} screenOptions={STACK_OPTIONS}>
        <Root.Screen name="Tabs" component={Tabs} />
        {ALL_SCREENS.map(({ name, component }) => (
          <Root.Screen key={name} name={name} component={component} />
        ))}
      </Root.Navigator>
      {user.role === 'coach' && <ClientDeparture />}
      {user.role === 'patient' && <GoalCelebration />}
      {user.role === 'patient' && <LinkFinisher patientId={user.id} />}
    </>
  );
}
