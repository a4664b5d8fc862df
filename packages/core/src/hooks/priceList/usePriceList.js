import {buildPriceListTable} from '@smetka/domain/priceList/exportTable';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsDownloading} from '../../redux/reducers/replicaSlice.js';
import {
  buildPriceRows,
  selectPriceGroups,
} from '../../redux/selectors/priceListSelectors.js';
import {useCsvExport} from '../useCsvExport.js';
import {useFormat} from '../useFormat.js';
import {useWorkTypeOptions} from './useWorkTypeOptions.js';

/** `emptyState` is 'noItems', 'noResults' or null. A null `workType` shows every work type. */
export function usePriceList() {
  const {t} = useTranslation();
  const {language, today} = useFormat();
  const exportCsv = useCsvExport();
  const groups = useSelector(selectPriceGroups);
  const isDownloading = useSelector(selectIsDownloading);
  const workTypeOptions = useWorkTypeOptions();
  const [query, setQuery] = useState('');
  const [requestedWorkType, setWorkType] = useState(null);

  // A work type disappears with its last item, and the filter then ends too.
  const selectedGroup = groups.find(
    group => group.workType === requestedWorkType,
  );
  const rows = useMemo(
    () => buildPriceRows(selectedGroup ? [selectedGroup] : groups, query),
    [groups, query, selectedGroup],
  );
  const itemCount = workTypeOptions[0].count;
  const emptyCause = itemCount === 0 ? 'noItems' : 'noResults';

  return {
    rows,
    itemCount,
    emptyState: rows.length === 0 && !isDownloading ? emptyCause : null,
    query,
    setQuery,
    workType: selectedGroup?.workType ?? null,
    workTypeOptions,
    setWorkType,
    resetFilters() {
      setQuery('');
      setWorkType(null);
    },
    /** Editor parameters that start a new item from the filters. */
    newItemParameters: {
      name: rows.length === 0 ? query.trim() : '',
      workType: selectedGroup?.workType,
    },
    exportPriceList: () =>
      exportCsv(
        buildPriceListTable(
          groups.flatMap(group => group.items),
          language,
        ),
        `${t('priceList.title')} ${today}.csv`,
      ),
  };
}
