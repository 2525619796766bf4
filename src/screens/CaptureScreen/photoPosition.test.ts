import {createGpsJpeg} from '../../../test/support/createGpsJpeg';
import {BUDAPEST} from '../../../test/support/fixtures';
import {convertFix, readExifPosition} from './photoPosition';

describe('readExifPosition', () => {
  test.each([BUDAPEST, {lat: -34.6, lng: -58.38}, {lat: 51.48, lng: 0}])(
    'reads %j',
    async position => {
      expect(await readExifPosition(createGpsJpeg(position))).toEqual(position);
    },
  );

  test.each([
    {lat: 0, lng: 0},
    {lat: 91, lng: 19},
  ])('takes %j for no position', async position => {
    expect(await readExifPosition(createGpsJpeg(position))).toBeNull();
  });

  test('finds no position in a file that is not an image', async () => {
    expect(await readExifPosition(new ArrayBuffer(16))).toBeNull();
  });
});

test.each([
  {accuracyMeters: 100, ageMs: 30_000, isPositionUncertain: false},
  {accuracyMeters: 101, ageMs: 0, isPositionUncertain: true},
  {accuracyMeters: 10, ageMs: 30_001, isPositionUncertain: true},
])(
  'a fix of $accuracyMeters m that is $ageMs ms old has isPositionUncertain $isPositionUncertain',
  ({accuracyMeters, ageMs, isPositionUncertain}) => {
    const fix = {...BUDAPEST, accuracyMeters, timestamp: 0};

    expect(convertFix(fix, ageMs)).toEqual({
      position: BUDAPEST,
      isPositionUncertain,
    });
  },
);
