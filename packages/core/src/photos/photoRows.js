export const PHOTO_COLUMN_COUNT = 3;

/** Splits `photos` into the rows of a virtualized list. */
export function buildPhotoRows(photos) {
  return Array.from(
    {length: Math.ceil(photos.length / PHOTO_COLUMN_COUNT)},
    (_, index) => ({
      key: `photos-${index}`,
      type: 'photos',
      photos: photos.slice(
        index * PHOTO_COLUMN_COUNT,
        (index + 1) * PHOTO_COLUMN_COUNT,
      ),
    }),
  );
}
