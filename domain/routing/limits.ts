export const MAX_ROUTE_COUNT = 3;
export const MAX_VIA_POINT_COUNT = 200;

/** Via points in one provider request. Valhalla allows 20 locations for driving. */
export const MAX_SECTION_VIA_POINT_COUNT = 17;

export const MIN_PLACE_QUERY_LENGTH = 2;
export const MAX_PLACE_QUERY_LENGTH = 200;
