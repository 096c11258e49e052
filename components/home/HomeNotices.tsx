import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { LocationPermissionNotice } from '@/components/location/LocationPermissionNotice';
import { JoinTeamBanners } from '@/components/team/JoinTeamBanners';
import { CompactTextScope } from '@/components/ui/CompactTextScope';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { FLOATING_SHADOW, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** The notices and team invitations above the Map tab's card. They scroll when they do not all fit. */
export function HomeNotices(): ReactElement {
  const { t } = useTranslation('map');
  const { colors, isDark } = useTheme();
  // A shadow does not show on a dark map.
  const noticeStyle = [styles.notice, { borderColor: isDark ? colors.outlineVariant : colors.surface }];
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.list} contentContainerStyle={styles.content}>
      <CompactTextScope>
        <JoinTeamBanners />
        <OfflineNotice message={t('offline')} style={noticeStyle} />
        <LocationPermissionNotice style={noticeStyle} />
      </CompactTextScope>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A scroll view clips its content, so the margins extend it around the shadows.
  list: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  notice: { borderWidth: 1, boxShadow: FLOATING_SHADOW },
});
