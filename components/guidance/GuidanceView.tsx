import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LocationPermissionNotice } from '@/components/location/LocationPermissionNotice';
import { MapPanel } from '@/components/map/MapPanel';
import { MapView } from '@/components/map/MapView';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { CompactTextScope } from '@/components/ui/CompactTextScope';
import { Screen } from '@/components/ui/Screen';
import { FLOATING_SHADOW, NAVIGATION_TOUCH_TARGET, PANEL_MARGIN, spacing } from '@/constants/theme';
import { useEndTrip, useGuidance } from '@/lib/hooks/guidance/useGuidance';

import { ArrivalCard } from './ArrivalCard';
import { BatteryNotice } from './BatteryNotice';
import { MuteButton, OverviewButton, RecenterButton } from './GuidanceButtons';
import { FollowCamera, OverviewCamera } from './GuidanceCameras';
import { GuidanceLayers } from './GuidanceLayers';
import { GuidanceStatus } from './GuidanceStatus';
import { ManeuverBanner } from './ManeuverBanner';
import { SpeedLimitSign } from './SpeedLimitSign';
import { TripOptionsSheet } from './TripOptionsSheet';
import { TripPanel } from './TripPanel';

type CameraMode = 'follow' | 'overview' | 'free';

interface CameraOverride {
  /** Renders the MapCamera that replaces the view's own. */
  camera: ReactNode;
  /** Called when the user moves the map or chooses another view. It must remove the override. */
  onCancel: () => void;
}

interface GuidanceViewProps {
  mapLayers?: ReactNode;
  /** Below the banner, on the left. */
  pill?: ReactNode;
  /** Below the mute button. */
  sideButtons?: ReactNode;
  /** Directly above the bottom panel. */
  strip?: ReactNode;
  panelTrailing?: ReactNode;
  /** Replaces the bottom panel's content, and hides the controls that a tall panel would cover. */
  panelContent?: ReactNode;
  /** After the distance and arrival time. */
  statusSuffix?: ReactNode;
  /** The first rows of the options sheet. */
  optionActions?: readonly SheetAction[];
  cameraOverride?: CameraOverride | null;
  /** Replaces ending the trip, for both End and Done. */
  onEnd?: () => void;
}

/** The navigation UI. Its parts subscribe to progress themselves, so a fix does not re-render it. */
export function GuidanceView({
  mapLayers,
  pill,
  sideButtons,
  strip,
  panelTrailing,
  panelContent,
  statusSuffix,
  optionActions = [],
  cameraOverride,
  onEnd,
}: GuidanceViewProps): ReactElement {
  const top = useSafeAreaInsets().top + spacing.xs;
  const endTrip = useEndTrip();
  const hasArrived = useGuidance((state) => state.progress?.hasArrived ?? false);
  const [selectedCameraMode, setSelectedCameraMode] = useState<CameraMode>('follow');
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);
  const [bannerHeight, setBannerHeight] = useState(0);
  const [pillsHeight, setPillsHeight] = useState(0);
  const [stripHeight, setStripHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const closeOptionsSheet = useCallback(() => setIsOptionsSheetOpen(false), []);

  const cameraMode = cameraOverride ? 'free' : selectedCameraMode;
  const hasControls = !panelContent;
  const isFitting = Boolean(cameraOverride) || cameraMode === 'overview';
  const coveredHeight = panelHeight + (hasControls ? stripHeight : 0);

  function selectCameraMode(mode: CameraMode): void {
    cameraOverride?.onCancel();
    setSelectedCameraMode(mode);
  }

  return (
    <Screen>
      <MapView
        padding={{
          top: top + bannerHeight + (isFitting ? pillsHeight : 0),
          right: hasControls && isFitting ? NAVIGATION_TOUCH_TARGET : 0,
          bottom: coveredHeight,
        }}
        attributionSide="right"
        onUserGesture={() => selectCameraMode('free')}
      >
        <GuidanceLayers />
        {mapLayers}
        {cameraMode === 'follow' && <FollowCamera />}
        {cameraMode === 'overview' && <OverviewCamera />}
        {cameraOverride?.camera}
      </MapView>

      <View style={[styles.overlay, { top }]}>
        <View onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}>
          <ManeuverBanner />
        </View>
        <View style={styles.belowBanner}>
          <View onLayout={(event) => setPillsHeight(event.nativeEvent.layout.height)} style={styles.pills}>
            {hasControls && <GuidanceStatus />}
            {pill}
          </View>
          <View style={[styles.sideButtons, !hasControls && styles.hidden]}>
            <MuteButton />
            {sideButtons}
            {cameraMode !== 'overview' && !hasArrived && (
              <OverviewButton onPress={() => selectCameraMode('overview')} />
            )}
          </View>
        </View>
      </View>

      <View
        style={[
          styles.overlay,
          styles.row,
          { bottom: coveredHeight + PANEL_MARGIN },
          !hasControls && styles.hidden,
        ]}
      >
        {cameraMode === 'follow' ? (
          <SpeedLimitSign />
        ) : (
          <RecenterButton onPress={() => selectCameraMode('follow')} />
        )}
      </View>

      <View
        onLayout={(event) => setStripHeight(event.nativeEvent.layout.height)}
        style={[styles.overlay, styles.strip, { bottom: panelHeight }, !hasControls && styles.hidden]}
      >
        <CompactTextScope>
          <LocationPermissionNotice style={styles.notice} />
          <BatteryNotice style={styles.notice} />
        </CompactTextScope>
        {strip}
      </View>

      <MapPanel onHeightChange={setPanelHeight}>
        {panelContent}
        <CompactTextScope>
          {hasControls && hasArrived && <ArrivalCard trailing={panelTrailing} onDone={onEnd ?? endTrip} />}
          {hasControls && !hasArrived && (
            <TripPanel
              statusSuffix={statusSuffix}
              trailing={panelTrailing}
              onEnd={onEnd ?? endTrip}
              onOpenOptions={() => setIsOptionsSheetOpen(true)}
            />
          )}
        </CompactTextScope>
      </MapPanel>
      <TripOptionsSheet
        isOpen={isOptionsSheetOpen}
        onClose={closeOptionsSheet}
        extraActions={optionActions}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: PANEL_MARGIN,
    right: PANEL_MARGIN,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row' },
  belowBanner: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  pills: { flex: 1, alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  sideButtons: { gap: spacing.sm },
  strip: { gap: spacing.sm, paddingBottom: spacing.sm },
  // Hidden controls stay mounted, because the strip can be recording a voice note.
  hidden: { display: 'none' },
  notice: { boxShadow: FLOATING_SHADOW },
});
