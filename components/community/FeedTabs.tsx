import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FilterChip } from '@/components/ui/FilterChip';
import { spacing } from '@/constants/theme';
import { FEED_TABS, type FeedTab } from '@/domain/community/feedTab';

interface FeedTabsProps {
  selectedTab: FeedTab;
  onSelect: (tab: FeedTab) => void;
}

/** A scrolling row of tabs that centres the selected one. */
export function FeedTabs({ selectedTab, onSelect }: FeedTabsProps): ReactElement {
  const { t } = useTranslation('community');
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [centersByTab, setCentersByTab] = useState<Partial<Record<FeedTab, number>>>({});
  const selectedCenter = centersByTab[selectedTab] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedCenter - width / 2) });
  }, [selectedCenter, width]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.tabs}
    >
      {FEED_TABS.map((tab) => (
        <View
          key={tab}
          onLayout={({ nativeEvent: { layout } }) =>
            setCentersByTab((centers) => ({ ...centers, [tab]: layout.x + layout.width / 2 }))
          }
        >
          <FilterChip
            role="tab"
            label={t(`tabs.${tab}`)}
            isSelected={tab === selectedTab}
            onPress={() => onSelect(tab)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  tabs: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
