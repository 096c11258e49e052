import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { FADE_DURATION_MS } from '@/constants/motion';
import { useTheme } from '@/contexts/ThemeContext';
import type { Attachment } from '@/domain/media/media';
import { useMediaUri } from '@/lib/hooks/media/useMediaUri';
import { useIsOnline } from '@/lib/hooks/useIsOnline';

interface MediaImageProps {
  source: Attachment | string;
  /** The accessibility label. Omit it inside a control that has its own. */
  label?: string;
  /** `contain` shows the whole image, without a background. */
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

export function MediaImage({ source, label, fit = 'cover', style }: MediaImageProps): ReactElement {
  const { colors } = useTheme();
  const uri = useMediaUri(source);
  // Including the connectivity repeats a failed load when the phone comes back online.
  const attemptKey = `${uri} ${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);

  return (
    <View
      {...(label !== undefined && { accessible: true, role: 'img', 'aria-label': label })}
      style={[styles.frame, fit === 'cover' && { backgroundColor: colors.outlineVariant }, style]}
    >
      {uri === null || failedAttemptKey === attemptKey ? (
        <Icon name="image-off-outline" size={28} color="outline" />
      ) : (
        <Image
          source={uri}
          recyclingKey={typeof source === 'string' ? source : source.id}
          contentFit={fit}
          transition={FADE_DURATION_MS}
          onError={() => setFailedAttemptKey(attemptKey)}
          onLoad={() => setFailedAttemptKey(null)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' },
});
