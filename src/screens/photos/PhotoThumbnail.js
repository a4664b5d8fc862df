import {usePhotoUri} from '@smetka/core/hooks/photos/usePhotoUri';
import {RADII} from '@smetka/core/tokens';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import {Image, StyleSheet, View} from 'react-native';
import useTheme from '~theme/useTheme';

/** A square image of `photo`, with `children` drawn over it. */
const PhotoThumbnail = ({photo, style, children}) => {
  const {colors} = useTheme();
  const {uri, errorCode, handleDecodeError} = usePhotoUri(photo, 'thumbnail');
  const ErrorIcon = errorCode === 'image_undecodable' ? ImageOff : CloudOff;
  return (
    <View style={[styles.frame, {backgroundColor: colors.border}, style]}>
      {uri && (
        <Image
          testID="photo-thumbnail"
          source={{uri}}
          // The file can be a full-size original, which Android would otherwise decode whole.
          resizeMethod="resize"
          onError={handleDecodeError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {errorCode && <ErrorIcon size={24} color={colors.secondaryText} />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
});

export default PhotoThumbnail;
