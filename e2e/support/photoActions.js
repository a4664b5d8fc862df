// Sample images, and photo steps for the phone and the web version.
import sharp from 'sharp';
import {uploadPhoto} from '../../server/test/support/media.js';

export const SAMPLE_TAGS = [
  'after',
  'after',
  'dispute',
  'detail',
  'detail',
  'before',
  'before',
];
export const SAMPLE_ORDER = {
  client: {name: 'Анна Соколова'},
  order: {title: 'Ремонт ванной', status: 'in_progress'},
  work_lines: [{name: 'Укладка плитки', qty: 28, price_kopecks: 240_000}],
};

/** Draws a tiled wall with a window. `index` sets its color and orientation. */
function drawRoomImage(index = 0) {
  const [width, height] = index % 2 ? [900, 1200] : [1200, 900];
  const hue = (30 + index * 47) % 360;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <pattern id="tile" width="150" height="100" patternUnits="userSpaceOnUse">
      <rect width="150" height="100" fill="hsl(${hue},25%,70%)" stroke="white" stroke-width="5"/>
    </pattern>
    <rect width="100%" height="100%" fill="url(#tile)"/>
    <rect y="78%" width="100%" height="22%" fill="hsl(28,35%,42%)"/>
    <rect x="45%" y="18%" width="32%" height="36%" fill="lightcyan" stroke="white" stroke-width="24"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export async function createPhotoFile(index = 0) {
  return {
    name: `room-${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await drawRoomImage(index),
  };
}

export const NON_IMAGE_FILE = {
  name: 'notes.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('plain text'),
};

/** Stores an order with one uploaded photo for each of `tags`, in the order of the grid. */
export async function createOrderWithPhotos(
  account,
  tags,
  description = {order: {title: 'Kitchen'}},
) {
  const {orderId} = await account.createOrder({
    ...description,
    photos: tags.map((tag, index) => ({
      tag,
      taken_at: new Date(Date.UTC(2026, 0, 28 - index, 9)).toISOString(),
    })),
  });
  for (const [index, photo] of (
    await account.readRecords('photos')
  ).entries()) {
    await uploadPhoto(account, photo.id, await drawRoomImage(index));
  }
  return orderId;
}

/** Presses the button `name` and answers its picker with `files`. */
export async function choosePhotos(page, name, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', {name, exact: true}).last().click(),
  ]);
  await chooser.setFiles(files);
}

export const getPhotoTiles = page => page.getByTestId('photo-tile');

export async function countUploadedPhotos(account) {
  return (await account.readRecords('photos')).filter(
    photo => photo.storage_path,
  ).length;
}

/** Drags `files` over the web version's photo panel. Returns a function that drops them. */
export async function dragFiles(page, files) {
  const dataTransfer = await page.evaluateHandle(
    items => {
      const transfer = new DataTransfer();
      for (const {name, mimeType, bytes} of items) {
        transfer.items.add(
          new File([new Uint8Array(bytes)], name, {type: mimeType}),
        );
      }
      return transfer;
    },
    files.map(({buffer, ...file}) => ({...file, bytes: [...buffer]})),
  );
  const panel = page.getByTestId('photo-dropzone');
  await panel.dispatchEvent('dragenter', {dataTransfer});
  return () => panel.dispatchEvent('drop', {dataTransfer});
}
