import {sumBy} from '@smetka/domain/collections';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectPriceGroups} from '../../redux/selectors/priceListSelectors.js';

/** Returns `{value, label, count}` for the whole price list (null) and for each of its work types. */
export function useWorkTypeOptions() {
  const {t} = useTranslation();
  const groups = useSelector(selectPriceGroups);
  return useMemo(
    () => [
      {
        value: null,
        label: t('priceList.allWorkTypes'),
        count: sumBy(groups, ({items}) => items.length),
      },
      ...groups.map(({workType, items}) => ({
        value: workType,
        label: workType || t('priceList.noWorkType'),
        count: items.length,
      })),
    ],
    [groups, t],
  );
}
