/** Names and licences are not translated. */
export const CREDITS = [
  {
    subject: 'map',
    sources:
      '© OpenMapTiles © OpenStreetMap contributors (ODbL); Natural Earth (public domain)',
  },
  {subject: 'cities', sources: 'GeoNames (CC BY 4.0)'},
  {subject: 'fonts', sources: 'Pretendard, Noto Sans (SIL OFL 1.1)'},
  {subject: 'icons', sources: 'Lucide (ISC)'},
  {subject: 'textRecognition', sources: 'PaddleOCR, Tesseract (Apache 2.0)'},
  {subject: 'photoCheck', sources: 'NSFWJS (MIT)'},
] as const;
