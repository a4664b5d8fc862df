// Positions in the hour grid. `x` counts from the first day column and `y` from the top of the scrolled content.
// The functions marked 'worklet' also run on the UI thread, so they call only each other.
import {assignLanes} from '@smetka/domain/calendar';
import {
  DAY_MINUTES,
  HOUR_MINUTES,
  VISIT_STEP_MINUTES,
  getMinuteOfDay,
} from '@smetka/domain/visits';

export const HOUR_HEIGHT = 48;
export const HOUR_LABEL_WIDTH = 42;
// Keeps the label of 0:00 inside the grid.
const VERTICAL_PADDING = 12;
export const GRID_HEIGHT = 24 * HOUR_HEIGHT + 2 * VERTICAL_PADDING;

const MINUTE_HEIGHT = HOUR_HEIGHT / HOUR_MINUTES;
const MIN_BLOCK_HEIGHT = HOUR_HEIGHT / 2;
const RESIZE_EDGE_HEIGHT = 20;
const SLOT_MINUTES = 30;

function clampValue(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getMinuteY(minute) {
  'worklet';
  return (
    VERTICAL_PADDING +
    Math.round(clampValue(minute, 0, DAY_MINUTES) * MINUTE_HEIGHT)
  );
}

export function getVerticalBounds({startMinute, endMinute}) {
  'worklet';
  const top = getMinuteY(startMinute);
  return {top, bottom: Math.max(getMinuteY(endMinute), top + MIN_BLOCK_HEIGHT)};
}

/** Returns the first minute of the half-hour slot at `y`. */
export function getSlotMinute(y) {
  const slotIndex = Math.floor(
    (y - VERTICAL_PADDING) / MINUTE_HEIGHT / SLOT_MINUTES,
  );
  return clampValue(slotIndex * SLOT_MINUTES, 0, DAY_MINUTES - SLOT_MINUTES);
}

/**
 * Returns a block `{key, date, row, frame}` for each visit on each of `days`. A frame holds only
 * numbers, so it is cheap to copy to the UI thread. Its minutes lie outside the day when the visit does.
 */
export function layOutBlocks(days, columnWidth) {
  return days.flatMap(({date, visitRows}, dayIndex) => {
    const intervals = visitRows.map(row => {
      const minutes = {
        startMinute: getMinuteOfDay(row.startMs, date),
        endMinute: getMinuteOfDay(row.endMs, date),
      };
      return {row, ...minutes, ...getVerticalBounds(minutes)};
    });
    return assignLanes(intervals).map(
      ({row, laneIndex, laneCount, ...interval}) => {
        const width = columnWidth / laneCount;
        const left = dayIndex * columnWidth + laneIndex * width;
        return {
          key: `${row.id}/${date}`,
          date,
          row,
          frame: {...interval, dayIndex, left, width},
        };
      },
    );
  });
}

export function findFrameIndex(frames, {x, y}) {
  'worklet';
  return frames.findIndex(
    ({left, width, top, bottom}) =>
      x >= left && x < left + width && y >= top && y < bottom,
  );
}

export function isOnResizeEdge({top, bottom, endMinute}, y) {
  'worklet';
  return (
    endMinute <= DAY_MINUTES &&
    y >= bottom - Math.min(RESIZE_EDGE_HEIGHT, (bottom - top) / 3)
  );
}

// A visit at 10:10 keeps its time until the pointer has moved half a step.
function snapMinute(minute, distanceY) {
  'worklet';
  const minuteCount = distanceY / MINUTE_HEIGHT;
  return Math.abs(minuteCount) < VISIT_STEP_MINUTES / 2
    ? minute
    : Math.round((minute + minuteCount) / VISIT_STEP_MINUTES) *
        VISIT_STEP_MINUTES;
}

/** Returns the `{dayIndex, startMinute, endMinute}` of `frame` after a drag from `origin` to `point`. */
export function getDragTarget(
  {frame, origin, isResize},
  point,
  {columnWidth, dayCount},
) {
  'worklet';
  const distanceY = point.y - origin.y;
  if (isResize) {
    return {
      dayIndex: frame.dayIndex,
      startMinute: frame.startMinute,
      endMinute: clampValue(
        snapMinute(frame.endMinute, distanceY),
        Math.min(
          Math.max(frame.startMinute, 0) + VISIT_STEP_MINUTES,
          frame.endMinute,
        ),
        DAY_MINUTES,
      ),
    };
  }
  const minuteCount = frame.endMinute - frame.startMinute;
  const startMinute = clampValue(
    snapMinute(frame.startMinute, distanceY),
    frame.startMinute < 0
      ? Math.min(VISIT_STEP_MINUTES - minuteCount, frame.startMinute)
      : 0,
    Math.max(DAY_MINUTES - VISIT_STEP_MINUTES, frame.startMinute),
  );
  return {
    dayIndex: clampValue(Math.floor(point.x / columnWidth), 0, dayCount - 1),
    startMinute,
    endMinute: startMinute + minuteCount,
  };
}

export function isSameTarget(left, right) {
  'worklet';
  return (
    left.dayIndex === right.dayIndex &&
    left.startMinute === right.startMinute &&
    left.endMinute === right.endMinute
  );
}
