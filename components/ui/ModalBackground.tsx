import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ModalBackgroundProps {
  isCovered: boolean;
  children: ReactNode;
}

/** Hides the content under a modal from TalkBack. `aria-modal` does that only for VoiceOver. */
export function ModalBackground({ isCovered, children }: ModalBackgroundProps): ReactElement {
  return (
    // A native view of its own, so that an `aria-modal` inside it hides nothing outside it.
    <View
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.background}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
