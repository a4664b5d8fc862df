// The order card's photo grid. Its filter is the route parameter `photoTag`, which CameraButton reads too.
import {useNavigation, useRoute} from '@react-navigation/native';
import {useAddPhotos} from '@smetka/core/hooks/photos/useAddPhotos';
import {usePhotoGrid} from '@smetka/core/hooks/photos/usePhotoGrid';
import {buildPhotoRows} from '@smetka/core/photos/photoRows';
import Camera from 'lucide-react-native/icons/camera';
import Eye from 'lucide-react-native/icons/eye';
import Images from 'lucide-react-native/icons/images';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyPlaceholder, IconLabel} from '~components/Common';
import PhotoRow from './PhotoRow';
import PhotoTile from './PhotoTile';
import TagFilter from './TagFilter';

const createRow = type => ({key: type, type});

const buildRows = ({hasFilter, photos}) => [
  ...(hasFilter ? [createRow('filter')] : []),
  ...buildPhotoRows(photos),
  createRow(photos.length > 0 ? 'summary' : 'empty'),
];

const usePhotosSection = (group, {isOpen}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {photoTag: tag = null} = useRoute().params;
  const orderId = group.order.id;
  const grid = usePhotoGrid(group, tag);
  const {takePhoto, pickPhotos, isAdding} = useAddPhotos(group, {
    filterTag: tag,
  });
  const openPhoto = useCallback(
    photoId => navigation.navigate('PhotoViewer', {orderId, photoId, tag}),
    [navigation, orderId, tag],
  );
  const renderPhoto = photo => <PhotoTile photo={photo} onPress={openPhoto} />;

  const renderRow = ({type, photos}) => {
    switch (type) {
      case 'filter':
        return (
          <TagFilter
            options={grid.filterOptions}
            value={tag}
            onChange={photoTag => navigation.setParams({photoTag})}
          />
        );
      case 'empty':
        return (
          <EmptyPlaceholder
            icon={Camera}
            {...grid.emptyTexts}
            action={{
              label: t('photos.add.camera'),
              variant: 'secondary',
              onPress: takePhoto,
            }}
          />
        );
      case 'summary':
        return (
          <View style={styles.summary}>
            <IconLabel icon={Eye} text={grid.visibilityText} />
            {grid.limitText && (
              <IconLabel icon={Images} text={grid.limitText} />
            )}
          </View>
        );
      default:
        return <PhotoRow photos={photos} renderPhoto={renderPhoto} />;
    }
  };

  return {
    key: 'photos',
    label: t('orders.sections.photos'),
    count: grid.totalCount,
    rows: isOpen ? buildRows(grid) : [],
    renderRow,
    action: {
      label: t('photos.add.gallery'),
      icon: Images,
      isLoading: isAdding,
      onPress: pickPhotos,
    },
  };
};

const styles = StyleSheet.create({
  summary: {gap: 4, paddingTop: 4},
});

export default usePhotosSection;
