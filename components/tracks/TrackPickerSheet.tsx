import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { matchesSearchQuery } from '@/domain/text';
import type { Track } from '@/domain/tracks/track';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useTrackPublication } from '@/lib/hooks/tracks/useTrackPublication';
import { useTrackSummaries } from '@/lib/hooks/tracks/useTrackSummaries';
import { formatTrackSize } from '@/lib/i18n/trackTexts';

import { TrackStatusChip } from './TrackStatusChip';
import { TrackThumbnail } from './TrackThumbnail';

/** A sheet does not virtualize its rows; older tracks are found by search. */
const MAX_ROW_COUNT = 12;

interface TrackPickerSheetProps {
  isOpen: boolean;
  /** Receives the id of a published track. */
  onSelect: (trackId: string) => void;
  onClose: () => void;
}

export function TrackPickerSheet({ isOpen, onSelect, onClose }: TrackPickerSheetProps): ReactElement {
  const { t } = useTranslation('tracks');
  const { colors } = useTheme();
  const units = useSetting('units');
  const { isBusy, ensurePublished } = useTrackPublication();
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const tracks = useTrackSummaries().tracks.filter(({ status }) => status !== 'hidden');
  const matches = tracks.filter(({ title }) => matchesSearchQuery(title, query));

  async function selectTrack(track: Track): Promise<void> {
    setSelectedId(track.id);
    if (!(await ensurePublished(track))) return;
    onSelect(track.id);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={t('picker.title')} onClose={onClose}>
      {tracks.length > MAX_ROW_COUNT && (
        <TextField
          isLabelHidden
          icon="magnify"
          label={t('picker.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matches.length === 0 ? (
        <Text color="onSurfaceVariant">{t(tracks.length === 0 ? 'picker.empty' : 'picker.noMatches')}</Text>
      ) : (
        <ListSection color="surfaceVariant">
          {matches.slice(0, MAX_ROW_COUNT).map((track) => (
            <ListRow
              key={track.id}
              title={track.title}
              subtitle={formatTrackSize(track.distanceM, track.places.length, units)}
              leading={<TrackThumbnail polyline={track.polyline} width={48} borderRadius={radius.small} />}
              trailing={
                <View>
                  {isBusy && track.id === selectedId ? (
                    <ActivityIndicator color={colors.primaryForeground} />
                  ) : (
                    <TrackStatusChip status={track.status} />
                  )}
                </View>
              }
              onPress={isBusy ? undefined : () => void selectTrack(track)}
            />
          ))}
        </ListSection>
      )}
    </Sheet>
  );
}
