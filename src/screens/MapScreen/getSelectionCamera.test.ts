import {getSelectionCamera} from './getSelectionCamera';

const viewport = {
  lat: 47,
  lng: 19,
  zoom: 7,
  bounds: {west: 18, south: 44, east: 20, north: 50},
};

test.each([
  {pinLat: 45, isShortScreen: false, expectedLat: 45},
  {pinLat: 45, isShortScreen: true, expectedLat: 44},
  {pinLat: 47.5, isShortScreen: true, expectedLat: 46.5},
])(
  'a pin at latitude $pinLat moves the centre to $expectedLat (isShortScreen: $isShortScreen)',
  ({pinLat, isShortScreen, expectedLat}) => {
    expect(
      getSelectionCamera({lat: pinLat, lng: 18.5}, viewport, isShortScreen),
    ).toEqual({lat: expectedLat, lng: 19, zoom: 7});
  },
);

test.each([
  {pinLat: 47.5, isShortScreen: false},
  {pinLat: 48.5, isShortScreen: true},
])(
  'a pin at latitude $pinLat does not move the map (isShortScreen: $isShortScreen)',
  ({pinLat, isShortScreen}) => {
    expect(
      getSelectionCamera({lat: pinLat, lng: 19}, viewport, isShortScreen),
    ).toBeNull();
  },
);
