export type TracksParamList = {
  NewTrack: undefined;
  /** Shows the first unsaved recording. */
  TrackSave: undefined;
  TrackEditor: { trackId: string };
  /** Edits the texts of a place or, without `placeId`, of the track. */
  TrackTexts: { trackId: string; placeId?: string };
};
