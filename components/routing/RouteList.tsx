import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { radius, spacing } from '@/constants/theme';
import type { PlannedRoutes } from '@/domain/routing/contracts';

import { RouteOption } from './RouteOption';

interface RouteListProps {
  choices: PlannedRoutes;
  /** The latest refresh of `choices` failed. */
  isOutdated: boolean;
  selectedRouteId: string | null;
  onSelect: (routeId: string) => void;
}

export function RouteList({ choices, isOutdated, selectedRouteId, onSelect }: RouteListProps): ReactElement {
  const { t } = useTranslation('routing');
  const scrollViewRef = useRef<ScrollView>(null);
  const [optionOffsets, setOptionOffsets] = useState<Record<number, number>>({});
  const selectedIndex = choices.routes.findIndex(({ id }) => id === selectedRouteId);

  // A route that is chosen on the map can be out of view. Part of the route above it stays visible.
  const scrollOffset = selectedIndex > 0 ? (optionOffsets[selectedIndex] ?? 0) - spacing.xxl : 0;
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: Math.max(0, scrollOffset) });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label={t('preview.routes')}
      alwaysBounceVertical={false}
      onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {isOutdated && (
        <Notice icon="clock-alert-outline" color="surfaceVariant" message={t('preview.outdated')} />
      )}
      {choices.didDropViaPoints && (
        <Notice icon="map-marker-path" color="surfaceVariant" message={t('preview.droppedViaPoints')} />
      )}
      {choices.routes.map((route, index) => (
        <RouteOption
          // Unlike `route.id`, the index is stable across a refresh, so a list of stops stays expanded.
          key={index}
          route={route}
          number={index + 1}
          isSelected={index === selectedIndex}
          onSelect={() => onSelect(route.id)}
          onLayout={({ nativeEvent: { layout } }) =>
            setOptionOffsets((offsets) => ({ ...offsets, [index]: layout.y }))
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: radius.card },
  content: { gap: spacing.sm },
});
