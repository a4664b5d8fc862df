import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gallery} from 'react-native-zoom-toolkit';
import PhotoSlide from './PhotoSlide';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const getPhotoId = photo => photo.id;

/** Swipe, pinch and double tap. `viewer` is the result of usePhotoViewer. */
const PhotoPager = ({
  viewer: {photos, index, positionText, openIndex},
  label,
  onSwipeDown,
}) => {
  const galleryRef = useRef(null);
  const [size, setSize] = useState(null);
  const handleAccessibilityAction = ({nativeEvent: {actionName}}) =>
    galleryRef.current.setIndex(index + (actionName === 'increment' ? 1 : -1));
  return (
    <View
      testID="photo-pager"
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={positionText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={({nativeEvent: {layout}}) =>
        setSize({width: layout.width, height: layout.height})
      }
      style={styles.pager}>
      {size?.height > 0 && (
        <Gallery
          // The gallery keeps its own index, which a deletion invalidates.
          key={photos.length}
          ref={galleryRef}
          data={photos}
          keyExtractor={getPhotoId}
          initialIndex={index}
          windowSize={3}
          gap={16}
          tapOnEdgeToItem={false}
          renderItem={photo => (
            <PhotoSlide photo={photo} containerSize={size} />
          )}
          onIndexChange={openIndex}
          onSwipe={direction =>
            direction === 'down' &&
            galleryRef.current.getState().scale === 1 &&
            onSwipeDown()
          }
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({pager: {flex: 1}});

export default PhotoPager;
