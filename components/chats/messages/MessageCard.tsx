import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CompactTextScope } from '@/components/ui/CompactTextScope';
import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

export const CARD_WIDTH = 250;
export const CARD_THUMBNAIL_SIZE = { width: CARD_WIDTH, height: 104 };

interface MessageCardProps {
  thumbnail: ReactNode;
  title: string;
  subtitle: string;
  onPress: () => void;
  onLongPress: () => void;
  /** The card's status and button. */
  children: ReactNode;
}

export function MessageCard({
  thumbnail,
  title,
  subtitle,
  onPress,
  onLongPress,
  children,
}: MessageCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <PressTarget label={`${title}, ${subtitle}`} feedback="row" onPress={onPress} onLongPress={onLongPress}>
        {thumbnail}
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="secondary" color="onSurfaceVariant">
            {subtitle}
          </Text>
        </View>
      </PressTarget>
      <View style={styles.footer}>
        <CompactTextScope>{children}</CompactTextScope>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH },
  texts: { paddingHorizontal: spacing.md, paddingTop: 10, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
