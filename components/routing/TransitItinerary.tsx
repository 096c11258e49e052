import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { TransitLeg } from '@/domain/routing/transitLeg';
import { formatDuration } from '@/lib/i18n/measurements';

import { ItineraryRow } from './ItineraryRow';
import { TransitRideRows } from './TransitRideRows';

export function TransitItinerary({ legs }: { legs: readonly TransitLeg[] }): ReactElement {
  const { t } = useTranslation('routing');
  const agencyNames = [...new Set(legs.map((leg) => leg.agencyName).filter(Boolean))];

  return (
    <View style={styles.container}>
      {legs.map((leg, index) =>
        leg.mode === 'walk' ? (
          <ItineraryRow key={index} symbol={<Icon name="walk" size={20} />} time={leg.departureAt}>
            <Text variant="secondary">
              {t('transit.walkTo', { duration: formatDuration(leg.durationS) })}{' '}
              <Text variant="label">{leg.to.name}</Text>
            </Text>
          </ItineraryRow>
        ) : (
          <TransitRideRows key={index} ride={leg} />
        ),
      )}
      {agencyNames.length > 0 && (
        <Text variant="footnote" color="onSurfaceVariant">
          {t('transit.credit', { agencies: agencyNames.join(', ') })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
