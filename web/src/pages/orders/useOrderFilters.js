// The orders page keeps its tab, search, filters and sort in the query string.
import {ORDER_STATUSES} from '@smetka/domain/enums';
import {useSearchParams} from 'react-router';

export function useOrderFilters() {
  const [searchParams, setSearchParams] = useSearchParams();
  const readChoice = (name, values) =>
    values.find(value => value === searchParams.get(name)) ?? null;
  const sortKey = searchParams.get('sort');

  /** An empty value removes its parameter. */
  function changeFilters(changes) {
    const entries = Object.entries({
      ...Object.fromEntries(searchParams),
      ...changes,
    });
    setSearchParams(
      entries.filter(([, value]) => value),
      {replace: true, preventScrollReset: true, flushSync: true},
    );
  }

  return {
    filters: {
      tab: readChoice('tab', ['archive']) ?? 'active',
      query: searchParams.get('query') ?? '',
      status: readChoice('status', ORDER_STATUSES),
      tag: searchParams.get('tag'),
      filter: readChoice('filter', ['unpaid', 'active']),
    },
    changeFilters,
    sort: sortKey && {
      key: sortKey,
      isDescending: searchParams.get('direction') === 'desc',
    },
    changeSort: ({key, isDescending}) =>
      changeFilters({sort: key, direction: isDescending && 'desc'}),
  };
}
