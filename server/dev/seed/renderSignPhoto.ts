import {resolve} from 'node:path';
import Handlebars from 'handlebars';
import sharp from 'sharp';
import type {SampleNotice} from './sampleCity.js';

const FONT_DIRECTORY = resolve(
  import.meta.dirname,
  '../../../src/assets/fonts',
);
const PHOTO = {width: 1200, height: 1000};
const PAPER = {width: 740, height: 620};
const TEXT_WIDTH = PAPER.width - 100;

const STYLES = [
  {window: ['#5B6D78', '#29343B'], paper: '#FFFDF5', ink: '#B3261E', angle: -3},
  {window: ['#94714A', '#4A331D'], paper: '#FFE873', ink: '#1F1B12', angle: 2},
  {window: ['#467361', '#1C382D'], paper: '#FFFFFF', ink: '#16399B', angle: -2},
  {window: ['#8793A1', '#47505C'], paper: '#FFDCE3', ink: '#23202A', angle: 3},
  {window: ['#A9604B', '#55281F'], paper: '#FBF3E2', ink: '#1E5B43', angle: -4},
  {window: ['#C9BBA3', '#84745C'], paper: '#20262B', ink: '#FFF6D6', angle: 2},
  {window: ['#3F5687', '#1A2542'], paper: '#D9F2E6', ink: '#12332A', angle: -2},
] as const;
type Style = (typeof STYLES)[number];

/** Returns an SVG image of `text`, scaled to fit the band of the paper between `top` and `bottom`. */
async function drawText(
  text: string,
  weight: 'ExtraBold' | 'SemiBold',
  {ink}: Style,
  top: number,
  bottom: number,
): Promise<string> {
  const {data, info} = await sharp({
    text: {
      text: `<span foreground="${ink}">${Handlebars.escapeExpression(
        text,
      )}</span>`,
      font: `Pretendard Std ${weight}`,
      fontfile: resolve(FONT_DIRECTORY, `PretendardStd-${weight}.ttf`),
      width: TEXT_WIDTH,
      height: bottom - top,
      align: 'centre',
      rgba: true,
    },
  })
    .png()
    .toBuffer({resolveWithObject: true});
  return `<image x="${(PAPER.width - info.width) / 2}" y="${
    (top + bottom - info.height) / 2
  }"
    width="${info.width}" height="${
    info.height
  }" href="data:image/png;base64,${data.toString('base64')}"/>`;
}

function drawWindow(
  {window: [topColor, bottomColor]}: Style,
  index: number,
): string {
  const lamps = [0, 1, 2, 3].map(
    lampIndex =>
      `<circle cx="${(index * 170 + lampIndex * 330) % PHOTO.width}" cy="${
        70 + ((index + lampIndex) % 3) * 45
      }" r="70"/>`,
  );
  return `<linearGradient id="window" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <radialGradient id="lamp">
      <stop offset="0.25" stop-color="#FFE9B8" stop-opacity="0.5"/><stop offset="1" stop-color="#FFE9B8" stop-opacity="0"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#window)"/>
    <g fill="url(#lamp)">${lamps.join('')}</g>
    <path opacity="0.12" d="M-50 840h1300v200H-50zM60 610h130v230H60zM1010 540h120v300h-120z"/>
    <path fill="white" opacity="0.13" d="M430 0h210L190 1000H-20zM690 0h50L290 1000h-50z"/>`;
}

/** Renders a paper sign taped to a shop window, as a JPEG. `index` selects the colours. */
export async function renderSignPhoto(
  {title, body, phone, email}: SampleNotice,
  index: number,
): Promise<Buffer> {
  const style = STYLES[index % STYLES.length] ?? STYLES[0];
  const details = [body.split('\n')[0], phone, email].filter(
    line => line !== undefined,
  );
  const detailsTop = PAPER.height - 60 - 62 * details.length;
  const paperSize = `width="${PAPER.width}" height="${PAPER.height}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${
    PHOTO.width
  }" height="${PHOTO.height}">
    <filter id="blur"><feGaussianBlur stdDeviation="12"/></filter>
    ${drawWindow(style, index)}
    <g transform="translate(${PHOTO.width / 2} ${PHOTO.height / 2}) rotate(${
    style.angle
  }) translate(${-PAPER.width / 2} ${-PAPER.height / 2})">
      <rect y="18" ${paperSize} opacity="0.45" filter="url(#blur)"/>
      <rect ${paperSize} fill="${style.paper}"/>
      ${await drawText(
        title.toUpperCase(),
        'ExtraBold',
        style,
        70,
        detailsTop - 60,
      )}
      ${await drawText(
        details.join('\n'),
        'SemiBold',
        style,
        detailsTop,
        PAPER.height - 70,
      )}
      <g fill="#F3EBD3" opacity="0.6">
        <rect x="-60" y="-6" width="130" height="44" transform="rotate(-38)"/>
        <rect x="-70" y="-6" width="130" height="44" transform="translate(${
          PAPER.width
        }) rotate(38)"/>
      </g>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({quality: 90}).toBuffer();
}
