/** Colours of what the app draws on the map. */
export const mapColors = {
  route: '#3B7BFF',
  routeCasing: '#1746B8',
  alternativeRoute: '#B9CBF2',
  alternativeRouteCasing: '#7F96C9',
  nightAlternativeRoute: '#5C6F96',
  nightAlternativeRouteCasing: '#2B3752',
  travelledRoute: '#A9B4C2',
  travelledRouteCasing: '#7C8898',
  nightTravelledRoute: '#626E7A',
  nightTravelledRouteCasing: '#39434C',
  moderateTraffic: '#F5A524',
  heavyTraffic: '#E5484D',
  severeTraffic: '#8E1B20',
  /** The user's position and the start of a route. */
  position: '#2563EB',
  destination: '#C62F35',
  markerOutline: '#FFFFFF',
  onMarker: '#FFFFFF',
  markerShadow: 'rgba(10, 16, 17, 0.35)',
  transparent: 'rgba(0, 0, 0, 0)',
} as const;
