import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ShareToChatSheet } from '@/components/chats/ShareToChatSheet';
import { LocationPermissionNotice } from '@/components/location/LocationPermissionNotice';
import { MapControls } from '@/components/map/MapControls';
import { MapPanel } from '@/components/map/MapPanel';
import { RouteActions } from '@/components/routing/RouteActions';
import { RouteOptionsButton } from '@/components/routing/RouteOptionsButton';
import { RoutePreviewHeader } from '@/components/routing/RoutePreviewHeader';
import { RoutePreviewMap } from '@/components/routing/RoutePreviewMap';
import { RouteResults } from '@/components/routing/RouteResults';
import { CompactTextScope } from '@/components/ui/CompactTextScope';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { isMotorizedMode, type RoutePlan } from '@/domain/routing/routePlan';
import { createSharedPlan } from '@/domain/routing/viaPoints';
import { useLocationPermission } from '@/lib/hooks/location/useLocationPermission';
import { useEditablePlan } from '@/lib/hooks/routing/useEditablePlan';
import { useRouteChoices } from '@/lib/hooks/routing/useRouteChoices';
import { useSelectedRoute } from '@/lib/hooks/routing/useSelectedRoute';
import type { MainScreenProps } from '@/navigation/types';

export function RoutePreviewScreen({
  navigation,
  route: { params },
}: MainScreenProps<'RoutePreview'>): ReactElement {
  const { destination, teamChatId, includesAllViaPoints = false } = params;
  const { colors } = useTheme();
  const { isGranted } = useLocationPermission();
  const { plan, setMode, setAvoidOptions } = useEditablePlan(params);
  const query = useRouteChoices(plan, includesAllViaPoints);
  const [sharedPlan, setSharedPlan] = useState<RoutePlan | null>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);

  const { routes = [], plan: routePlan = plan } = query.data ?? {};
  const { route, selectRoute } = useSelectedRoute(routes);
  const selectionProps = { selectedRouteId: route?.id ?? null, onSelect: selectRoute };

  return (
    <Screen>
      <RoutePreviewMap
        destination={destination}
        choices={query.data}
        padding={{ top: headerHeight, bottom: panelHeight }}
        {...selectionProps}
      />
      <RoutePreviewHeader
        plan={plan}
        onModeChange={setMode}
        onSearch={() => navigation.popTo('PlaceSearch', { mode: plan.mode, teamChatId })}
        onSend={() => setSharedPlan(route ? createSharedPlan(routePlan, route) : plan)}
        onHeightChange={setHeaderHeight}
      />
      <MapControls top={headerHeight + spacing.md}>
        {isMotorizedMode(plan.mode) && <RouteOptionsButton options={plan} onChange={setAvoidOptions} />}
      </MapControls>
      <MapPanel onHeightChange={setPanelHeight} style={styles.panel}>
        <CompactTextScope>
          <LocationPermissionNotice style={{ backgroundColor: colors.surfaceVariant }} />
          {isGranted && <RouteResults query={query} {...selectionProps} />}
          <RouteActions route={route} plan={routePlan} teamChatId={teamChatId} />
        </CompactTextScope>
      </MapPanel>
      <ShareToChatSheet
        content={sharedPlan && { kind: 'route', body: { plan: sharedPlan } }}
        onClose={() => setSharedPlan(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '52%' },
});
