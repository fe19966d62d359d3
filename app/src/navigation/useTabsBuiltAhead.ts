import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectHistoryReady } from '../store/records/selectors';

const PAUSE_MS = 50;

/**
 * How many tabs to build before they are opened. It rises one at a time once history has loaded,
 * in renders that give way to any tap, and waits while something covers the tabs.
 */
export function useTabsBuiltAhead(tabCount: number): number {
  const [built, setBuilt] = useState(1);
  const isReady = useAppSelector(selectHistoryReady);
  const mayBuild = useIsFocused() && isReady && built < tabCount;
  useEffect(() => {
    if (!mayBuild) return;
    const timer = setTimeout(() => startTransition(() => setBuilt(built + 1)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [built, mayBuild]);
  return built;
}
