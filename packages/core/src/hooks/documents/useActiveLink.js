import {
  buildAcceptedApprovalFields,
  isApprovalPending,
} from '@smetka/domain/agreedEstimate';
import {isEqualValue} from '@smetka/domain/collections';
import {NO_BREAK_SPACE} from '@smetka/domain/decimals';
import {getVariantName, getVariantNumbers} from '@smetka/domain/estimate';
import {joinDetails} from '@smetka/domain/text';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {createUpdate} from '../../changes.js';
import {requestSync, saveChanges} from '../../redux/thunks/outboxThunks.js';
import {revokeLink} from '../../services/documentService.js';
import {addChangeOrdersWarning} from '../estimate/estimateTexts.js';
import {useAdapters} from '../useAdapters.js';
import {useAsyncAction} from '../useAsyncAction.js';
import {useCallService} from '../useCallService.js';
import {useFeedback} from '../useFeedback.js';
import {useFormat} from '../useFormat.js';
import {useLinkActions} from '../useLinkActions.js';
import {getLinkUrl} from './linkItems.js';

const STATUS_TONES = {
  active: 'info',
  waiting: 'info',
  answered: 'warning',
  agreed: 'success',
};

function getLinkStatus(link, order) {
  if (!link.approval) {
    return link.is_approval_requested ? 'waiting' : 'active';
  }
  if (isApprovalPending(link, order)) {
    return 'answered';
  }
  return isEqualValue(link.approval.estimate, order.agreed_estimate)
    ? 'agreed'
    : 'active';
}

function describeContent({kind, variants}, group, t, {language}) {
  const names = variants.map(variant =>
    getVariantName(group, variant, language),
  );
  return names.length > 0
    ? t('documents.links.shownVariants', {names: names.join(', ')})
    : t(`documents.links.descriptions.${kind}`);
}

function describeAnswer({estimate}, group, format) {
  return joinDetails([
    estimate.approved_by,
    getVariantNumbers(group).length > 1 &&
      getVariantName(group, estimate.variant, format.language),
    format.formatAmount(estimate.total_kopecks),
    format.formatDate(estimate.date).replace(' ', NO_BREAK_SPACE),
  ]);
}

/** The state and the actions of an active `link`. They stay available after a downgrade. */
export function useActiveLink(group, link) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const {apiUrl, clipboard, sharing} = useAdapters();
  const {confirmAction, showMessage} = useFeedback();
  const {openUrl} = useLinkActions();
  const callService = useCallService();
  const {order} = group;
  const url = getLinkUrl(apiUrl, link);
  const status = getLinkStatus(link, order);
  const answerText =
    link.approval && describeAnswer(link.approval, group, format);

  const [copyLink] = useAsyncAction(async () => {
    await clipboard.copyText(url);
    showMessage({text: t('documents.links.copied')});
  });
  const [shareLink] = useAsyncAction(() => sharing.shareText(url));

  const [confirmRevocation, isRevoking] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('documents.links.revokeQuestion'),
      message: t(
        status === 'answered'
          ? 'documents.links.revokeAnsweredMessage'
          : 'documents.links.revokeMessage',
      ),
      confirmLabel: t('documents.links.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await callService(revokeLink, link.id);
      await dispatch(requestSync());
      showMessage({text: t('documents.links.revoked')});
    }
  });

  const [acceptApproval] = useAsyncAction(async () => {
    // The contract gets its date when it is first opened, so it may be signed by now.
    const isReplacingContract =
      order.agreed_estimate &&
      (order.contract_date || order.agreed_estimate.amendment);
    const question = {
      title: t('documents.links.approvalTitle'),
      message: addChangeOrdersWarning(
        t('estimate.agreement.replaceExplanation'),
        order,
        t,
      ),
      confirmLabel: t('documents.links.accept'),
    };
    if (isReplacingContract && !(await confirmAction(question))) {
      return;
    }
    const fields = buildAcceptedApprovalFields(link.approval, order);
    await dispatch(saveChanges([createUpdate('orders', order, fields)]));
    showMessage({text: t('documents.links.accepted')});
  });

  return {
    badge: {
      label: t(`documents.links.statuses.${status}`),
      tone: STATUS_TONES[status],
    },
    description:
      status === 'agreed'
        ? answerText
        : describeContent(link, group, t, format),
    answerText,
    acceptApproval,
    openLink: () => openUrl(url),
    copyLink,
    shareLink,
    confirmRevocation,
    isRevoking,
  };
}
