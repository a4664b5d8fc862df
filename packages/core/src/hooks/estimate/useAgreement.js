import {signChangeOrder} from '@smetka/domain/documents/changeOrders';
import {
  buildAgreementFields,
  getNextDocumentNumber,
  listNumberedDocuments,
} from '@smetka/domain/documents/numberedDocuments';
import {getEstimateDifference} from '@smetka/domain/estimateDifference';
import {joinDetails} from '@smetka/domain/text';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';
import {createId, createUpdate} from '../../changes.js';
import {memoizeByObject} from '../../memoize.js';
import {selectDocumentRecords} from '../../redux/selectors/documentSelectors.js';
import {selectIsPro} from '../../redux/selectors/planSelectors.js';
import {useFeedback} from '../useFeedback.js';
import {useLineFormat} from '../useLineFormat.js';
import {useSaveChanges} from '../useSaveChanges.js';
import {addChangeOrdersWarning} from './estimateTexts.js';
import {useEstimateActions} from './useEstimateActions.js';

const getDifference = memoizeByObject(getEstimateDifference);

/** Returns one `{key, title, description, value}` for each change since the agreement. */
function describeChanges(difference, {t, formatCalculation, formatDelta}) {
  function describeChange({type, previous, current}) {
    if (type === 'added') {
      return t('estimate.agreement.added', {
        calculation: formatCalculation(current),
      });
    }
    if (type === 'removed') {
      return t('estimate.agreement.removed', {
        calculation: formatCalculation(previous),
      });
    }
    const previousName =
      previous.name === current.name ? '' : `${previous.name}, `;
    return t('estimate.agreement.changedLine', {
      previous: previousName + formatCalculation(previous),
      current: formatCalculation(current),
    });
  }

  const rows = [...difference.lineChanges, ...difference.materialChanges].map(
    change => {
      const {id, name, section} = change.current ?? change.previous;
      return {
        key: id,
        title: name,
        description: joinDetails([section, describeChange(change)]),
        value: formatDelta(change.deltaKopecks),
      };
    },
  );
  return difference.discountDeltaKopecks === 0
    ? rows
    : [
        ...rows,
        {
          key: 'discount',
          title: t('estimate.discount.title'),
          value: formatDelta(-difference.discountDeltaKopecks),
        },
      ];
}

/** The agreed estimate of `group` and what changed since. Returns null when nothing is agreed. */
export function useAgreement(group) {
  const {t} = useTranslation();
  const {formatAmount, formatCalculation, formatDate} = useLineFormat();
  const {confirmAction} = useFeedback();
  const saveChanges = useSaveChanges();
  const {getState} = useStore();
  const isPro = useSelector(selectIsPro);
  const {order} = group;
  const {agreeEstimate} = useEstimateActions(order.id, order.selected_variant);
  const difference = getDifference(group);
  if (!difference) {
    return null;
  }

  const formatDelta = kopecks => formatAmount(kopecks, {hasPlusSign: true});
  const [changeOrder] = listNumberedDocuments(order, 'change_order').slice(-1);
  const {date, approved_by} = changeOrder ?? order.agreed_estimate;
  const agreedLabel = t('estimate.agreement.agreedOn', {
    date: formatDate(date),
  });
  const agreedAmount = formatAmount(difference.agreedTotalKopecks);
  const changedText = isPro
    ? t('estimate.agreement.changedBy', {
        amount: formatDelta(difference.deltaKopecks),
      })
    : t('estimate.agreement.changed');

  async function markChangeOrderSigned() {
    // Read before the question, so that the signed price is the one that it names.
    const records = selectDocumentRecords(getState(), order.id);
    const isConfirmed = await confirmAction({
      title: t('estimate.agreement.signedQuestion', {
        number: getNextDocumentNumber(order, 'change_order'),
      }),
      message: t('estimate.agreement.signedExplanation', {
        amount: formatAmount(difference.currentTotalKopecks),
      }),
      confirmLabel: t('estimate.agreement.signed'),
    });
    return (
      isConfirmed &&
      saveChanges([
        createUpdate('orders', order, {
          agreed_estimate: signChangeOrder(records, createId()),
        }),
      ])
    );
  }

  async function revokeAgreement() {
    const isConfirmed = await confirmAction({
      title: t('estimate.agreement.revokeQuestion'),
      message: addChangeOrdersWarning(
        t('estimate.agreement.revokeExplanation'),
        order,
        t,
      ),
      confirmLabel: t('estimate.agreement.revoke'),
      isDestructive: true,
    });
    return (
      isConfirmed &&
      saveChanges([
        createUpdate('orders', order, buildAgreementFields(order, null)),
      ])
    );
  }

  return {
    hasChanges: difference.hasChanges,
    canOpenChangeOrder: isPro && difference.hasChanges,
    statusText: difference.hasChanges
      ? changedText
      : `${agreedLabel} · ${agreedAmount}`,
    agreedRow: {
      title: agreedLabel,
      description: changeOrder
        ? t('estimate.agreement.amendedBy', {number: changeOrder.number})
        : approved_by &&
          t('estimate.agreement.approvedBy', {name: approved_by}),
      value: agreedAmount,
    },
    currentRow: {
      key: 'current',
      title: t('estimate.agreement.current'),
      description: t('estimate.agreement.difference', {
        amount: formatDelta(difference.deltaKopecks),
      }),
      value: formatAmount(difference.currentTotalKopecks),
    },
    getChangeRows: () =>
      describeChanges(difference, {t, formatCalculation, formatDelta}),
    agreeAgain: agreeEstimate,
    markChangeOrderSigned,
    revokeAgreement,
  };
}
