import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useMainNavigation } from '@/navigation/useMainNavigation';

/** Replaces a screen whose track or recording does not exist. */
export function MissingContent({ kind }: { kind: 'track' | 'recording' }): ReactElement {
  const { t } = useTranslation('tracks');
  const navigation = useMainNavigation();
  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>
        <EmptyState
          icon="map-marker-off-outline"
          title={t(`missing.${kind}.title`)}
          message={t(`missing.${kind}.message`)}
        >
          <Button label={t('missing.goBack')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
