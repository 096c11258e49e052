export type SharingParamList = { Viewers: undefined };

/** `friendId` selects that friend on the map. */
export type MapTabParams = { friendId: string } | undefined;
