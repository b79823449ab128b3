import { useAppNavigation } from './useAppNavigation';
import { useIsPro } from './useIsPro';

/** Returns a function that runs `action` for a Pro user, and only opens the Pro screen otherwise. */
export function useProGate(): (action: () => unknown) => void {
  const isPro = useIsPro();
  const navigation = useAppNavigation();
  return (action) => {
    if (isPro) {
      action();
    } else {
      navigation.navigate('Pro');
    }
  };
}
