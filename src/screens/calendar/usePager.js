import {addPeriods, getPeriodIndex} from '@smetka/domain/calendar';
import {useEffect, useRef} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {clamp, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const PAGE_OFFSETS = [-1, 0, 1];
const ACTIVATION_DISTANCE = 12;
// A released page counts as having moved on at its velocity for this long.
const PROJECTION_SECONDS = 0.25;
const TIMING = {duration: 200};

/** Swipe paging through the periods of `calendar`. `position` is the period index on screen, fractional during a swipe. */
const usePager = ({view, date, shiftPeriod}, pageWidth) => {
  const currentIndex = getPeriodIndex(view, date);
  const position = useSharedValue(currentIndex);
  const isReleasingRef = useRef(false);

  useEffect(() => {
    const isAdjacent = Math.abs(position.get() - currentIndex) <= 1;
    position.set(isAdjacent ? withTiming(currentIndex, TIMING) : currentIndex);
  }, [currentIndex, position]);

  const handleSwipe = pageOffset => {
    // After a slow render, `position` has settled before the release arrives as a press.
    isReleasingRef.current = true;
    setTimeout(() => {
      isReleasingRef.current = false;
    }, 0);
    if (!shiftPeriod(pageOffset)) {
      position.set(withTiming(currentIndex, TIMING));
    }
  };

  // Each GestureDetector needs its own instance.
  const createSwipeGesture = () =>
    Gesture.Pan()
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onUpdate(({translationX}) => {
        position.set(currentIndex - clamp(translationX / pageWidth, -1, 1));
      })
      .onEnd(({translationX, velocityX}, isReleased) => {
        const distance = translationX + velocityX * PROJECTION_SECONDS;
        const pageOffset = isReleased
          ? clamp(Math.round(-distance / pageWidth), -1, 1)
          : 0;
        position.set(withTiming(currentIndex + pageOffset, TIMING));
        if (pageOffset !== 0) {
          scheduleOnRN(handleSwipe, pageOffset);
        }
      });

  return {
    createSwipeGesture,
    position,
    pageWidth,
    pages: PAGE_OFFSETS.map(offset => ({
      index: currentIndex + offset,
      date: addPeriods(view, date, offset),
      isCurrent: offset === 0,
    })),
    /** Wraps a press handler so that it ignores presses on a moving page. */
    guardPress:
      handlePress =>
      (...args) => {
        if (!isReleasingRef.current && Number.isInteger(position.get())) {
          handlePress(...args);
        }
      },
  };
};

export default usePager;
