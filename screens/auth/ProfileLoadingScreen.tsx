import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { OtherAccountButton } from '@/components/auth/OtherAccountButton';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/contexts/ThemeContext';
import { AppError } from '@/domain/errors';
import { useOwnProfile } from '@/lib/hooks/account/useOwnProfile';
import { useIsOnline } from '@/lib/hooks/useIsOnline';

/** Shown between the first sign-in on a phone and the arrival of the user's profile. */
export function ProfileLoadingScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { error, reloadProfile } = useOwnProfile();
  const isOnline = useIsOnline();

  return (
    <Screen>
      {error || !isOnline ? (
        <ErrorState error={error ?? new AppError('common/UNREACHABLE')} onRetry={reloadProfile}>
          <OtherAccountButton />
        </ErrorState>
      ) : (
        <ActivityIndicator
          aria-label={t('loading')}
          size="large"
          color={colors.primaryForeground}
          style={styles.indicator}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  indicator: { flex: 1 },
});
