import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { HeaderBar } from './HeaderBar';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
  scrollOffset?: SharedValue<number>;
}

/** The large-title header of a tab's screen. */
export function TabHeader({ title, trailing, scrollOffset }: TabHeaderProps): ReactElement {
  return (
    <HeaderBar scrollOffset={scrollOffset}>
      <Text role="heading" variant="pageTitle" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingVertical: 3 },
});
