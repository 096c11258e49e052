import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { MIN_TOUCH_TARGET } from '@/constants/theme';

import { BackButton } from './BackButton';
import { HeaderBar } from './HeaderBar';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  trailing?: ReactNode;
  scrollOffset?: SharedValue<number>;
}

/** The header of a pushed screen. */
export function ScreenHeader({ title, subtitle, trailing, scrollOffset }: ScreenHeaderProps): ReactElement {
  return (
    <HeaderBar scrollOffset={scrollOffset}>
      <BackButton />
      <View style={styles.titles}>
        {Boolean(title) && (
          <Text role="heading" variant="headerTitle" isCentered numberOfLines={1}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="footnote" color="onSurfaceVariant" isCentered isTabular numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_TARGET, alignItems: 'flex-end' },
});
