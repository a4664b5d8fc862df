// The actions of useEstimateActions on a whole variant.

import {buildAgreedEstimate} from '@smetka/domain/agreedEstimate';
import {buildContractDetails} from '@smetka/domain/documents/contractDetails';
import {buildAgreementFields} from '@smetka/domain/documents/numberedDocuments';
import {getVariantName} from '@smetka/domain/estimate';
import {canAddVariant} from '@smetka/domain/estimateVariants';
import {MAX_VARIANT_COUNT} from '@smetka/domain/limits';
import {calculateEstimateTotals} from '@smetka/domain/totals';
import {createUpdate} from '../../changes.js';
import {buildVariantRemovalChanges} from '../../estimateChanges.js';
import {selectDocumentRecords} from '../../redux/selectors/documentSelectors.js';
import {getDeleteQuestion} from '../questions.js';
import {addChangeOrdersWarning} from './estimateTexts.js';

export function createVariantActions({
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
      const isConfirmed = await feedback.confirmAction(
        getDeleteQuestion(t, {
          title: t('common.deleteQuestion', {
            name: getVariantName(getGroup(), variant, format.language),
          }),
          message: count > 0 ? t('estimate.deleteLines', {count}) : undefined,
        }),
      );
      if (isConfirmed) {
        await enqueueSave(group => buildVariantRemovalChanges(group, variant));
      }
    },
    async agreeEstimate() {
      const {order} = getGroup();
      const {totalKopecks} = calculateEstimateTotals(getGroup(), variant);
      const isConfirmed = await feedback.confirmAction({
        title: t('estimate.agreement.question', {
          amount: format.formatAmount(totalKopecks),
        }),
        message: order.agreed_estimate
          ? addChangeOrdersWarning(
              t('estimate.agreement.replaceExplanation'),
              order,
              t,
            )
          : t('estimate.agreement.explanation'),
        confirmLabel: t('estimate.agreement.agree'),
      });
      if (isConfirmed) {
        await enqueueSave((group, state) => [
          createUpdate('orders', group.order, {
            // `order` was read before the question, so only the agreements that it warned about are deleted.
            ...buildAgreementFields(
              order,
              buildAgreedEstimate(group, {
                date: format.today,
                variant,
                contractDetails: buildContractDetails(
                  selectDocumentRecords(state, group.order.id),
                ),
              }),
            ),
            selected_variant: variant,
          }),
        ]);
      }
    },
  };
}
