import { Children, type ReactElement, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { FlatCard } from '../layouts/FlatCard';

/** A card with a divider between its children. */
export function RowList({ children }: { children: ReactNode }): ReactElement {
  return (
    <FlatCard>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider bold />}
          {row}
        </>
      ))}
    </FlatCard>
  );
}
