import { createBaseMapFeatures } from '../baseMapFeatures';

function createWay(properties, coordinates) {
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

function createCoastline(...coordinates) {
  return createWay({ natural: 'coastline' }, coordinates);
}

it('joins unordered coastline ways into one sea on their right', () => {
  const ways = [
    createCoastline([2, 0], [3, 0]),
    createCoastline([0, 0], [1, 0]),
    createCoastline([1, 0], [2, 0]),
  ];

  const features = createBaseMapFeatures(ways);

  expect(features.map(({ properties }) => properties.kind)).toEqual(['sea']);
  expect(Math.max(...features[0].geometry.coordinates[0].map(([, lat]) => lat))).toBe(0);
});

it('draws a closed coastline as an island', () => {
  const ways = [createCoastline([0, 0], [1, 0], [1, 1]), createCoastline([1, 1], [0, 0])];
  expect(createBaseMapFeatures(ways)).toMatchObject([{ properties: { kind: 'land' } }]);
});

it('retains only the kind and name of a road', () => {
  const road = createWay({ highway: 'primary', name: 'Coast Road', maxspeed: '50' }, []);
  expect(createBaseMapFeatures([road])[0].properties).toEqual({ kind: 'majorRoad', name: 'Coast Road' });
});
