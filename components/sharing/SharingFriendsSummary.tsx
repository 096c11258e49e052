import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { PagedListSection } from '@/components/ui/PagedListSection';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { getDisplayedStatus } from '@/domain/positions/livePosition';
import { getCurrentRoute } from '@/domain/sharing/friendLocation';
import { useFriendLocations } from '@/lib/hooks/sharing/useFriendLocations';

import { FriendLocationRow } from './FriendLocationRow';

/** The row of the most active friend on the map, with a button that lists them all. */
export function SharingFriendsSummary({
  onSelect,
}: {
  onSelect: (friendId: string) => void;
}): ReactElement | null {
  const { t } = useTranslation('sharing');
  const { locations, nowMs } = useFriendLocations();
  const [isListOpen, setIsListOpen] = useState(false);
  const firstLocation =
    locations.find((location) => getCurrentRoute(location, nowMs)) ??
    locations.find(({ position }) => getDisplayedStatus(position, nowMs) !== 'offline') ??
    locations[0];
  if (!firstLocation) return null;

  const otherCount = locations.length - 1;
  return (
    <>
      <View style={styles.summary}>
        <View style={styles.firstRow}>
          <FriendLocationRow
            location={firstLocation}
            nowMs={nowMs}
            hasChevron={otherCount === 0}
            onPress={() => onSelect(firstLocation.position.userId)}
          />
        </View>
        {otherCount > 0 && (
          <Button
            variant="tonal"
            size="small"
            label={t('friend.others', { count: otherCount })}
            accessibilityLabel={t('friend.listTitle')}
            onPress={() => setIsListOpen(true)}
            style={styles.listButton}
          />
        )}
      </View>
      <Divider />
      <Sheet isOpen={isListOpen} title={t('friend.listTitle')} onClose={() => setIsListOpen(false)}>
        <PagedListSection color="surfaceVariant">
          {locations.map((location) => (
            <FriendLocationRow
              key={location.position.userId}
              location={location}
              nowMs={nowMs}
              hasChevron
              onPress={() => onSelect(location.position.userId)}
            />
          ))}
        </PagedListSection>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  firstRow: { flex: 1 },
  listButton: { marginRight: spacing.lg },
});
