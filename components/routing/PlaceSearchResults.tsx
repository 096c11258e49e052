import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import type { Place } from '@/domain/routing/place';
import { usePlaceSearch } from '@/lib/hooks/routing/usePlaceSearch';

import { PlaceList } from './PlaceList';
import { RecentPlaces } from './RecentPlaces';

interface PlaceSearchResultsProps {
  text: string;
  onSelect: (place: Place) => void;
}

export function PlaceSearchResults({ text, onSelect }: PlaceSearchResultsProps): ReactElement {
  const { t } = useTranslation('routing');
  const search = usePlaceSearch(text);

  switch (search.status) {
    case 'idle':
      return (
        <>
          <OfflineNotice message={t('search.offline')} />
          <RecentPlaces onSelect={onSelect} />
        </>
      );
    case 'loading':
      return <ListSkeleton />;
    case 'error':
      return <ErrorState title={t('search.failed')} error={search.error} onRetry={search.retry} />;
    case 'empty':
      return (
        <EmptyState
          icon="map-search-outline"
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
        />
      );
    case 'success':
      return (
        <View aria-busy={search.isOutdated} style={search.isOutdated && styles.outdated}>
          <PlaceList places={search.places} onSelect={onSelect} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.6 },
});
