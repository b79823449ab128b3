import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { DeferredContent } from '../layouts/DeferredContent';

/** Content of a tab that mounts in the background, unless the user opens the tab first. */
export function PreloadedContent({ children }: { children: ReactNode }): ReactElement {
  return <DeferredContent isUrgent={useIsFocused()}>{children}</DeferredContent>;
}
