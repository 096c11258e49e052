import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SharingFriendsSummary } from '@/components/sharing/SharingFriendsSummary';
import { ViewerSummary } from '@/components/sharing/ViewerSummary';
import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { radius, spacing } from '@/constants/theme';
import type { NamedCoordinate } from '@/domain/geo/coordinate';
import type { HomeSelection } from '@/lib/hooks/map/useHomeMapState';

import { SelectedFriendDetails } from './SelectedFriendDetails';
import { SelectedPlaceDetails } from './SelectedPlaceDetails';

interface HomeCardProps {
  selection: HomeSelection | null;
  onSelectFriend: (friendId: string) => void;
  onRoute: (destination: NamedCoordinate) => void;
  onClose: () => void;
}

/** The card above the tab bar: the selection or else the friends on the map, and always who can see the user. */
export function HomeCard({ selection, onSelectFriend, ...handlers }: HomeCardProps): ReactElement {
  return (
    <FloatingSurface borderRadius={radius.banner}>
      <View style={styles.content}>
        {selection === null && <SharingFriendsSummary onSelect={onSelectFriend} />}
        {selection?.kind === 'friend' && (
          <SelectedFriendDetails friendId={selection.friendId} {...handlers} />
        )}
        {selection?.kind === 'place' && (
          <SelectedPlaceDetails coordinate={selection.coordinate} name={selection.name} {...handlers} />
        )}
        <ViewerSummary />
      </View>
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.xs, borderRadius: radius.banner, overflow: 'hidden' },
});
