import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/ui/BackButton';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { MAX_PLACE_QUERY_LENGTH } from '@/domain/routing/limits';
import type { Place } from '@/domain/routing/place';
import { useRecentPlaces } from '@/lib/hooks/routing/useRecentPlaces';
import { useScreenScroll } from '@/lib/hooks/useScreenScroll';

import { PlaceSearchResults } from './PlaceSearchResults';

interface PlaceSearchViewProps {
  onSelect: (place: Place) => void;
  onClose: () => void;
}

/** A full-screen search that offers recent places until the user types. */
export function PlaceSearchView({ onSelect, onClose }: PlaceSearchViewProps): ReactElement {
  const { t } = useTranslation('routing');
  const { bottom } = useSafeAreaInsets();
  const { scrollOffset, scrollProps } = useScreenScroll();
  const { addPlace } = useRecentPlaces();
  const [text, setText] = useState('');

  function selectPlace(place: Place): void {
    Keyboard.dismiss();
    addPlace(place);
    onSelect(place);
  }

  return (
    <Screen>
      <HeaderBar scrollOffset={scrollOffset}>
        <BackButton onPress={onClose} />
        <View style={styles.flexible}>
          <SearchField
            autoFocus
            label={t('search.label')}
            placeholder={t('search.placeholder')}
            maxLength={MAX_PLACE_QUERY_LENGTH}
            value={text}
            onChangeText={setText}
          />
        </View>
      </HeaderBar>
      {/* Without `automaticOffset`, the padding is short by the height of the return bar. */}
      <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.flexible}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
          {...scrollProps}
        >
          <PlaceSearchResults text={text} onSelect={selectPlace} />
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
