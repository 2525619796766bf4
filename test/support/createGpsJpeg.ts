import type {Coordinates} from '@/adapters/types';

const ASCII = 2;
const LONG = 4;
const RATIONAL = 5;
const GPS_DIRECTORY_OFFSET = 26;
const GPS_VALUES_OFFSET = 80;
const DENOMINATOR = 10_000;

const encodeShort = (value: number): number[] => [
  Math.floor(value / 256),
  value % 256,
];
const encodeLong = (value: number): number[] => [
  ...encodeShort(Math.floor(value / 65_536)),
  ...encodeShort(value % 65_536),
];
const encodeText = (text: string): number[] =>
  [...text].map(character => character.charCodeAt(0));
const encodeEntry = (
  tag: number,
  type: number,
  count: number,
  value: number[],
): number[] => [
  ...encodeShort(tag),
  ...encodeShort(type),
  ...encodeLong(count),
  ...value,
];
const encodeDegrees = (degrees: number): number[] =>
  [
    Math.round(Math.abs(degrees) * DENOMINATOR),
    DENOMINATOR,
    0,
    1,
    0,
    1,
  ].flatMap(encodeLong);

/** A JPEG header whose only content is an Exif block with GPS tags. */
export function createGpsJpeg({lat, lng}: Coordinates): ArrayBuffer {
  const tiff = [
    ...encodeText('MM\0*'),
    ...encodeLong(8),
    ...encodeShort(1),
    ...encodeEntry(0x8825, LONG, 1, encodeLong(GPS_DIRECTORY_OFFSET)),
    ...encodeLong(0),
    ...encodeShort(4),
    ...encodeEntry(1, ASCII, 2, encodeText(lat < 0 ? 'S\0\0\0' : 'N\0\0\0')),
    ...encodeEntry(2, RATIONAL, 3, encodeLong(GPS_VALUES_OFFSET)),
    ...encodeEntry(3, ASCII, 2, encodeText(lng < 0 ? 'W\0\0\0' : 'E\0\0\0')),
    ...encodeEntry(4, RATIONAL, 3, encodeLong(GPS_VALUES_OFFSET + 24)),
    ...encodeLong(0),
    ...encodeDegrees(lat),
    ...encodeDegrees(lng),
  ];
  const exif = [...encodeText('Exif\0\0'), ...tiff];
  return new Uint8Array([
    ...[0xffd8, 0xffe1, exif.length + 2].flatMap(encodeShort),
    ...exif,
    ...encodeShort(0xffd9),
  ]).buffer;
}
