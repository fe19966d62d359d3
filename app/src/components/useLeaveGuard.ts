import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAppNavigation } from '../navigation/navigate';
import { confirmDiscard } from './ui';

/** While `dirty`, the screen asks before it is left. Returns a way back that does not ask. */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useAppNavigation();
  const isFinished = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    if (isFinished.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    isFinished.current = true;
    navigation.goBack();
  };
}
