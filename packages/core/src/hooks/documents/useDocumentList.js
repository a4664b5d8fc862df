import {isProDocument} from '@smetka/domain/documents/buildDocument';
import {getMissingValues} from '@smetka/domain/documents/missingValues';
import {getUncertifiedSections} from '@smetka/domain/documents/stages';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsPro} from '../../redux/selectors/planSelectors.js';
import {selectAccount} from '../../redux/selectors/recordSelectors.js';
import {useFormat} from '../useFormat.js';
import {
  DOCUMENT_TONES,
  getDocumentTitle,
  listDocumentItems,
} from './documentItems.js';

/** Returns the documents of `group`. Each of `items` is the argument of useDocumentActions. */
export function useDocumentList(group) {
  const {t} = useTranslation();
  const format = useFormat();
  const account = useSelector(selectAccount);
  const isPro = useSelector(selectIsPro);

  return useMemo(() => {
    const {order} = group;
    const items = listDocumentItems(group, t, format).map(
      ({kind, options, summary, isNew}) => {
        const request = {orderId: order.id, kind, options};
        const isLocked = !isPro && isProDocument(kind);
        const missingCodes = getMissingValues(kind, {
          account,
          group,
          today: format.today,
          options,
        }).map(({code}) => code);
        // The list has one notice for the name, and a numbered document's row would repeat its kind's warning.
        const warningCode =
          !isLocked &&
          !options &&
          missingCodes.find(code => code !== 'business_name');
        return {
          request,
          title:
            isNew && order.invoices.length > 0
              ? t('documents.invoice.newTitle')
              : getDocumentTitle(request, order, t),
          subtitle: warningCode
            ? t(`documents.missing.${warningCode}`)
            : summary,
          tone: DOCUMENT_TONES[kind],
          isNew,
          isLocked,
          missingCodes,
          hasWarning: Boolean(warningCode),
          canShare: !isLocked && !isNew && !warningCode,
        };
      },
    );
    const uncertifiedCount = getUncertifiedSections(group).length;
    return {
      items,
      isNameMissing: items[0].missingCodes.includes('business_name'),
      // A first stage that covers the only section would repeat the order's certificate.
      canAddStage:
        uncertifiedCount > (order.stage_certificates.length > 0 ? 0 : 1),
    };
  }, [account, format, group, isPro, t]);
}
