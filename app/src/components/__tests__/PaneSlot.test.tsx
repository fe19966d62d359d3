import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { Text } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { reachChanged, selectReach } from '../../store/sync/connectionSlice';
import { renderInApp } from '../../test-utils/renderInApp';
import { PaneSlot } from '../PaneSlot';

async function renderHiddenPane() {
  const pane = { effect: jest.fn() };
  function Body() {
    const [note, setNote] = useState('fresh');
    pane.setNote = setNote;
    useEffect(() => pane.effect(), []);
    return <Text>{`${note} ${useAppSelector(selectReach)}`}</Text>;
  }
  function Tab() {
    const [isShown, setShown] = useState(false);
    return (
      <>
        <Text onPress={() => setShown(!isShown)}>Toggle</Text>
        <PaneSlot Body={Body} isShown={isShown} />
      </>
    );
  }
  const { store } = await renderInApp(<Tab />);
  return { pane, store, toggle: () => fireEvent.press(screen.getByText('Toggle')) };
}

test('a pane is built without its effects, and catches up with the store when shown', async () => {
  const { pane, store, toggle } = await renderHiddenPane();
  await act(async () => pane.setNote('redrawn'));
  await act(async () => store.dispatch(reachChanged('slow')));
  expect(screen.queryByText(/redrawn/)).toBeNull();
  expect(pane.effect).not.toHaveBeenCalled();

  toggle();
  expect(screen.getByText('redrawn slow')).toBeVisible();
  expect(pane.effect).toHaveBeenCalledTimes(1);
});

test('each visit to a pane starts afresh', async () => {
  const { pane, toggle } = await renderHiddenPane();
  toggle();
  await act(async () => pane.setNote('used'));
  toggle();
  toggle();
  expect(screen.getByText(/^fresh/)).toBeVisible();
});
