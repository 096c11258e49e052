import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet } from 'react-native';

import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_TARGET, radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { splitTextAtUrls } from '@/domain/links/textLinks';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useOpenUrl } from '@/lib/hooks/links/useOpenUrl';

import type { MessageProps } from './messageProps';

export function TextBubble({ message, isOwn, onLongPress }: MessageProps<'text'>): ReactElement {
  const { t } = useTranslation(['chats', 'common']);
  const { colors } = useTheme();
  const { nickname } = useUserProfile(message.senderId);
  const openUrl = useOpenUrl();
  const { text } = message.body;
  const segments = splitTextAtUrls(text);
  const color = isOwn ? 'onPrimary' : 'onSurface';
  // A screen reader treats the bubble as one element, and cannot focus a link inside it.
  const linkActions = segments
    .filter(({ isUrl }) => isUrl)
    .map(({ text: url }) => ({ name: url, label: t('message.openLink', { url }) }));

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'longpress') onLongPress();
    else openUrl(actionName);
  }

  return (
    <PressTarget
      label={t('list.withSender', { sender: isOwn ? t('common:you') : nickname, text })}
      accessibilityActions={[...linkActions, { name: 'longpress', label: t('message.options') }]}
      onAccessibilityAction={handleAccessibilityAction}
      feedback="card"
      hitSlop={2}
      onLongPress={onLongPress}
      style={[styles.bubble, { backgroundColor: isOwn ? colors.primary : colors.surface }]}
    >
      <Text color={color}>
        {segments.map((segment, index) =>
          segment.isUrl ? (
            <Text
              key={index}
              role="link"
              color={isOwn ? color : 'primaryForeground'}
              onPress={() => openUrl(segment.text)}
              onLongPress={onLongPress}
              style={styles.link}
            >
              {segment.text}
            </Text>
          ) : (
            segment.text
          ),
        )}
      </Text>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.card,
  },
  link: { textDecorationLine: 'underline' },
});
