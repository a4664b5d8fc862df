import {useFullPhoto} from '@smetka/core/hooks/photos/useFullPhoto';
import ImageOff from 'lucide-react-native/icons/image-off';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {fitContainer, useImageResolution} from 'react-native-zoom-toolkit';
import {ThemedText} from '~components/Common';
import useTheme from '~theme/useTheme';

// The gallery limits panning to the bounds of its child, so the view has the image's proportions.
const FittedImage = ({uri, containerSize, onError}) => {
  const {resolution = containerSize} = useImageResolution({uri});
  return (
    <Image
      testID="photo-slide"
      source={{uri}}
      resizeMode="contain"
      // By default Android decodes a local file at the size of its view, which blurs the zoom.
      resizeMethod="scale"
      fadeDuration={0}
      onError={onError}
      style={fitContainer(resolution.width / resolution.height, containerSize)}
    />
  );
};

const PhotoSlide = ({photo, containerSize}) => {
  const {colors} = useTheme();
  const {uri, errorText, handleDecodeError} = useFullPhoto(photo);
  if (uri) {
    return (
      <FittedImage
        uri={uri}
        containerSize={containerSize}
        onError={handleDecodeError}
      />
    );
  }
  return (
    <View style={[styles.placeholder, containerSize]}>
      {errorText ? (
        <>
          <ImageOff size={40} color={colors.secondaryText} />
          <ThemedText color="secondaryText" align="center">
            {errorText}
          </ThemedText>
        </>
      ) : (
        <ActivityIndicator color={colors.text} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 32,
  },
});

export default PhotoSlide;
