import {randomBytes} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import sharp, {type Sharp} from 'sharp';
import {describe, expect, it} from 'vitest';
import {MAX_PHOTO_BYTES} from '../../src/photos/schemas.js';
import {publishNotice, requestPublish} from '../support/actions.js';
import {createImage, createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

const UPRIGHT = {
  width: 160,
  height: 120,
  darkQuadrants: [true, false, false, false],
};

/** White, with a black top-left quadrant. */
async function createMarkedImage(): Promise<Sharp> {
  const mark = await createImage(80, 60).negate().png().toBuffer();
  return sharp(
    await createImage(160, 120)
      .composite([{input: mark, left: 0, top: 0}])
      .png()
      .toBuffer(),
  );
}

async function describeLayout(jpeg: Uint8Array): Promise<typeof UPRIGHT> {
  const {width, height} = await sharp(jpeg).metadata();
  const quadrants = await sharp(jpeg)
    .resize(2, 2, {fit: 'fill'})
    .greyscale()
    .raw()
    .toBuffer();
  return {
    width,
    height,
    darkQuadrants: [...quadrants].map(brightness => brightness < 128),
  };
}

function createNoise(width: number, height: number): Sharp {
  return sharp(randomBytes(width * height * 3), {
    raw: {width, height, channels: 3},
  });
}

function readHeic(): Promise<Buffer> {
  return readFile(new URL('fixtures/rotated.heic', import.meta.url));
}

async function truncateFile(file: Promise<Buffer>): Promise<Buffer> {
  const content = await file;
  return content.subarray(0, content.length * 0.9);
}

async function getStoredPhoto(photo: Buffer): Promise<Buffer> {
  const {photoUrl} = await publishNotice(server, await createUser(server), {
    photo,
  });
  return Buffer.from(await (await fetch(photoUrl ?? '')).arrayBuffer());
}

describe('an accepted photo', () => {
  it.each<[number, (image: Sharp) => Sharp]>([
    [1, image => image],
    [2, image => image.flop()],
    [3, image => image.rotate(180)],
    [4, image => image.flip()],
    [5, image => image.flip().rotate(90)],
    [6, image => image.rotate(270)],
    [7, image => image.flop().rotate(90)],
    [8, image => image.rotate(90)],
  ])(
    'with EXIF orientation %i is stored and read upright',
    async (orientation, transform) => {
      const photo = await transform(await createMarkedImage())
        .withMetadata({orientation})
        .jpeg()
        .toBuffer();

      const stored = await getStoredPhoto(photo);

      expect(await describeLayout(stored)).toEqual(UPRIGHT);
      expect(server.fakes.recognizeText).toHaveBeenCalledWith(
        stored,
        expect.anything(),
      );
    },
  );

  it('in HEIC with a rotation is stored upright', async () => {
    expect(
      await describeLayout(await getStoredPhoto(await readHeic())),
    ).toEqual(UPRIGHT);
  });

  it.each<[string, () => Promise<Buffer>]>([
    ['HEIC named sign.jpg', readHeic],
    ['WebP', () => createImage().webp().toBuffer()],
    ['PNG', () => createImage().png().toBuffer()],
    ['AVIF', () => createImage().avif().toBuffer()],
    [
      'progressive JPEG',
      () => createImage().jpeg({progressive: true}).toBuffer(),
    ],
    ['CMYK JPEG', () => createImage().toColorspace('cmyk').jpeg().toBuffer()],
    [
      'JPEG with GPS tags',
      () =>
        createImage()
          .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '47/1 30/1 0/1'}})
          .withIccProfile('p3')
          .jpeg()
          .toBuffer(),
    ],
  ])(
    'as %s becomes an ordinary JPEG without metadata',
    async (_name, createPhoto) => {
      const metadata = await sharp(
        await getStoredPhoto(await createPhoto()),
      ).metadata();

      expect(metadata).toMatchObject({
        format: 'jpeg',
        space: 'srgb',
        isProgressive: false,
      });
      expect(
        [metadata.exif, metadata.icc, metadata.xmp, metadata.iptc].filter(
          Boolean,
        ),
      ).toEqual([]);
    },
  );

  it('gets white in place of transparency', async () => {
    const photo = await createImage()
      .negate({alpha: false})
      .ensureAlpha(0)
      .png()
      .toBuffer();

    expect(
      (await describeLayout(await getStoredPhoto(photo))).darkQuadrants,
    ).not.toContain(true);
  });

  it.each([
    [24, 6000, 4000],
    [54, 9000, 6000],
  ])('of %i megapixels is scaled down', async (_megapixels, width, height) => {
    const stored = await getStoredPhoto(
      await createImage(width, height).jpeg().toBuffer(),
    );

    expect(await sharp(stored).metadata()).toMatchObject({
      width: 2048,
      height: 1365,
    });
  });

  it('can be larger than 15 MB', async () => {
    const photo = await createNoise(2400, 2400)
      .png({compressionLevel: 0})
      .toBuffer();

    expect(photo.length).toBeGreaterThan(15 * 1024 * 1024);
    expect(
      (await requestPublish(server, await createUser(server), {photo})).status,
    ).toBe(201);
  });
});

describe('a refused photo', () => {
  it.each<[string, number, string, () => Buffer | Promise<Buffer>]>([
    ['an empty file', 400, 'photoEmpty', () => Buffer.alloc(0)],
    ['a text file', 415, 'photoUnsupported', () => Buffer.from('Not a photo')],
    [
      'an SVG',
      415,
      'photoUnsupported',
      () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
    ],
    [
      'a truncated JPEG',
      400,
      'photoCorrupt',
      () => truncateFile(createNoise(200, 200).jpeg().toBuffer()),
    ],
    [
      'a truncated PNG',
      400,
      'photoCorrupt',
      () => truncateFile(createNoise(200, 200).png().toBuffer()),
    ],
    [
      'a truncated HEIC',
      400,
      'photoCorrupt',
      async () => (await readHeic()).subarray(0, 520),
    ],
    [
      'too many bytes',
      413,
      'photoTooLarge',
      () => Buffer.alloc(MAX_PHOTO_BYTES + 1),
    ],
    [
      'too many pixels',
      413,
      'photoTooManyPixels',
      () => createImage(9000, 8000).jpeg().toBuffer(),
    ],
  ])(
    'such as %s gets %i %s and leaves nothing behind',
    async (_name, status, code, createPhoto) => {
      const response = await requestPublish(server, await createUser(server), {
        photo: await createPhoto(),
      });

      expect([response.status, response.body.code]).toEqual([status, code]);
      expect(await server.query('SELECT FROM notices')).toEqual([]);
      expect(await server.listMediaFiles()).toEqual([]);
    },
  );
});
