import { render } from '@testing-library/react-native';

import { MapProviderContext } from '@/contexts/MapProviderContext';
import { fakeMapProvider } from '@/dev/map/fakeMapProvider';

import { MapViewContext } from '../MapViewContext';

export function renderLayer(layer, { isAnimated = true } = {}) {
  const mapViewState = { isAnimated };
  return render(layer, {
    wrapper: ({ children }) => (
      <MapProviderContext value={fakeMapProvider}>
        <MapViewContext value={mapViewState}>{children}</MapViewContext>
      </MapProviderContext>
    ),
  });
}
