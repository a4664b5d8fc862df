import {useState} from 'react';

/**
 * Drags a line or a section by its handle. `getDragProps(row)` returns the props of a row's container.
 * @param {{key: string, type: 'line' | 'section' | 'entry', section?: string}[]} rows
 * @param {{dropLine: Function, moveSection?: Function}} actions
 */
export function useRowDrag(rows, actions) {
  const [draggedRow, setDraggedRow] = useState(null);
  const [marker, setMarker] = useState(null);

  /** Returns the row at whose edge the dragged row would be dropped, and the action that moves it there. */
  function findDrop(row, event) {
    const sectionLines = rows.filter(
      ({type, section}) => type === 'line' && section === row.section,
    );
    if (!draggedRow || sectionLines.length === 0) {
      return null;
    }
    if (draggedRow.type === 'section') {
      const sectionRows = rows.filter(({type}) => type === 'section');
      const findIndex = name =>
        sectionRows.findIndex(({section}) => section === name);
      const offset = findIndex(row.section) - findIndex(draggedRow.section);
      const {key} =
        offset > 0 ? sectionLines.at(-1) : sectionRows[findIndex(row.section)];
      return {
        key,
        isAfter: offset > 0,
        moveRow: () => actions.moveSection(draggedRow.section, offset),
      };
    }
    const {top, height} = event.currentTarget.getBoundingClientRect();
    const [{key}, isAfter] = {
      line: [row, event.clientY > top + height / 2],
      section: [sectionLines[0], false],
      entry: [sectionLines.at(-1), true],
    }[row.type];
    return {
      key,
      isAfter,
      moveRow: () => actions.dropLine(draggedRow.key, {targetId: key, isAfter}),
    };
  }

  function endDrag() {
    setDraggedRow(null);
    setMarker(null);
  }

  const getDragProps = row => ({
    'data-dragged': row.key === draggedRow?.key || undefined,
    'data-drop': row.key === marker?.key ? marker.edge : undefined,
    onDragStart(event) {
      // Dragging selected text also starts here.
      if (event.target.draggable) {
        event.dataTransfer.effectAllowed = 'move';
        event.dataTransfer.setData('application/x-smetka-row', row.key);
        event.dataTransfer.setDragImage(event.currentTarget, 0, 0);
        setDraggedRow(row);
      }
    },
    onDragOver(event) {
      const drop = findDrop(row, event);
      if (drop) {
        event.preventDefault();
        setMarker({key: drop.key, edge: drop.isAfter ? 'bottom' : 'top'});
      }
    },
    onDrop(event) {
      const drop = findDrop(row, event);
      if (drop) {
        event.preventDefault();
        drop.moveRow();
        endDrag();
      }
    },
    onDragEnd: endDrag,
  });

  return {draggedKey: draggedRow?.key, getDragProps};
}
