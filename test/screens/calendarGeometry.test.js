import {getDragTarget, isOnResizeEdge} from '~screens/calendar/gridGeometry';

const COLUMNS = {columnWidth: 50, dayCount: 7};
const ORIGIN = {x: 75, y: 500};

/** Drags a Tuesday visit. An hour is 48 points high. */
function dragVisit({
  startMinute = 600,
  endMinute = 720,
  distanceX = 0,
  distanceY = 0,
  isResize = false,
}) {
  return getDragTarget(
    {frame: {dayIndex: 1, startMinute, endMinute}, origin: ORIGIN, isResize},
    {x: ORIGIN.x + distanceX, y: ORIGIN.y + distanceY},
    COLUMNS,
  );
}

test('a moved visit snaps to a quarter of an hour and keeps its duration', () => {
  expect(dragVisit({startMinute: 610, distanceX: 100, distanceY: 50})).toEqual({
    dayIndex: 3,
    startMinute: 675,
    endMinute: 785,
  });
});

test('a visit that is only held keeps a time between the steps', () => {
  expect(dragVisit({startMinute: 610, distanceY: 3}).startMinute).toBe(610);
});

test('a visit stays inside the grid', () => {
  expect(dragVisit({distanceX: -900, distanceY: -900})).toEqual({
    dayIndex: 0,
    startMinute: 0,
    endMinute: 120,
  });
});

test('the part after midnight moves the whole visit', () => {
  expect(
    dragVisit({startMinute: -120, endMinute: 180, distanceY: -48}),
  ).toEqual({dayIndex: 1, startMinute: -180, endMinute: 120});
});

test('resizing leaves at least 15 minutes', () => {
  expect(dragVisit({isResize: true, distanceY: -400}).endMinute).toBe(615);
});

test('a block that continues on the next day has no resize edge', () => {
  expect(isOnResizeEdge({top: 1000, bottom: 1164, endMinute: 1560}, 1160)).toBe(
    false,
  );
});
