import {PHOTO_TAGS} from '@smetka/domain/enums';

export const getTagOptions = t =>
  PHOTO_TAGS.map(tag => ({value: tag, label: t(`photos.tags.${tag}`)}));

/** A null `tag` matches every photo. */
export const filterByTag = (photos, tag) =>
  tag ? photos.filter(photo => photo.tag === tag) : photos;
