// The Debtors list, its rows and the link to it.
import {buildDebtReminder} from '@smetka/domain/documents/debtReminder';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsDownloading} from '../../redux/reducers/replicaSlice.js';
import {
  selectDebtRows,
  selectDebtSummary,
} from '../../redux/selectors/debtSelectors.js';
import {selectIsPro} from '../../redux/selectors/planSelectors.js';
import {selectAccount} from '../../redux/selectors/recordSelectors.js';
import {getLinkUrl, listLinkItems} from '../documents/linkItems.js';
import {useAdapters} from '../useAdapters.js';
import {useCsvExport} from '../useCsvExport.js';
import {useFeedback} from '../useFeedback.js';
import {useFormat} from '../useFormat.js';
import {useReportError} from '../useReportError.js';
import {buildDebtTable} from './financeTables.js';

const NO_ROWS = [];

export function useDebtors() {
  const {t} = useTranslation();
  const {today, formatAmount} = useFormat();
  const exportCsv = useCsvExport();
  const rows = useSelector(state =>
    selectIsPro(state) ? selectDebtRows(state) : NO_ROWS,
  );
  const summary = useSelector(selectDebtSummary);
  const isDownloading = useSelector(selectIsDownloading);
  return {
    rows,
    isEmpty: rows.length === 0 && !isDownloading,
    metrics: [
      {
        key: 'due',
        label: t('finances.debtors.due'),
        value: formatAmount(summary.dueKopecks),
        tone: summary.overdueKopecks > 0 ? 'danger' : undefined,
        caption: t('finances.debtors.orderCount', {
          count: summary.dueOrderCount,
        }),
      },
      {
        key: 'expected',
        label: t('finances.debtors.expected'),
        value: formatAmount(summary.expectedKopecks),
        caption: t('finances.debtors.orderCount', {
          count: summary.expectedOrderCount,
        }),
      },
    ],
    exportDebts: () =>
      exportCsv(
        buildDebtTable(rows, t),
        `${t('finances.debtors.title')} ${today}.csv`,
      ),
  };
}

/** Returns the `caption`, its `tone` and the due `value` on the link to Debtors. A free account gets no figures. */
export function useDebtorsLink() {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  const summary = useSelector(state =>
    selectIsPro(state) ? selectDebtSummary(state) : null,
  );
  if (!summary) {
    return {caption: t('finances.debtors.hint')};
  }
  const {dueKopecks, expectedKopecks, overdueClientCount} = summary;
  if (overdueClientCount > 0) {
    return {
      caption: t('finances.debtors.overdueClients', {
        count: overdueClientCount,
      }),
      tone: 'danger',
      value: formatAmount(dueKopecks),
    };
  }
  if (dueKopecks > 0) {
    return {
      caption: t('finances.debtors.noneOverdue'),
      value: formatAmount(dueKopecks),
    };
  }
  return {
    caption:
      expectedKopecks > 0
        ? t('finances.debtors.expectedAmount', {
            amount: formatAmount(expectedKopecks),
          })
        : t('finances.debtors.emptyTitle'),
  };
}

function describeDueDate(
  {dueDate, overdueDayCount, isDue},
  t,
  {today, formatDate},
) {
  if (overdueDayCount > 0) {
    return {
      label: t('finances.debtors.overdueDays', {count: overdueDayCount}),
      tone: 'danger',
    };
  }
  if (dueDate === today) {
    return {label: t('finances.debtors.dueToday'), tone: 'warning'};
  }
  return {
    label: dueDate
      ? t('finances.debtors.dueDate', {date: formatDate(dueDate)})
      : t('finances.debtors.noDueDate'),
    tone: isDue ? 'warning' : 'neutral',
  };
}

/** Returns the texts of a DebtRow. Its client can be absent, and then the order's title leads. */
export function useDebtRow({client, group: {order}, debt}) {
  const {t} = useTranslation();
  const format = useFormat();
  return {
    title: client?.name ?? order.title,
    subtitle: client && order.title,
    owedText: format.formatAmount(debt.owedKopecks),
    badge: describeDueDate(debt, t, format),
  };
}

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
