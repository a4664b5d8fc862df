// Moves the focus between cells. The rows next to the focused one are always rendered, so DOM order suffices.
import {focusCell} from './cells';

const OFFSETS_BY_KEY = {
  ArrowUp: -1,
  ArrowLeft: -1,
  ArrowDown: 1,
  ArrowRight: 1,
};

function findAdjacentCell(cell, scopeRole, selector, offset) {
  const cells = [
    ...cell.closest(`[role="${scopeRole}"]`).querySelectorAll(selector),
  ];
  return cells[cells.indexOf(cell) + offset];
}

/** Left and Right move the caret, until it is at that edge or the whole text is selected. */
function canLeaveSideways(
  {selectionStart = 0, selectionEnd = 0, value},
  offset,
) {
  const edge = offset < 0 ? 0 : value.length;
  return (
    selectionEnd - selectionStart === value.length ||
    (selectionStart === edge && selectionEnd === edge)
  );
}

function findTargetCell({
  key,
  target: cell,
  shiftKey,
  altKey,
  ctrlKey,
  metaKey,
}) {
  const columnSelector = `[data-column="${cell.dataset.column}"]`;
  const offset = OFFSETS_BY_KEY[key] ?? (shiftKey ? -1 : 1);
  if (key === 'Enter' && (ctrlKey || metaKey)) {
    return cell.closest('[role="table"]').querySelector('[role="combobox"]');
  }
  if (altKey || ctrlKey || metaKey || (shiftKey && key in OFFSETS_BY_KEY)) {
    return null;
  }
  switch (key) {
    case 'Tab':
      return findAdjacentCell(
        cell,
        'table',
        '[data-column]:is(:focus, :not(button))',
        offset,
      );
    case 'Enter':
      // Below the last line is the name of the new one.
      return cell.matches('button')
        ? null
        : (findAdjacentCell(cell, 'table', columnSelector, offset) ??
            (shiftKey
              ? cell
              : cell
                  .closest('[role="table"]')
                  .querySelector('[role="combobox"]')));
    case 'ArrowUp':
    case 'ArrowDown':
      return findAdjacentCell(cell, 'table', columnSelector, offset);
    case 'ArrowLeft':
    case 'ArrowRight':
      return (
        canLeaveSideways(cell, offset) &&
        findAdjacentCell(cell, 'row', '[data-column]', offset)
      );
    default:
      return null;
  }
}

/** Returns whether the key `event` comes from a cell and is still unhandled. Events of a row's menu also bubble here. */
export function isCellKeyEvent(event) {
  return (
    'column' in event.target.dataset &&
    !event.defaultPrevented &&
    !event.nativeEvent.isComposing
  );
}

/** Returns -1 for Alt+Up, 1 for Alt+Down, and otherwise 0. */
export function getMoveOffset({key, altKey}) {
  return altKey && (key === 'ArrowUp' || key === 'ArrowDown')
    ? OFFSETS_BY_KEY[key]
    : 0;
}

export function navigateCells(event) {
  const cell = event.target;
  const targetCell = findTargetCell(event);
  if (targetCell) {
    event.preventDefault();
    focusCell(targetCell);
  } else if (event.key === 'F2') {
    cell.setSelectionRange?.(cell.value.length, cell.value.length);
  }
}
