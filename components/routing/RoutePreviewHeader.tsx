import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/components/ui/BackButton';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import { isMotorizedMode, type RoutePlan } from '@/domain/routing/routePlan';
import type { TravelMode } from '@/domain/travelMode';

import { ModeSwitch } from './ModeSwitch';
import { PlaceBar } from './PlaceBar';

interface RoutePreviewHeaderProps {
  plan: RoutePlan;
  onModeChange: (mode: TravelMode) => void;
  onSearch: () => void;
  onSend: () => void;
  onHeightChange: (height: number) => void;
}

function getAvoidedRoads({
  mode,
  avoidsMotorways,
  avoidsTolls,
}: RoutePlan): 'both' | 'motorways' | 'tolls' | null {
  if (!isMotorizedMode(mode)) return null;
  if (avoidsMotorways) return avoidsTolls ? 'both' : 'motorways';
  return avoidsTolls ? 'tolls' : null;
}

export function RoutePreviewHeader({
  plan,
  onModeChange,
  onSearch,
  onSend,
  onHeightChange,
}: RoutePreviewHeaderProps): ReactElement {
  const { t } = useTranslation('routing');
  const { name } = plan.destination;
  const avoidedRoads = getAvoidedRoads(plan);

  return (
    <View onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)} style={styles.header}>
      <HeaderBar>
        <BackButton />
        <PlaceBar
          label={t('preview.destination', { name })}
          placeName={name}
          detail={avoidedRoads ? t(`options.avoiding.${avoidedRoads}`) : undefined}
          onPress={onSearch}
        />
        <IconButton icon="share-outline" label={t('preview.send')} onPress={onSend} />
      </HeaderBar>
      <View style={styles.modes}>
        <ModeSwitch mode={plan.mode} onChange={onModeChange} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { pointerEvents: 'box-none' },
  modes: { marginHorizontal: spacing.lg },
});
