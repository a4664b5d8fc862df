// The actions of useEstimateActions on the lines and sections of a variant.

import {
  appendLines,
  insertLines,
  moveLineByOffset,
  moveLineToTarget,
  moveSectionByOffset,
} from '@smetka/domain/estimateLayout';
import {createUpdate} from '../../changes.js';
import {buildLineChanges, buildPriceItemChange} from '../../estimateChanges.js';
import {
  selectListedPriceItems,
  selectRecord,
} from '../../redux/selectors/recordSelectors.js';
import {getDeleteQuestion} from '../questions.js';
import {getSectionLabel} from './estimateTexts.js';

export function createLineActions({
  variant,
  getLines,
  canAddLines,
  enqueueSave,
  feedback,
  t,
}) {
  const arrangeLines = getNextLines =>
    enqueueSave(group => buildLineChanges(group, variant, getNextLines));

  /** Resolves with whether the line was deleted. */
  async function deleteLine({id, name}) {
    // Undo is an insert. Where the plan forbids that, a question comes first instead.
    const canUndo = canAddLines();
    const question = getDeleteQuestion(t, {
      title: t('common.deleteQuestion', {name}),
    });
    if (!canUndo && !(await feedback.confirmAction(question))) {
      return false;
    }
    const isDeleted = line => line.id === id;
    let previousLines;
    const errorCode = await arrangeLines(lines => {
      previousLines = lines;
      return lines.filter(line => !isDeleted(line));
    });
    const restoreLine = () =>
      arrangeLines(lines =>
        insertLines(
          lines,
          previousLines.filter(isDeleted),
          previousLines.findIndex(isDeleted),
        ),
      );
    if (!errorCode && canUndo) {
      feedback.showMessage({
        text: t('common.deleted', {name}),
        action: {label: t('common.undo'), onPress: restoreLine},
      });
    }
    return !errorCode;
  }

  return {
    addLines: newLines => arrangeLines(lines => appendLines(lines, newLines)),
    updateLine: (line, fields) =>
      enqueueSave((_group, state) => [
        createUpdate(
          'work_lines',
          selectRecord(state, 'work_lines', line) ?? line,
          fields,
        ),
      ]),
    copyLine: ({id, ...line}) =>
      arrangeLines(lines =>
        insertLines(
          lines,
          [line],
          lines.findIndex(other => other.id === id) + 1,
        ),
      ),
    moveLine: (lineId, offset) =>
      arrangeLines(lines => moveLineByOffset(lines, lineId, offset)),
    dropLine: (lineId, target) =>
      arrangeLines(lines => moveLineToTarget(lines, lineId, target)),
    deleteLine,
    moveSection: (section, offset) =>
      arrangeLines(lines => moveSectionByOffset(lines, section, offset)),
    async deleteSection(section) {
      const name = getSectionLabel(section, t);
      const count = getLines().filter(line => line.section === section).length;
      const isConfirmed = await feedback.confirmAction(
        getDeleteQuestion(t, {
          title: t('common.deleteQuestion', {name}),
          message: t('estimate.deleteLines', {count}),
        }),
      );
      if (isConfirmed) {
        await arrangeLines(lines =>
          lines.filter(line => line.section !== section),
        );
      }
    },
    async saveToPriceList(line) {
      const errorCode = await enqueueSave((_group, state) => {
        const itemChange = buildPriceItemChange(
          selectListedPriceItems(state),
          line,
        );
        return [
          itemChange,
          createUpdate('work_lines', line, {
            price_item_id: itemChange.record.id,
          }),
        ];
      });
      if (!errorCode) {
        feedback.showMessage({text: t('estimate.line.savedToPriceList')});
      }
    },
  };
}
