import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useFontScale } from '@/components/ui/useFontScale';
import { Avatar } from '@/components/users/Avatar';
import { spacing } from '@/constants/theme';
import type { Viewer } from '@/domain/sharing/viewers';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useFormatViewerStatus } from '@/lib/hooks/sharing/useFormatViewerStatus';
import { useShareActions } from '@/lib/hooks/sharing/useShareActions';

/** At the default font scale. With less width left, Stop moves below the friend's name. */
const MIN_DETAILS_WIDTH = 180;

export function ViewerRow({ viewer, onPress }: { viewer: Viewer; onPress: () => void }): ReactElement {
  const { t } = useTranslation('sharing');
  const friend = useUserProfile(viewer.share.viewerId);
  const formatStatus = useFormatViewerStatus();
  const { stopSharing } = useShareActions();
  const fontScale = useFontScale();

  return (
    <View style={styles.row}>
      <View style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}>
        <ListRow
          leading={<Avatar user={friend} />}
          title={friend.nickname}
          subtitle={formatStatus(viewer)}
          onPress={onPress}
        />
      </View>
      <Button
        variant="danger"
        size="small"
        label={t('viewers.stop')}
        accessibilityLabel={t('viewers.stopWith', { name: friend.nickname })}
        isDisabled={viewer.status === 'stopping'}
        onPress={() => stopSharing([friend.id])}
        style={styles.stopButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  details: { flexGrow: 1, flexShrink: 1 },
  stopButton: { marginVertical: spacing.sm, marginRight: spacing.md },
});
