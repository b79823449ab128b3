import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColorStyles } from '../../hooks/useColorStyles';
import { FlatCard } from '../layouts/FlatCard';

/** A card with a divider between its children. */
export function RowList({ children }: { children: ReactNode }): ReactElement {
  const { fills } = useColorStyles();
  return (
    <FlatCard>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <View style={[styles.divider, fills.divider]} />}
          {row}
        </>
      ))}
    </FlatCard>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
