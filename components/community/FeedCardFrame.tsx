import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export function FeedCardFrame({ children }: { children: ReactNode }): ReactElement {
  const borderRadius = useTheme().isMaterial ? radius.banner : radius.feedCard;
  return <Card style={[styles.frame, { borderRadius }]}>{children}</Card>;
}

const styles = StyleSheet.create({
  frame: { gap: spacing.md, marginBottom: spacing.md, padding: spacing.lg },
});
