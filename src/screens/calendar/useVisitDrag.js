// Long-press drag of a visit, tracked on the UI thread. The gesture belongs to the grid's viewport
// instead of a block, so it continues when the page under the pointer changes.
import {useRescheduleVisit} from '@smetka/core/hooks/calendar/useRescheduleVisit';
import {
  buildVisitTimes,
  countVisitMinutes,
  getTimestampAtMinute,
} from '@smetka/domain/visits';
import {useRef, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  HOUR_LABEL_WIDTH,
  findFrameIndex,
  getDragTarget,
  isOnResizeEdge,
  isSameTarget,
  layOutBlocks,
} from './gridGeometry';

const LONG_PRESS_MS = 300;

const INITIAL_TARGET = {dayIndex: 0, startMinute: 0, endMinute: 0};

function getGridPoint({x, y}, scrollY) {
  'worklet';
  return {x: x - HOUR_LABEL_WIDTH, y: y + scrollY};
}

function getDroppedTimes(visit, date, {startMinute, endMinute}, isResize) {
  return isResize
    ? {
        starts_at: visit.starts_at,
        ends_at: getTimestampAtMinute(date, endMinute),
      }
    : buildVisitTimes(
        getTimestampAtMinute(date, startMinute),
        countVisitMinutes(visit),
      );
}

/**
 * `draggedBlock` is set from the long press until the visit is saved. The shared value `target` is where
 * the visit would be dropped, and `drag` is `{frame, origin, isResize, pointer}` while the pointer is down.
 */
const useVisitDrag = ({days, columnWidth, scrollOffset}) => {
  const rescheduleVisit = useRescheduleVisit();
  const [draggedBlock, setDraggedBlock] = useState(null);
  // A quick release arrives before the render that follows the long press.
  const draggedBlockRef = useRef(null);
  const drag = useSharedValue(null);
  const target = useSharedValue(INITIAL_TARGET);

  const blocks = layOutBlocks(days, columnWidth);
  const frames = blocks.map(block => block.frame);
  const columns = {columnWidth, dayCount: days.length};

  const handleStart = blockIndex => {
    draggedBlockRef.current = blocks[blockIndex];
    setDraggedBlock(draggedBlockRef.current);
  };

  const handleEnd = async (dropTarget, isResize, isReleased) => {
    const {visit, endMs} = draggedBlockRef.current.row;
    draggedBlockRef.current = null;
    const times = getDroppedTimes(
      visit,
      days[dropTarget.dayIndex].date,
      dropTarget,
      isResize,
    );
    if (isReleased && Date.parse(times.ends_at) !== endMs) {
      await rescheduleVisit(visit, times);
    }
    // Another drag may have started during the save.
    setDraggedBlock(draggedBlockRef.current);
  };

  // Auto-scroll changes the target under a pointer that does not move.
  useAnimatedReaction(
    () => {
      const state = drag.get();
      return (
        state &&
        getDragTarget(
          state,
          getGridPoint(state.pointer, scrollOffset.get()),
          columns,
        )
      );
    },
    nextTarget => {
      if (nextTarget && !isSameTarget(nextTarget, target.get())) {
        target.set(nextTarget);
      }
    },
  );

  const gesture = Gesture.Pan()
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onTouchesDown(({changedTouches}, stateManager) => {
      const point = getGridPoint(changedTouches[0], scrollOffset.get());
      if (findFrameIndex(frames, point) === -1) {
        stateManager.fail();
      }
    })
    .onStart(({x, y}) => {
      const origin = getGridPoint({x, y}, scrollOffset.get());
      const blockIndex = findFrameIndex(frames, origin);
      if (blockIndex !== -1) {
        const frame = frames[blockIndex];
        const pointer = {x, y, translationX: 0, translationY: 0};
        target.set(frame);
        drag.set({
          frame,
          origin,
          pointer,
          isResize: isOnResizeEdge(frame, origin.y),
        });
        scheduleOnRN(handleStart, blockIndex);
      }
    })
    .onUpdate(({x, y, translationX, translationY}) => {
      const state = drag.get();
      if (state) {
        drag.set({...state, pointer: {x, y, translationX, translationY}});
      }
    })
    .onEnd((_event, isReleased) => {
      const state = drag.get();
      if (state) {
        const point = getGridPoint(state.pointer, scrollOffset.get());
        target.set(getDragTarget(state, point, columns));
        drag.set(null);
        scheduleOnRN(handleEnd, target.get(), state.isResize, isReleased);
      }
    });

  return {gesture, draggedBlock, drag, target};
};

export default useVisitDrag;
