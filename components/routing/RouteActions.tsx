import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StartWithTeamButton } from '@/components/team/StartWithTeamButton';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Icon } from '@/components/ui/Icon';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { spacing } from '@/constants/theme';
import type { Route } from '@/domain/routing/route';
import type { RoutePlan } from '@/domain/routing/routePlan';
import { useStartGuidance } from '@/lib/hooks/guidance/useStartGuidance';
import { useEnsureLocationPermission } from '@/lib/hooks/location/useEnsureLocationPermission';
import { useLocationPermission } from '@/lib/hooks/location/useLocationPermission';

interface RouteActionsProps {
  /** Null while no route is planned. */
  route: Route | null;
  plan: RoutePlan;
  teamChatId?: string;
}

export function RouteActions({ route, plan, teamChatId }: RouteActionsProps): ReactElement {
  const { t } = useTranslation('routing');
  const { isGranted } = useLocationPermission();
  const ensureLocationPermission = useEnsureLocationPermission();
  const startGuidance = useStartGuidance();
  const [isRecording, setIsRecording] = useState(true);
  const [isStarting, setIsStarting] = useState(false);

  // Without location there is no route, and Start explains how to allow it.
  async function handleStart(): Promise<void> {
    setIsStarting(true);
    try {
      await (route ? startGuidance({ route, plan, isRecording }) : ensureLocationPermission());
    } finally {
      setIsStarting(false);
    }
  }

  return (
    <View>
      <View style={styles.switchRow}>
        <SwitchRow
          title={t('preview.recordTrack')}
          leading={<Icon name="record-circle-outline" color="error" />}
          isOn={isRecording}
          onChange={setIsRecording}
        />
      </View>
      <ButtonRow hasEqualWidths={false}>
        <StartWithTeamButton route={route} plan={plan} isRecording={isRecording} chatId={teamChatId} />
        <Button
          icon="navigation-variant"
          label={t('preview.start')}
          isDisabled={route === null && isGranted}
          isBusy={isStarting}
          onPress={() => void handleStart()}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  switchRow: { marginHorizontal: -spacing.lg, marginTop: -spacing.xs, marginBottom: spacing.xs },
});
