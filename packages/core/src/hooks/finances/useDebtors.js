// The Debtors list and the link to it.
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsDownloading} from '../../redux/reducers/replicaSlice.js';
import {
  selectDebtRows,
  selectDebtSummary,
  selectOverdueClientCount,
} from '../../redux/selectors/debtSelectors.js';
import {selectIsPro} from '../../redux/selectors/planSelectors.js';
import {useCsvExport} from '../useCsvExport.js';
import {useFormat} from '../useFormat.js';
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
  const overdueClientCount = useSelector(state =>
    selectIsPro(state) ? selectOverdueClientCount(state) : 0,
  );
  if (!summary) {
    return {caption: t('finances.debtors.hint')};
  }
  const {dueKopecks, expectedKopecks} = summary;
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
