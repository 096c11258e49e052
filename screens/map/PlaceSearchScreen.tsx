import type { ReactElement } from 'react';

import { PlaceSearchView } from '@/components/routing/PlaceSearchView';
import type { MainScreenProps } from '@/navigation/types';

export function PlaceSearchScreen({ navigation, route }: MainScreenProps<'PlaceSearch'>): ReactElement {
  return (
    <PlaceSearchView
      onSelect={(destination) => navigation.navigate('RoutePreview', { ...route.params, destination })}
      onClose={() => navigation.goBack()}
    />
  );
}
