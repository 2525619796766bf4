import {convertDistance, getDistanceKm} from './distance';

test('one degree of latitude is 111.2 km', () => {
  expect(getDistanceKm({lat: 47, lng: 19}, {lat: 48, lng: 19})).toBeCloseTo(
    111.2,
    1,
  );
});

test('a distance across the antimeridian takes the short way', () => {
  expect(
    getDistanceKm({lat: 0, lng: 179.5}, {lat: 0, lng: -179.5}),
  ).toBeCloseTo(111.2, 1);
});

test('10 km is 6.2 miles', () => {
  expect(convertDistance(10, 'mi')).toBeCloseTo(6.2, 1);
});
