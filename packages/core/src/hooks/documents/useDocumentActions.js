import {DATE_FIELDS_BY_KIND} from '@smetka/domain/documents/buildDocument';
import {useStore} from 'react-redux';
import {createUpdate} from '../../changes.js';
import {selectToday} from '../../redux/reducers/todaySlice.js';
import {selectOrderGroup} from '../../redux/selectors/recordSelectors.js';
import {preparePdf} from '../../redux/thunks/documentThunks.js';
import {useAsyncAction} from '../useAsyncAction.js';
import {useFeedback} from '../useFeedback.js';
import {useSaveChanges} from '../useSaveChanges.js';
import {isEditableValue} from './useDocumentValuesForm.js';
import {useSharePdf} from './useSharePdf.js';

/**
 * The actions of one item of useDocumentList.
 * @param {(request: object) => void} callbacks.onPreview
 * @param {(params: {request: object, fieldNames: string[]}) => void} callbacks.onEditValues Asks for values before the preview.
 * @param {(params: {orderId: string, kind: string}) => void} callbacks.onEditNumbered Opens the form of a new numbered document.
 */
export function useDocumentActions(
  item,
  {onPreview, onEditValues, onEditNumbered},
) {
  const {dispatch, getState} = useStore();
  const {showUpsell} = useFeedback();
  const saveChanges = useSaveChanges();
  const sharePdf = useSharePdf();
  const {request} = item;

  /** Dates the document today unless it has a date, so that a reprint matches. Resolves with false on failure. */
  async function storeDate() {
    const {order} = selectOrderGroup(getState(), request.orderId);
    const field = DATE_FIELDS_BY_KIND[request.kind];
    if (!field || order[field] !== null || request.options?.number) {
      return true;
    }
    return saveChanges([
      createUpdate('orders', order, {[field]: selectToday(getState())}),
    ]);
  }

  const [openDocument] = useAsyncAction(async () => {
    if (item.isLocked) {
      showUpsell('pro_required');
      return;
    }
    if (item.isNew) {
      onEditNumbered({orderId: request.orderId, kind: request.kind});
      return;
    }
    if (!(await storeDate())) {
      return;
    }
    const fieldNames = item.missingCodes.filter(isEditableValue);
    if (fieldNames.some(name => name !== 'business_name')) {
      onEditValues({request, fieldNames});
    } else {
      onPreview(request);
    }
  });

  const [shareDocument, isSharing] = useAsyncAction(async () => {
    if (!(await storeDate())) {
      return;
    }
    try {
      await sharePdf(request, await dispatch(preparePdf(request)));
    } catch (error) {
      if (error.code !== 'network_unavailable') {
        throw error;
      }
      onPreview(request);
    }
  });

  return {openDocument, shareDocument, isSharing};
}
