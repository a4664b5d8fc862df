import {UnstyledButton} from '@mantine/core';
import {usePhotoDetails} from '@smetka/core/hooks/photos/usePhotoDetails';
import {Eye} from 'lucide-react';
import {memo} from 'react';
import {getToneStyle} from '../../components/toneStyle';
import PhotoThumbnail from './PhotoThumbnail';
import classes from './photos.module.css';
import {STATUS_ICONS} from './statusIcons';

const PhotoTile = ({photo, onOpen}) => {
  const {status, tagLabel, accessibleName} = usePhotoDetails(photo);
  const StatusIcon = STATUS_ICONS[status?.kind];
  return (
    <UnstyledButton
      data-testid="photo-tile"
      aria-label={accessibleName}
      title={accessibleName}
      className={classes.tile}
      onClick={() => onOpen(photo.id)}>
      <PhotoThumbnail photo={photo}>
        {status && (
          <span className={classes.status} style={getToneStyle(status.tone)}>
            <StatusIcon size={14} />
            {status.kind === 'uploading' && `${status.percent}%`}
          </span>
        )}
        <span className={classes.tag}>
          {photo.is_client_visible && <Eye size={14} />}
          {tagLabel}
        </span>
      </PhotoThumbnail>
    </UnstyledButton>
  );
};

export default memo(PhotoTile);
