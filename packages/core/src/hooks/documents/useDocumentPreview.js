import {DATE_FIELDS_BY_KIND} from '@smetka/domain/documents/buildDocument';
import {hasChangedContractDetails} from '@smetka/domain/documents/contractDetails';
import {getMissingValues} from '@smetka/domain/documents/missingValues';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector, useStore} from 'react-redux';
import {buildModel} from '../../documents/buildModel.js';
import {listModelRows} from '../../documents/modelRows.js';
import {
  createRequestSelector,
  selectDocumentRecords,
} from '../../redux/selectors/documentSelectors.js';
import {useAsyncAction} from '../useAsyncAction.js';
import {useErrorText} from '../useErrorText.js';
import {getDocumentTitle} from './documentItems.js';
import {useDocumentPdf} from './useDocumentPdf.js';
import {isEditableValue} from './useDocumentValuesForm.js';
import {countOmittedPhotos, useSharePdf} from './useSharePdf.js';
import {useVariantChoice} from './useVariantChoice.js';

/** Returns `{text, onPress?}` for the first value that the document lacks, or null. */
function buildMissingNotice({request, records, callbacks, t}) {
  const {kind, options} = request;
  const codes = getMissingValues(kind, {...records, options}).map(
    ({code}) => code,
  );
  if (codes.length === 0 && kind === 'contract') {
    return hasChangedContractDetails(records)
      ? {text: t('documents.preview.changedDetails')}
      : null;
  }
  if (codes.length === 0) {
    const photoCount = countOmittedPhotos(kind, records.group);
    return photoCount > 0
      ? {text: t('documents.preview.omittedPhotos', {photoCount})}
      : null;
  }
  const editValues = () =>
    callbacks.onEditValues({
      request,
      fieldNames: codes.filter(isEditableValue),
    });
  const actionsByCode = {
    work_lines: callbacks.onEditWorkLines,
    bank_details: callbacks.onEditBusinessDetails,
  };
  return {
    text: t(`documents.missing.${codes[0]}`),
    onPress: actionsByCode[codes[0]] ?? editValues,
  };
}

/** Returns `{label, onPress}` of the button that changes the document's date, amount or stage, or null. */
function buildEditAction({request, callbacks, t}) {
  const {orderId, kind, options} = request;
  if (options?.number) {
    return {
      label: t(`documents.preview.editNumbered.${kind}`),
      onPress: () =>
        callbacks.onEditNumbered({orderId, kind, number: options.number}),
    };
  }
  const fieldName = DATE_FIELDS_BY_KIND[kind];
  return fieldName
    ? {
        label: t('documents.preview.date'),
        onPress: () =>
          callbacks.onEditValues({request, fieldNames: [fieldName]}),
      }
    : null;
}

/**
 * One document: its `pdf` when that is current, and `rows` to draw from local records otherwise.
 * When the records do not allow the document, the result holds only `title` and `unavailableText`.
 * @param {object} callbacks `onRequestChange`, `onEditValues`, `onEditNumbered`, `onEditWorkLines`, `onEditBusinessDetails`.
 */
export function useDocumentPreview(openedRequest, callbacks) {
  const {getState} = useStore();
  const request = useSelector(
    useMemo(
      () => createRequestSelector(getState(), openedRequest),
      [getState, openedRequest],
    ),
  );
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const sharePdf = useSharePdf();
  const records = useSelector(
    state => selectDocumentRecords(state, request.orderId),
    shallowEqual,
  );
  const {model, modelJson, error} = useMemo(
    () => buildModel(request, records),
    [request, records],
  );
  const rows = useMemo(() => model && listModelRows(model, t), [model, t]);
  const {pdf, errorCode, retryDownload} = useDocumentPdf(request, modelJson);
  const variantChoice = useVariantChoice(
    request,
    records?.group,
    callbacks.onRequestChange,
  );
  const [shareDocument] = useAsyncAction(() => sharePdf(request, pdf));

  const title = getDocumentTitle(request, records?.group.order, t);
  if (error) {
    return {title, unavailableText: getErrorText(error.code)};
  }
  const isOffline = errorCode === 'network_unavailable';
  return {
    title,
    subtitle: records.group.order.title,
    rows,
    pdf,
    isPreparing: !pdf && !errorCode,
    failureNotice: errorCode && {
      tone: isOffline ? 'neutral' : 'danger',
      text: isOffline
        ? t('documents.preview.offline')
        : t('documents.preview.failed', {reason: getErrorText(errorCode)}),
    },
    retryDownload,
    missingNotice: buildMissingNotice({request, records, callbacks, t}),
    editAction: buildEditAction({request, callbacks, t}),
    variantChoice,
    shareDocument,
  };
}
