import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Divider } from '@/components/ui/Divider';
import { spacing } from '@/constants/theme';

type HomeCardActionsProps = Record<'primary' | 'secondary', ComponentProps<typeof Button>>;

/** The two buttons under a selected place or friend. */
export function HomeCardActions({ primary, secondary }: HomeCardActionsProps): ReactElement {
  return (
    <>
      <ButtonRow style={styles.row}>
        <Button variant="tonal" size="medium" {...secondary} />
        <Button size="medium" {...primary} />
      </ButtonRow>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
