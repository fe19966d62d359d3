import { Activity, type ComponentType, memo, useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../store/hooks';

const CaughtUp = memo(function Content({ Body }: { Body: ComponentType }) {
  const dispatch = useAppDispatch();
  // A pane hears nothing from the store until it is shown, and React does not always look then.
  useEffect(() => void dispatch({ type: 'pane/shown' }), [dispatch]);
  return <Body />;
});

/** Builds a pane in idle time, so that showing it is quick. None of its effects run until then. */
export function PaneSlot({ Body, isShown }: { Body: ComponentType; isShown: boolean }) {
  // One that is left is taken down only once the next has been drawn.
  const isLive = useDeferredValue(isShown) || isShown;
  // Each visit gets a new one, since a hidden list loses its place without knowing.
  const [visits, setVisits] = useState({ ended: 0, isLive });
  if (isLive !== visits.isLive) setVisits({ ended: visits.ended + (isLive ? 0 : 1), isLive });
  return (
    <View style={isShown ? styles.shown : styles.hidden}>
      <Activity key={visits.ended} mode={isLive ? 'visible' : 'hidden'}>
        <CaughtUp Body={Body} />
      </Activity>
    </View>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
