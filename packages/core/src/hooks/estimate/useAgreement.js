import {
  amendAgreedEstimate,
  getEffectiveEstimate,
  getNextAmendmentNumber,
} from '@smetka/domain/agreedEstimate';
import {getEstimateDifference} from '@smetka/domain/estimateDifference';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {createUpdate} from '../../changes.js';
import {memoizeByObject} from '../../memoize.js';
import {selectIsPro} from '../../redux/selectors/planSelectors.js';
import {useFeedback} from '../useFeedback.js';
import {useLineFormat} from '../useLineFormat.js';
import {useSaveChanges} from '../useSaveChanges.js';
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
      const {id, name} = change.current ?? change.previous;
      return {
        key: id,
        title: name,
        description: describeChange(change),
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
  const {formatAmount, formatCalculation, formatDate, today} = useLineFormat();
  const {confirmAction} = useFeedback();
  const saveChanges = useSaveChanges();
  const isPro = useSelector(selectIsPro);
  const {order} = group;
  const {agreeEstimate} = useEstimateActions(order.id, order.selected_variant);
  const difference = getDifference(group);
  if (!difference) {
    return null;
  }

  const formatDelta = kopecks => formatAmount(kopecks, {hasPlusSign: true});
  const {amendment} = order.agreed_estimate;
  const {date, approved_by} = getEffectiveEstimate(order);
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
    const isConfirmed = await confirmAction({
      title: t('estimate.agreement.signedQuestion', {
        number: getNextAmendmentNumber(order),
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
          agreed_estimate: amendAgreedEstimate(group, today),
        }),
      ])
    );
  }

  async function revokeAgreement() {
    const isConfirmed = await confirmAction({
      title: t('estimate.agreement.revokeQuestion'),
      message: t('estimate.agreement.revokeExplanation'),
      confirmLabel: t('estimate.agreement.revoke'),
      isDestructive: true,
    });
    return (
      isConfirmed &&
      saveChanges([createUpdate('orders', order, {agreed_estimate: null})])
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
      description: amendment
        ? t('estimate.agreement.amendedBy', {number: amendment.number})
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
