// A list page keeps its tab, search, filters and sort in the query string.
import {useSearchParams} from 'react-router';

/** `filters` has `tab`, `query` and `tag`, and each name of `choicesByName`: one of its listed values, or null. */
export function useListParams(choicesByName = {}) {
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
      tag: searchParams.get('tag'),
      ...Object.fromEntries(
        Object.entries(choicesByName).map(([name, values]) => [
          name,
          readChoice(name, values),
        ]),
      ),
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
