import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

interface ListCellProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** Wraps one row of a virtualized list, so that consecutive rows look like a single card. */
export function ListCell({ index, itemCount, children }: ListCellProps): ReactElement {
  return (
    <Card style={[index > 0 && styles.squareTop, index < itemCount - 1 && styles.squareBottom]}>
      {index > 0 && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
