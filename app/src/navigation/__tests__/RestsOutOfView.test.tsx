import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { reachChanged, selectReach } from '../../store/sync/connectionSlice';
import { renderInApp } from '../../test-utils/renderInApp';
import { navigationRef } from '../navigate';
import { restOutOfView } from '../RestsOutOfView';

const Stack = createNativeStackNavigator();

it('keeps news from a covered screen until it is back in view', async () => {
  const reads = { Below: jest.fn(selectReach), Above: jest.fn(selectReach) };
  function Reach({ route: { name } }) {
    return <Text>{`${name} ${useAppSelector(reads[name])}`}</Text>;
  }
  const { store } = await renderInApp(
    <Stack.Navigator screenLayout={restOutOfView}>
      <Stack.Screen name="Below" component={Reach} />
      <Stack.Screen name="Above" component={Reach} />
    </Stack.Navigator>,
  );
  await act(async () => navigationRef.navigate('Above'));
  reads.Below.mockClear();

  await act(async () => store.dispatch(reachChanged('slow')));
  expect(screen.getByText('Above slow')).toBeTruthy();
  expect(reads.Below).not.toHaveBeenCalled();

  await act(async () => navigationRef.goBack());
  expect(screen.getByText('Below slow')).toBeTruthy();
  await act(async () => store.dispatch(reachChanged('offline')));
  expect(screen.getByText('Below offline')).toBeTruthy();
});
