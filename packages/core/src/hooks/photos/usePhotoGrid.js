import {FREE_PHOTO_LIMIT} from '@smetka/domain/plan';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {listPhotos} from '../../redux/selectors/photoSelectors.js';
import {selectIsPro} from '../../redux/selectors/planSelectors.js';
import {filterByTag, getTagOptions} from './photoOptions.js';

/** Returns the photos of `group` that have `tag` (null for all), the filter's options and the grid's texts. */
export function usePhotoGrid(group, tag) {
  const {t} = useTranslation();
  const isPro = useSelector(selectIsPro);
  const allPhotos = listPhotos(group);

  return useMemo(() => {
    const totalCount = allPhotos.length;
    const visibleCount = allPhotos.filter(
      photo => photo.is_client_visible,
    ).length;
    return {
      totalCount,
      photos: filterByTag(allPhotos, tag),
      hasFilter: totalCount > 0 || tag !== null,
      filterOptions: [
        {value: null, label: t('common.all')},
        ...getTagOptions(t),
      ].map(option => ({
        ...option,
        count:
          (option.value && filterByTag(allPhotos, option.value).length) ||
          undefined,
      })),
      visibilityText: t('photos.visibleCount', {visibleCount, totalCount}),
      limitText: isPro
        ? null
        : t('photos.freeUsage', {totalCount, limit: FREE_PHOTO_LIMIT}),
      emptyTexts: tag
        ? {
            title: t('photos.empty.tagTitle', {tag: t(`photos.tags.${tag}`)}),
            message: t('photos.empty.tagMessage'),
          }
        : {title: t('photos.empty.title'), message: t('photos.empty.message')},
    };
  }, [allPhotos, isPro, t, tag]);
}
