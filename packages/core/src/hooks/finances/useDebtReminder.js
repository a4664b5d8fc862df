import {buildDebtReminder} from '@smetka/domain/documents/debtReminder';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectAccount} from '../../redux/selectors/recordSelectors.js';
import {getLinkUrl, listLinkItems} from '../documents/linkItems.js';
import {useAdapters} from '../useAdapters.js';
import {useFeedback} from '../useFeedback.js';
import {useFormat} from '../useFormat.js';
import {useReportError} from '../useReportError.js';

/** `buildReminder()` returns the message for a DebtRow. `copyReminder(text)` resolves with whether it copied. */
export function useDebtReminder({client, group}) {
  const {t} = useTranslation();
  const {today} = useFormat();
  const {apiUrl, clipboard, sharing} = useAdapters();
  const {showMessage} = useFeedback();
  const reportError = useReportError();
  const account = useSelector(selectAccount);

  function buildReminder() {
    const {link} = listLinkItems(group).find(({kind}) => kind === 'report');
    const reportUrl = link && getLinkUrl(apiUrl, link);
    return buildDebtReminder({account, client, group, today, reportUrl});
  }

  async function copyReminder(text) {
    try {
      await clipboard.copyText(text);
    } catch (error) {
      reportError(error);
      return false;
    }
    showMessage({text: t('finances.debtors.copied')});
    return true;
  }

  return {
    buildReminder,
    copyReminder,
    shareReminder: () => sharing.shareText(buildReminder()).catch(reportError),
  };
}
