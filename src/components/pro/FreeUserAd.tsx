import type { ReactElement } from 'react';

import { useServices } from '../../contexts/AppContext';
import { useIsPro } from '../../hooks/useIsPro';

export function FreeUserAd(): ReactElement | null {
  const { AdSlot } = useServices();
  return useIsPro() ? null : <AdSlot />;
}
