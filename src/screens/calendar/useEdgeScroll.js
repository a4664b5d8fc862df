import {useEffect} from 'react';
import {
  clamp,
  scrollTo,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {GRID_HEIGHT} from './gridGeometry';

const SCROLL_EDGE_HEIGHT = 56;
const MAX_SCROLL_POINTS_PER_MS = 0.5;
const PAGE_EDGE_WIDTH = 18;
const PAGE_DELAY_MS = 800;
const MIN_TRANSLATION = 10;

/**
 * Returns how deep `position` is in an edge zone: from -1 at the start of `size` to 1 at its end.
 * The pointer must have moved towards that edge, so picking up a visit beside it scrolls nothing.
 */
function getEdgeDepth({position, translation, size, edgeSize}) {
  'worklet';
  if (Math.abs(translation) < MIN_TRANSLATION) {
    return 0;
  }
  return translation < 0
    ? clamp((position - edgeSize) / edgeSize, -1, 0)
    : clamp((position - size + edgeSize) / edgeSize, 0, 1);
}

/** During a drag, scrolls the hours at the viewport's top and bottom, and turns the page after a pause at its sides. */
const useEdgeScroll = ({
  isDragging,
  drag,
  scrollRef,
  scrollOffset,
  viewportWidth,
  viewportHeight,
  shiftPeriod,
}) => {
  const edgeTimeMs = useSharedValue(0);

  const frameCallback = useFrameCallback(({timeSincePreviousFrame}) => {
    const state = drag.get();
    if (!state || timeSincePreviousFrame === null) {
      edgeTimeMs.set(0);
      return;
    }
    const {x, y, translationX, translationY} = state.pointer;

    const depthY = getEdgeDepth({
      position: y,
      translation: translationY,
      size: viewportHeight.get(),
      edgeSize: SCROLL_EDGE_HEIGHT,
    });
    if (depthY !== 0) {
      const distance =
        depthY * MAX_SCROLL_POINTS_PER_MS * timeSincePreviousFrame;
      scrollOffset.set(
        clamp(
          scrollOffset.get() + distance,
          0,
          Math.max(GRID_HEIGHT - viewportHeight.get(), 0),
        ),
      );
      scrollTo(scrollRef, 0, scrollOffset.get(), false);
    }

    const depthX = getEdgeDepth({
      position: x,
      translation: translationX,
      size: viewportWidth,
      edgeSize: PAGE_EDGE_WIDTH,
    });
    edgeTimeMs.set(
      depthX === 0 || state.isResize
        ? 0
        : edgeTimeMs.get() + timeSincePreviousFrame,
    );
    if (edgeTimeMs.get() >= PAGE_DELAY_MS) {
      edgeTimeMs.set(0);
      scheduleOnRN(shiftPeriod, Math.sign(depthX));
    }
  }, false);

  useEffect(
    () => frameCallback.setActive(isDragging),
    [frameCallback, isDragging],
  );
};

export default useEdgeScroll;
