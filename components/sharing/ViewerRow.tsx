import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Avatar } from '@/components/users/Avatar';
import { spacing } from '@/constants/theme';
import type { Viewer } from '@/domain/sharing/viewers';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useFormatViewerStatus } from '@/lib/hooks/sharing/useFormatViewerStatus';
import { useShareActions } from '@/lib/hooks/sharing/useShareActions';

export function ViewerRow({ viewer, onPress }: { viewer: Viewer; onPress: () => void }): ReactElement {
  const { t } = useTranslation('sharing');
  const friend = useUserProfile(viewer.share.viewerId);
  const formatStatus = useFormatViewerStatus();
  const { stopSharing } = useShareActions();

  return (
    <View style={styles.row}>
      <View style={styles.details}>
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
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  details: { flex: 1 },
});
