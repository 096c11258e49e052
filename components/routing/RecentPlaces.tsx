import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Place } from '@/domain/routing/place';
import { useRecentPlaces } from '@/lib/hooks/routing/useRecentPlaces';

import { PlaceList } from './PlaceList';

export function RecentPlaces({ onSelect }: { onSelect: (place: Place) => void }): ReactElement {
  const { t } = useTranslation('routing');
  const { places, clearPlaces } = useRecentPlaces();

  if (places.length === 0) {
    return <EmptyState title={t('search.firstUseTitle')} message={t('search.firstUseMessage')} />;
  }
  return (
    <>
      <PlaceList caption={t('search.recents')} places={places} onSelect={onSelect} />
      <Button variant="plain" size="small" label={t('search.clearRecents')} onPress={clearPlaces} />
    </>
  );
}
