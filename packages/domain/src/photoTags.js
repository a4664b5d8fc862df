// The tag of a new photo, and what a change of tag does to its visibility.
import {isClientVisiblePhotoTag} from './tables.js';

const DEFAULT_TAGS_BY_STATUS = {
  new: 'before',
  scheduled: 'before',
  in_progress: 'detail',
  completed: 'after',
  cancelled: 'detail',
};

export function getDefaultPhotoTag(order) {
  return DEFAULT_TAGS_BY_STATUS[order.status];
}

/** Returns the fields that give `photo` a new `tag`. Visibility follows the tag, unless the owner hid the photo. */
export function getRetagFields(photo, tag) {
  if (tag === photo.tag) {
    return {};
  }
  const isHiddenByOwner =
    isClientVisiblePhotoTag(photo.tag) && !photo.is_client_visible;
  return {
    tag,
    is_client_visible: isClientVisiblePhotoTag(tag) && !isHiddenByOwner,
  };
}
