// The order and sections of one variant's lines. Each function takes the lines in display order and
// returns them in their new order. A line whose `sort` and `section` did not change keeps its identity.
import {groupBy} from './collections.js';

const MIN_SORT_STEP = 1e-6;

const groupBySection = lines => [
  ...groupBy(lines, line => line.section).values(),
];
const clearSortKey = line => ({...line, sort: null});

/** Returns `lines` in display order: each section is contiguous, at the position of its first line. */
export function orderLinesBySection(lines) {
  return groupBySection(lines).flat();
}

/** Returns the sections of `lines` in display order. '' is the section of lines without one. */
export function getSectionNames(lines) {
  return [...new Set(lines.map(line => line.section))];
}

/** Returns the section that a new line joins unless the user picks another. */
export function getLastSection(lines) {
  return lines[lines.length - 1]?.section ?? '';
}

/** Returns `keys` with each run of nulls spread evenly between its neighbours. */
function interpolateSortKeys(keys) {
  const filledKeys = [...keys];
  for (let start = 0; start < keys.length; start++) {
    if (filledKeys[start] === null) {
      let end = start;
      while (keys[end] === null) {
        end++;
      }
      const stepCount = end - start + 1;
      const lowerKey = keys[start - 1] ?? (keys[end] ?? stepCount) - stepCount;
      const step = ((keys[end] ?? lowerKey + stepCount) - lowerKey) / stepCount;
      for (let index = start; index < end; index++) {
        filledKeys[index] = lowerKey + step * (index - start + 1);
      }
    }
  }
  return filledKeys;
}

/** Fills in each null `sort`. All lines are renumbered only when their keys would not ascend. */
function assignSortKeys(lines) {
  const keys = interpolateSortKeys(lines.map(line => line.sort));
  const isAscending = keys.every(
    (key, index) => index === 0 || key - keys[index - 1] >= MIN_SORT_STEP,
  );
  return lines.map((line, index) => {
    const sort = isAscending ? keys[index] : index + 1;
    return sort === line.sort ? line : {...line, sort};
  });
}

/** Inserts `newLines` at `index`. */
export function insertLines(lines, newLines, index) {
  return assignSortKeys(
    orderLinesBySection([
      ...lines.slice(0, index),
      ...newLines.map(clearSortKey),
      ...lines.slice(index),
    ]),
  );
}

/** Adds each of `newLines` at the end of its section. A new section comes last. */
export function appendLines(lines, newLines) {
  return insertLines(lines, newLines, lines.length);
}

/** Moves the line `lineId` before or after the line `targetId`, into that line's section. */
export function moveLineToTarget(lines, lineId, {targetId, isAfter}) {
  const movedLine = lines.find(line => line.id === lineId);
  const otherLines = lines.filter(line => line !== movedLine);
  const targetIndex = otherLines.findIndex(line => line.id === targetId);
  if (!movedLine || targetIndex === -1) {
    return lines;
  }
  const {section} = otherLines[targetIndex];
  return insertLines(
    otherLines,
    [{...movedLine, section}],
    targetIndex + (isAfter ? 1 : 0),
  );
}

/** Moves a line by `offset` (-1 or 1). At the edge of its section, it enters the adjacent section. */
export function moveLineByOffset(lines, lineId, offset) {
  const index = lines.findIndex(line => line.id === lineId);
  const neighbour = lines[index + offset];
  if (index === -1 || !neighbour) {
    return lines;
  }
  const isSameSection = neighbour.section === lines[index].section;
  return moveLineToTarget(lines, lineId, {
    targetId: neighbour.id,
    isAfter: isSameSection ? offset > 0 : offset < 0,
  });
}

/** Moves `section` past `offset` other sections: up when `offset` is negative. */
export function moveSectionByOffset(lines, section, offset) {
  const sections = groupBySection(lines);
  const index = getSectionNames(lines).indexOf(section);
  if (index === -1 || offset === 0 || !sections[index + offset]) {
    return lines;
  }
  const [movedLines] = sections.splice(index, 1);
  sections.splice(index + offset, 0, movedLines.map(clearSortKey));
  return assignSortKeys(sections.flat());
}

/** When `newSection` exists, the two sections merge. */
export function renameSection(lines, section, newSection) {
  return assignSortKeys(
    orderLinesBySection(
      lines.map(line =>
        line.section === section ? {...line, section: newSection} : line,
      ),
    ),
  );
}

/** Adds the lines of `section` again, without ids, as `newSection`. */
export function copySection(lines, section, newSection) {
  return appendLines(
    lines,
    lines
      .filter(line => line.section === section)
      .map(({id, ...line}) => ({...line, section: newSection})),
  );
}
