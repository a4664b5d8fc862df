import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsDownloading} from '../redux/reducers/replicaSlice.js';

/**
 * Explains an empty list. The action of `noActive` creates a record; any other applies `filterChanges`.
 * @typedef {object} ListPlaceholder
 * @property {'otherTab' | 'noResults' | 'noArchived' | 'noActive'} kind
 * @property {string} title
 * @property {string} [message]
 * @property {string} [actionLabel]
 * @property {object} [filterChanges]
 */

/**
 * The Active and Archive tabs of the orders or clients list. `placeholder` is a ListPlaceholder, or null.
 * @param {object} options
 * @param {{active: object[], archive: object[]}} options.itemsByTab The items that pass the filters.
 * @param {object} options.emptyFilters The values that reset the filters.
 * @param {object} options.textKeys The list's own keys: `noRecords`, `noActive`, `message`, `action`, `archiveMessage` and `show`.
 */
export function useArchiveTabs({
  tab,
  itemsByTab,
  hasFilters,
  emptyFilters,
  textKeys,
}) {
  const {t} = useTranslation();
  const isDownloading = useSelector(selectIsDownloading);
  const tabOptions = [
    {
      value: 'active',
      label: t('orders.list.active'),
      count: itemsByTab.active.length,
    },
    {
      value: 'archive',
      label: t('orders.list.archive'),
      count: itemsByTab.archive.length,
    },
  ];
  const otherTab = tabOptions.find(({value}) => value !== tab);

  function getPlaceholder() {
    if (itemsByTab[tab].length > 0 || isDownloading) {
      return null;
    }
    if (hasFilters && otherTab.count > 0) {
      return {
        kind: 'otherTab',
        title: t('orders.empty.otherTab', {tab: otherTab.label}),
        actionLabel: t(textKeys.show, {count: otherTab.count}),
        filterChanges: {tab: otherTab.value},
      };
    }
    if (hasFilters) {
      return {
        kind: 'noResults',
        title: t('common.noResults.title'),
        message: t('common.noResults.message'),
        actionLabel: t('common.noResults.action'),
        filterChanges: emptyFilters,
      };
    }
    if (tab === 'archive') {
      return {
        kind: 'noArchived',
        title: t('orders.empty.noArchived'),
        message: t(textKeys.archiveMessage),
      };
    }
    return {
      kind: 'noActive',
      title: t(otherTab.count > 0 ? textKeys.noActive : textKeys.noRecords),
      message: t(textKeys.message),
      actionLabel: t(textKeys.action),
    };
  }

  return {tabOptions, otherTab, placeholder: getPlaceholder()};
}
