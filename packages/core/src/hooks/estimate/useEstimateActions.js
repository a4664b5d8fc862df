import {buildAgreedEstimate} from '@smetka/domain/agreedEstimate';
import {buildContractDetails} from '@smetka/domain/documents/contractDetails';
import {getVariantName} from '@smetka/domain/estimate';
import {
  appendLines,
  insertLines,
  moveLineByOffset,
  moveLineToTarget,
  moveSectionByOffset,
} from '@smetka/domain/estimateLayout';
import {canAddVariant} from '@smetka/domain/estimateVariants';
import {MAX_VARIANT_COUNT} from '@smetka/domain/limits';
import {canInsertWorkLine} from '@smetka/domain/plan';
import {calculateEstimateTotals} from '@smetka/domain/totals';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {createUpdate} from '../../changes.js';
import {
  buildLineChanges,
  buildPriceItemChange,
  buildVariantRemovalChanges,
} from '../../estimateChanges.js';
import {selectDocumentRecords} from '../../redux/selectors/documentSelectors.js';
import {getListedLines} from '../../redux/selectors/estimateSelectors.js';
import {selectIsPro} from '../../redux/selectors/planSelectors.js';
import {
  selectListedPriceItems,
  selectOrderGroup,
  selectRecord,
} from '../../redux/selectors/recordSelectors.js';
import {useFeedback} from '../useFeedback.js';
import {useFormat} from '../useFormat.js';
import {useQueuedSave} from './useQueuedSave.js';

function createLineActions({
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
    const question = {
      title: t('common.deleteQuestion', {name}),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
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
      const name = section || t('estimate.section.none');
      const count = getLines().filter(line => line.section === section).length;
      const isConfirmed = await feedback.confirmAction({
        title: t('common.deleteQuestion', {name}),
        message: t('estimate.deleteLines', {count}),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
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

function createVariantActions({
  variant,
  getGroup,
  getLines,
  getIsPro,
  openEditor,
  enqueueSave,
  feedback,
  format,
  t,
}) {
  return {
    /** @param {'addVariant' | 'copyVariant'} operation */
    openNewVariant(operation) {
      if (!getIsPro()) {
        feedback.showUpsell('pro_required');
      } else if (!canAddVariant(getGroup())) {
        feedback.showMessage({
          text: t('estimate.variant.limit', {limit: MAX_VARIANT_COUNT}),
          isError: true,
        });
      } else {
        openEditor('name', {operation});
      }
    },
    selectVariant: () =>
      enqueueSave(({order}) => [
        createUpdate('orders', order, {selected_variant: variant}),
      ]),
    async deleteVariant() {
      const count = getLines().length;
      const isConfirmed = await feedback.confirmAction({
        title: t('common.deleteQuestion', {
          name: getVariantName(getGroup(), variant, format.language),
        }),
        message: count > 0 ? t('estimate.deleteLines', {count}) : undefined,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await enqueueSave(group => buildVariantRemovalChanges(group, variant));
      }
    },
    async agreeEstimate() {
      const {totalKopecks} = calculateEstimateTotals(getGroup(), variant);
      const isConfirmed = await feedback.confirmAction({
        title: t('estimate.agreement.question', {
          amount: format.formatAmount(totalKopecks),
        }),
        message: getGroup().order.agreed_estimate
          ? t('estimate.agreement.replaceExplanation')
          : t('estimate.agreement.explanation'),
        confirmLabel: t('estimate.agreement.agree'),
      });
      if (isConfirmed) {
        await enqueueSave((group, state) => [
          createUpdate('orders', group.order, {
            agreed_estimate: buildAgreedEstimate(group, {
              date: format.today,
              variant,
              contractDetails: buildContractDetails(
                selectDocumentRecords(state, group.order.id),
              ),
            }),
            selected_variant: variant,
          }),
        ]);
      }
    },
  };
}

/**
 * Returns the actions on `variant`. They read the store when they run, so they keep their identity.
 * `addLines` and `updateLine` resolve with an error code, or null. See useEstimate for `onOpenEditor`.
 */
export function useEstimateActions(orderId, variant, onOpenEditor) {
  const {t} = useTranslation();
  const store = useStore();
  const feedback = useFeedback();
  const format = useFormat();
  const enqueueSave = useQueuedSave(orderId);

  return useMemo(() => {
    const getGroup = () => selectOrderGroup(store.getState(), orderId);
    const getLines = () => getListedLines(getGroup(), variant);
    const getIsPro = () => selectIsPro(store.getState());
    const openEditor = (type, parameters) =>
      onOpenEditor({type, variant, ...parameters});

    const canAddLines = () =>
      canInsertWorkLine(getGroup()?.order, variant, {isPro: getIsPro()});

    /** Shows the upsell when it returns false. */
    function checkCanAddLines() {
      if (!canAddLines()) {
        feedback.showUpsell('pro_required');
      }
      return canAddLines();
    }

    const shared = {variant, getGroup, getLines, checkCanAddLines, openEditor};
    const context = {
      ...shared,
      canAddLines,
      getIsPro,
      enqueueSave,
      feedback,
      format,
      t,
    };
    return {
      ...shared,
      ...createLineActions(context),
      ...createVariantActions(context),
      openAddLines: section =>
        checkCanAddLines() && openEditor('addLines', {section}),
      openNewSection: () =>
        checkCanAddLines() && openEditor('name', {operation: 'addSection'}),
    };
  }, [enqueueSave, feedback, format, onOpenEditor, orderId, store, t, variant]);
}
