import { Stack } from '@/navigation/stack';
import { PlaceSearchScreen } from '@/screens/map/PlaceSearchScreen';
import { RoutePreviewScreen } from '@/screens/map/RoutePreviewScreen';

export const routingScreens = (
  <Stack.Group>
    <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} options={{ animation: 'fade' }} />
    <Stack.Screen name="RoutePreview" component={RoutePreviewScreen} />
  </Stack.Group>
);
