import {Text} from '@mantine/core';
import {usePhotoDetails} from '@smetka/core/hooks/photos/usePhotoDetails';
import {memo} from 'react';
import ListRow from '../../components/ListRow';
import PhotoThumbnail from './PhotoThumbnail';
import PhotoViewer from './PhotoViewer';

/** A row of the sync page. It opens the viewer, which has the photo's actions. */
const UnsentPhotoRow = ({photo, onOpenEditor}) => {
  const {title, orderTitle, status} = usePhotoDetails(photo);
  return (
    <ListRow
      leading={<PhotoThumbnail photo={photo} w={52} flex="none" />}
      title={title}
      subtitle={orderTitle}
      onClick={() =>
        onOpenEditor(PhotoViewer, {orderId: photo.order_id, photoId: photo.id})
      }>
      {status && (
        <Text size="sm" c={status.tone}>
          {status.text}
        </Text>
      )}
    </ListRow>
  );
};

export default memo(UnsentPhotoRow);
