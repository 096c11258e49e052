import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { spacing } from '@/constants/theme';

type HomeCardActionsProps = Record<'primary' | 'secondary', ComponentProps<typeof Button>>;

/** The two buttons under a selected place or friend. */
export function HomeCardActions({ primary, secondary }: HomeCardActionsProps): ReactElement {
  return (
    <>
      <View style={styles.row}>
        <Button variant="tonal" size="medium" style={styles.button} {...secondary} />
        <Button size="medium" style={styles.button} {...primary} />
      </View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  button: { flexGrow: 1, flexShrink: 1 },
});
