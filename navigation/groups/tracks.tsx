import { Stack } from '@/navigation/stack';
import { NewTrackScreen } from '@/screens/tracks/NewTrackScreen';
import { TrackEditorScreen } from '@/screens/tracks/TrackEditorScreen';
import { TrackSaveScreen } from '@/screens/tracks/TrackSaveScreen';
import { TrackTextsScreen } from '@/screens/tracks/TrackTextsScreen';

export const tracksScreens = (
  <Stack.Group>
    <Stack.Screen name="NewTrack" component={NewTrackScreen} />
    <Stack.Screen name="TrackSave" component={TrackSaveScreen} options={{ gestureEnabled: false }} />
    <Stack.Screen name="TrackEditor" component={TrackEditorScreen} />
    <Stack.Screen name="TrackTexts" component={TrackTextsScreen} />
  </Stack.Group>
);
