// A list page keeps its tab, search, filters and sort in the query string.
import {useDebouncedCallback} from '@mantine/hooks';
import {useCallback, useState} from 'react';
import {useSearchParams} from 'react-router';

const QUERY_WRITE_DELAY_MS = 500;

/** A navigation renders the whole layout, so a typed query reaches the URL only after a pause or on blur. */
function useSearchProps(urlQuery, changeFilters) {
  const [typedQuery, setTypedQuery] = useState(null);
  const writeQuery = useDebouncedCallback(
    query => changeFilters({query}),
    QUERY_WRITE_DELAY_MS,
  );
  return {
    value: typedQuery ?? urlQuery,
    onChange: query => {
      setTypedQuery(query);
      writeQuery(query);
    },
    onBlur: () => {
      writeQuery.flush();
      setTypedQuery(null);
    },
  };
}

/**
 * `filters` has `tab`, `query` and `tag`, and each name of `choicesByName`: one of its listed values, or null.
 * `searchProps` go to the page's SearchField.
 */
export function useListParams(choicesByName = {}) {
  const [searchParams, setSearchParams] = useSearchParams();
  const readChoice = (name, values) =>
    values.find(value => value === searchParams.get(name)) ?? null;
  const sortKey = searchParams.get('sort');

  /** An empty value removes its parameter. */
  const changeFilters = useCallback(
    changes =>
      setSearchParams(
        currentParams =>
          Object.entries({
            ...Object.fromEntries(currentParams),
            ...changes,
          }).filter(([, value]) => value),
        {replace: true, preventScrollReset: true, flushSync: true},
      ),
    [setSearchParams],
  );
  const searchProps = useSearchProps(
    searchParams.get('query') ?? '',
    changeFilters,
  );

  return {
    filters: {
      tab: readChoice('tab', ['archive']) ?? 'active',
      query: searchProps.value,
      tag: searchParams.get('tag'),
      ...Object.fromEntries(
        Object.entries(choicesByName).map(([name, values]) => [
          name,
          readChoice(name, values),
        ]),
      ),
    },
    changeFilters,
    searchProps,
    sort: sortKey && {
      key: sortKey,
      isDescending: searchParams.get('direction') === 'desc',
    },
    changeSort: ({key, isDescending}) =>
      changeFilters({sort: key, direction: isDescending && 'desc'}),
  };
}
