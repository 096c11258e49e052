export const MAX_TRACK_TITLE_LENGTH = 60;
export const MAX_INTRODUCTION_LENGTH = 2000;
export const MIN_PLACE_COUNT = 2;
export const MAX_PLACE_COUNT = 50;

export const MAX_GPX_SIZE_MB = 25;
