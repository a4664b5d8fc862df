import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {listPhotos} from '../../redux/selectors/photoSelectors.js';
import {selectOrderGroup} from '../../redux/selectors/recordSelectors.js';
import {filterByTag} from './photoOptions.js';

const NO_PHOTOS = [];

/**
 * Pages through the photos that had `tag` when the viewer opened, so that a retagged photo stays on screen.
 * When the open photo is deleted, the next one opens. `onClose` is called when none remains.
 */
export function usePhotoViewer({orderId, photoId, tag, onClose}) {
  const {t} = useTranslation();
  const group = useSelector(state => selectOrderGroup(state, orderId));
  const allPhotos = group ? listPhotos(group) : NO_PHOTOS;
  const [positionsById] = useState(
    () =>
      new Map(
        filterByTag(allPhotos, tag).map(({id}, position) => [id, position]),
      ),
  );
  const [openId, setOpenId] = useState(photoId);
  const photos = useMemo(
    () => allPhotos.filter(({id}) => positionsById.has(id)),
    [allPhotos, positionsById],
  );
  const precedingCount = photos.filter(
    ({id}) => positionsById.get(id) < positionsById.get(openId),
  ).length;
  const index = Math.min(precedingCount, photos.length - 1);
  const isEmpty = photos.length === 0;
  const closeViewer = useEffectEvent(onClose);

  useEffect(() => {
    if (isEmpty) {
      closeViewer();
    }
  }, [isEmpty]);

  return {
    photos,
    index,
    photo: photos[index],
    positionText: t('photos.viewer.position', {
      number: index + 1,
      totalCount: photos.length,
    }),
    /** Ignores an index that is out of range. */
    openIndex: nextIndex =>
      setOpenId(currentId => photos[nextIndex]?.id ?? currentId),
  };
}
