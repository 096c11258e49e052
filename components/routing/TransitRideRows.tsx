import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import type { TransitLeg } from '@/domain/routing/transitLeg';
import { formatClockTime } from '@/lib/i18n/dates';
import { formatDuration } from '@/lib/i18n/measurements';

import { ItineraryRow } from './ItineraryRow';
import { LEG_MODE_ICONS, LineBadge } from './LineBadge';

/** Where to board and get off, with the stops between on request. */
export function TransitRideRows({ ride }: { ride: TransitLeg }): ReactElement {
  const { t } = useTranslation('routing');
  const [isExpanded, setIsExpanded] = useState(false);
  const { from, intermediateStops, to } = ride;
  const direction = t('transit.towards', { headsign: ride.headsign ?? to.name });
  const details = [
    from.platform && t('transit.platform', { platform: from.platform }),
    t('transit.stops', { count: intermediateStops.length + 1 }),
    formatDuration(ride.durationS),
  ].filter(Boolean);

  return (
    <>
      <PressTarget
        label={[ride.lineName, direction, formatClockTime(ride.departureAt), ...details]
          .filter(Boolean)
          .join(', ')}
        aria-expanded={isExpanded}
        feedback="row"
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <ItineraryRow symbol={<LineBadge ride={ride} />} time={ride.departureAt}>
          <Text variant="label">{direction}</Text>
          <View style={styles.details}>
            <Text variant="secondary" color="onSurfaceVariant" style={styles.detailsText}>
              {details.join(' · ')}
            </Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="onSurfaceVariant" />
          </View>
        </ItineraryRow>
      </PressTarget>
      {isExpanded &&
        [from, ...intermediateStops].map((stop, index) => (
          <ItineraryRow
            key={index}
            symbol={<Icon name="circle-medium" size={18} color="outline" />}
            time={stop.at}
          >
            <Text variant="secondary" color="onSurfaceVariant">
              {stop.name}
            </Text>
          </ItineraryRow>
        ))}
      <ItineraryRow symbol={<Icon name={LEG_MODE_ICONS[ride.mode]} size={20} />} time={ride.arrivalAt}>
        <Text variant="secondary">
          {t('transit.alightAt')} <Text variant="label">{to.name}</Text>
        </Text>
      </ItineraryRow>
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { borderRadius: radius.small },
  details: { flexDirection: 'row', alignItems: 'center' },
  detailsText: { flexShrink: 1 },
});
