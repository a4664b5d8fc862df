import {DomainError} from '@smetka/domain/errors';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {selectSyncState} from '../../redux/reducers/syncSlice.js';
import {selectConfirmedDocumentRecords} from '../../redux/selectors/documentSelectors.js';
import {requestSync} from '../../redux/thunks/outboxThunks.js';
import {createLink} from '../../services/documentService.js';
import {useAsyncAction} from '../useAsyncAction.js';
import {useCallService} from '../useCallService.js';
import {usePlan} from '../usePlan.js';
import {listVariantOptions} from './useVariantChoice.js';

/** Creates a link of `kind`. Each of `settings` is a checkbox: `{key, label, isChecked, onChange}`. */
export function useNewLink(group, kind) {
  const {t, i18n} = useTranslation();
  const {dispatch, getState} = useStore();
  const callService = useCallService();
  const {isPro, checkPro} = usePlan();
  const [choicesByVariant, setChoicesByVariant] = useState({});
  const [isApprovalRequested, setIsApprovalRequested] = useState(false);
  const {order} = group;

  const hasSettings = isPro && kind === 'estimate';
  const options = hasSettings ? listVariantOptions(group, i18n.language) : [];
  const variantSettings = (options.length > 1 ? options : []).map(
    ({value, label}) => ({
      key: value,
      label: t('documents.links.showVariant', {name: label}),
      isChecked: choicesByVariant[value] ?? value === order.selected_variant,
      onChange: isChecked =>
        setChoicesByVariant({...choicesByVariant, [value]: isChecked}),
    }),
  );
  const approvalSetting = {
    key: 'approval',
    label: t('documents.links.requestApproval'),
    isChecked: isApprovalRequested,
    onChange: setIsApprovalRequested,
  };
  // Without `variants`, the link follows the order's selected variant.
  const variants =
    variantSettings.length > 0
      ? variantSettings.filter(({isChecked}) => isChecked).map(({key}) => key)
      : undefined;

  const [submitLink, isCreating] = useAsyncAction(async () => {
    if (!checkPro()) {
      return;
    }
    await dispatch(requestSync());
    const {errorCode} = selectSyncState(getState());
    if (errorCode || !selectConfirmedDocumentRecords(getState(), order.id)) {
      throw new DomainError(
        errorCode ?? 'changes_unsent',
        `Order ${order.id} is not synced`,
      );
    }
    await callService(createLink, {
      order_id: order.id,
      kind,
      variants,
      is_approval_requested: isApprovalRequested,
    });
    await dispatch(requestSync());
  });

  return {
    badge: isPro ? null : {label: t('plan.pro'), tone: 'warning'},
    description: t(`documents.links.descriptions.${kind}`),
    settings: hasSettings ? [...variantSettings, approvalSetting] : [],
    canSubmit: variants?.length !== 0,
    submitLink,
    isCreating,
  };
}
