import {Box} from '@mantine/core';
import {usePhotoUri} from '@smetka/core/hooks/photos/usePhotoUri';
import {CloudOff, ImageOff} from 'lucide-react';
import classes from './photos.module.css';

/** A square image of `photo`, with `children` drawn over it. */
const PhotoThumbnail = ({photo, children, ...boxProps}) => {
  const {uri, errorCode, handleDecodeError} = usePhotoUri(photo, 'thumbnail');
  const ErrorIcon = errorCode === 'image_undecodable' ? ImageOff : CloudOff;
  return (
    <Box className={classes.thumbnail} {...boxProps}>
      {uri && (
        <img
          src={uri}
          alt=""
          decoding="async"
          draggable={false}
          onError={handleDecodeError}
        />
      )}
      {errorCode && <ErrorIcon size={24} />}
      {children}
    </Box>
  );
};

export default PhotoThumbnail;
