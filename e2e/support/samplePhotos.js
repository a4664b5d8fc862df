// Sample images, and orders with uploaded photos.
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
