import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/theme';
import { SECOND_MS } from '@/domain/time';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useSendMessage } from '@/lib/hooks/chats/useSendMessage';
import { useGuidance } from '@/lib/hooks/guidance/useGuidance';

const REPLY_KEYS = ['needFuel', 'waitForMe', 'goAhead'] as const;

/** Vibration turns one tap into several, and every phone in the team would read each of them aloud. */
const REPEAT_DELAY_MS = 3 * SECOND_MS;

/** Below this window height, the replies would push the battery notice over the side buttons. */
const SHORT_WINDOW_HEIGHT = 700;

/** The messages that a driver sends with one tap, until they arrive. */
export function QuickReplies({ chatId }: { chatId: string }): ReactElement | null {
  const { t } = useTranslation('team');
  const hasArrived = useGuidance((state) => state.progress?.hasArrived ?? false);
  const hasSeenBatteryNotice = useSetting('hasSeenBatteryNotice');
  const isWindowShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  if (hasArrived || (isWindowShort && !hasSeenBatteryNotice)) return null;

  return (
    <View style={styles.row}>
      {REPLY_KEYS.map((key) => (
        <QuickReplyButton key={key} chatId={chatId} text={t(`talk.quickReplies.${key}`)} />
      ))}
    </View>
  );
}

function QuickReplyButton({ chatId, text }: { chatId: string; text: string }): ReactElement {
  const sendMessage = useSendMessage(chatId);
  const [isJustSent, setIsJustSent] = useState(false);

  useEffect(() => {
    if (!isJustSent) return undefined;
    const timer = setTimeout(() => setIsJustSent(false), REPEAT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isJustSent]);

  async function sendReply(): Promise<void> {
    void impactAsync(ImpactFeedbackStyle.Light);
    setIsJustSent(true);
    const isAccepted = await sendMessage({ kind: 'text', body: { text } });
    if (!isAccepted) setIsJustSent(false);
  }

  return (
    <FloatingSurface style={styles.surface}>
      <PressTarget label={text} disabled={isJustSent} onPress={() => void sendReply()} style={styles.button}>
        {isJustSent ? (
          <Icon name="check" size={24} color="primaryForeground" />
        ) : (
          <Text
            variant="label"
            color="primaryForeground"
            isCentered
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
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
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
  },
});
