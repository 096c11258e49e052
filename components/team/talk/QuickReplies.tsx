import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import { NAVIGATION_TOUCH_TARGET, radius, spacing } from '@/constants/theme';
import { isMotorizedMode } from '@/domain/routing/routePlan';
import { SECOND_MS } from '@/domain/time';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useSendMessage } from '@/lib/hooks/chats/useSendMessage';
import { useGuidance } from '@/lib/hooks/guidance/useGuidance';

/** Vibration turns one tap into several, and every phone in the team would read each of them aloud. */
const REPEAT_DELAY_MS = 3 * SECOND_MS;

/** Below this window height, the replies would push the battery notice over the side buttons. */
const SHORT_WINDOW_HEIGHT = 700;

/** The messages that a driver sends with one tap, until they arrive. */
export function QuickReplies({ chatId }: { chatId: string }): ReactElement | null {
  const { t } = useTranslation('team');
  const hasArrived = useGuidance((state) => state.progress?.hasArrived ?? false);
  const isMotorized = useGuidance(({ trip }) => trip !== null && isMotorizedMode(trip.route.mode));
  const hasSeenBatteryNotice = useSetting('hasSeenBatteryNotice');
  const isWindowShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  if (hasArrived || (isWindowShort && !hasSeenBatteryNotice)) return null;

  const replyKeys = [isMotorized ? 'needFuel' : 'needBreak', 'waitForMe', 'goAhead'] as const;
  return (
    <View style={styles.row}>
      {replyKeys.map((key) => (
        <QuickReplyButton key={key} chatId={chatId} text={t(`talk.quickReplies.${key}`)} />
      ))}
    </View>
  );
}

function QuickReplyButton({ chatId, text }: { chatId: string; text: string }): ReactElement {
  const sendMessage = useSendMessage(chatId);
  const [isThrottled, setIsThrottled] = useState(false);

  useEffect(() => {
    if (!isThrottled) return undefined;
    const timer = setTimeout(() => setIsThrottled(false), REPEAT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isThrottled]);

  async function sendReply(): Promise<void> {
    void impactAsync(ImpactFeedbackStyle.Light);
    setIsThrottled(true);
    const isAccepted = await sendMessage({ kind: 'text', body: { text } });
    if (!isAccepted) setIsThrottled(false);
  }

  return (
    <FloatingSurface style={styles.surface}>
      <PressTarget label={text} disabled={isThrottled} onPress={() => void sendReply()} style={styles.button}>
        {isThrottled ? (
          <Icon name="check" size={24} color="primaryForeground" />
        ) : (
          <Text variant="label" color="primaryForeground" isCentered>
            {text}
          </Text>
        )}
      </PressTarget>
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  surface: { flex: 1 },
  button: {
    minHeight: NAVIGATION_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
  },
});
