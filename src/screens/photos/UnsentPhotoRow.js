import {useNavigation} from '@react-navigation/native';
import {usePhotoDetails} from '@smetka/core/hooks/photos/usePhotoDetails';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {CardSegment, IconLabel, ListRow} from '~components/Common';
import PhotoThumbnail from './PhotoThumbnail';
import {STATUS_ICONS} from './statusIcons';

/** A row of the sync screen. It opens the viewer, which has the photo's actions. */
const UnsentPhotoRow = ({photo, isFirst, isLast}) => {
  const navigation = useNavigation();
  const {title, orderTitle, status} = usePhotoDetails(photo);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        hasChevron
        leading={<PhotoThumbnail photo={photo} style={styles.thumbnail} />}
        title={title}
        subtitle={orderTitle}
        subtitleLineCount={1}
        onPress={() =>
          navigation.navigate('PhotoViewer', {
            orderId: photo.order_id,
            photoId: photo.id,
          })
        }>
        {status && (
          <IconLabel
            icon={STATUS_ICONS[status.kind]}
            color={status.tone}
            text={status.text}
          />
        )}
      </ListRow>
    </CardSegment>
  );
};

const styles = StyleSheet.create({thumbnail: {width: 52}});

export default memo(UnsentPhotoRow);
