import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ListCell } from '@/components/ui/ListCell';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { WakeLock } from '@/components/ui/WakeLock';
import { spacing } from '@/constants/theme';
import { useRadar } from '@/lib/hooks/radar/useRadar';
import { useScreenScroll } from '@/lib/hooks/useScreenScroll';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

import { GroupInvitations } from './GroupInvitations';
import { NearbyUserRow } from './NearbyUserRow';
import { RadarDial } from './RadarDial';
import { RadarGroupSheet } from './RadarGroupSheet';
import { RadarHeader } from './RadarHeader';

/** The Radar screen once location is allowed. The user is listed only while this is mounted. */
export function RadarScan({ onOpenChat }: { onOpenChat: (chatId: string) => void }): ReactElement {
  const { t } = useTranslation('radar');
  const { scrollOffset, scrollProps } = useScreenScroll();
  const radar = useRadar();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const nearbyUsers = radar.nearbyUsers ?? [];
  const inviteeIds = selectedIds.filter((id) => nearbyUsers.some(({ userId }) => userId === id));
  const activePhase = radar.error === null ? 'searching' : 'failing';
  const phase = radar.status === 'expired' ? 'expired' : activePhase;

  function toggleUser(userId: string): void {
    setSelectedIds((ids) => (ids.includes(userId) ? ids.filter((id) => id !== userId) : [...ids, userId]));
  }

  function restartScanning(): void {
    setIsSheetOpen(false);
    radar.restartScanning();
  }

  return (
    <>
      {/* An automatic screen lock would move the app to the background, which stops the scan. */}
      {phase !== 'expired' && <WakeLock />}
      <RadarHeader expiresAtMs={radar.nearbyUsers ? radar.expiresAtMs : null} scrollOffset={scrollOffset} />
      <FlashList
        {...scrollProps}
        data={nearbyUsers}
        extraData={selectedIds}
        keyExtractor={({ userId }) => userId}
        // An invitation that arrives must push the content down, instead of appearing above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <GroupInvitations onJoined={onOpenChat} />
            <RadarDial nearbyUsers={nearbyUsers} isSweeping={phase === 'searching'} />
            {phase === 'failing' && (
              <Notice icon="alert-circle-outline" message={getErrorMessage(radar.error)} />
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <ListCell index={index} itemCount={nearbyUsers.length}>
            <NearbyUserRow
              {...item}
              isSelected={selectedIds.includes(item.userId)}
              onPress={() => toggleUser(item.userId)}
            />
          </ListCell>
        )}
        ListEmptyComponent={
          <View aria-live="polite" style={styles.status}>
            <Text role="heading" variant="sheetTitle" isCentered>
              {t(`${phase}.title`)}
            </Text>
            <Text color="onSurfaceVariant" isCentered>
              {t(`${phase}.message`)}
            </Text>
          </View>
        }
        ListFooterComponent={
          <Text variant="footnote" color="onSurfaceVariant" isCentered style={styles.footer}>
            {t('privacy')}
          </Text>
        }
      />
      <ActionBar>
        {phase === 'expired' ? (
          <Button icon="radar" label={t('expired.restart')} onPress={restartScanning} />
        ) : (
          <Button
            label={t('invite', { count: inviteeIds.length })}
            isDisabled={inviteeIds.length === 0}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ActionBar>
      <RadarGroupSheet
        isOpen={isSheetOpen && phase !== 'expired'}
        inviteeIds={inviteeIds}
        onCreated={onOpenChat}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingVertical: spacing.md },
  status: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  footer: { padding: spacing.md },
});
