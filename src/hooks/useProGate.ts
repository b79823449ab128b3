import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useStores } from '../contexts/AppContext';
import { useAppNavigation } from './useAppNavigation';

type ProAction = () => unknown;

/**
 * Returns a function that runs `action` for a Pro user. A free user gets the Pro screen, and
 * `action` runs only if they return from it with Pro.
 */
export function useProGate(): (action: ProAction) => void {
  const { entitlement } = useStores();
  const navigation = useAppNavigation();
  const pendingActionRef = useRef<ProAction | null>(null);

  useFocusEffect(
    useCallback(() => {
      const pendingAction = pendingActionRef.current;
      pendingActionRef.current = null;
      if (entitlement.getState().isPro) pendingAction?.();
    }, [entitlement]),
  );

  return (action) => {
    if (entitlement.getState().isPro) {
      action();
    } else {
      pendingActionRef.current = action;
      navigation.navigate('Pro');
    }
  };
}
