import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OtherAccountButton } from '@/components/auth/OtherAccountButton';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { AppError } from '@/domain/errors';
import { useOwnProfile } from '@/lib/hooks/account/useOwnProfile';
import { useIsOnline } from '@/lib/hooks/useIsOnline';

/** Shown between the first sign-in on a phone and the arrival of the user's profile. */
export function ProfileLoadingScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const { error, reloadProfile } = useOwnProfile();
  const isOnline = useIsOnline();
  const { top } = useSafeAreaInsets();

  return (
    <Screen>
      <ScrollContent style={{ marginTop: top }}>
        {error || !isOnline ? (
          <ErrorState error={error ?? new AppError('common/UNREACHABLE')} onRetry={reloadProfile} />
        ) : (
          <View style={styles.progress}>
            <ActivityIndicator aria-hidden size="large" color={colors.primaryForeground} />
            <Text color="onSurfaceVariant" isCentered>
              {t('profile.loading')}
            </Text>
          </View>
        )}
        <OtherAccountButton />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
