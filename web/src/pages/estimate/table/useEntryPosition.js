import {buildSectionRow} from '@smetka/core/redux/selectors/estimateSelectors';
import {getLastSection} from '@smetka/domain/estimateLayout';
import {useMemo, useState} from 'react';

/**
 * Returns `rows` with the entry row at the end of its `section`: that of `request`, or the last one.
 * A requested section that has never had a line gets a header with `isNew`.
 * @param {{section: string} | null} request
 */
export function useEntryPosition(estimateRows, request) {
  const [fulfilledRequest, setFulfilledRequest] = useState(null);
  const isExisting = estimateRows.some(row => row.section === request?.section);
  // Once it has had a line, a section that disappears was renamed or deleted.
  if (isExisting && request !== fulfilledRequest) {
    setFulfilledRequest(request);
  }
  const isNew = Boolean(request) && !isExisting && request !== fulfilledRequest;
  const section =
    isExisting || isNew ? request.section : getLastSection(estimateRows);

  const rows = useMemo(() => {
    const entryRow = {key: 'entry', type: 'entry', section};
    return isNew
      ? [...estimateRows, {...buildSectionRow(section, []), isNew}, entryRow]
      : estimateRows.toSpliced(
          estimateRows.findLastIndex(row => row.section === section) + 1,
          0,
          entryRow,
        );
  }, [estimateRows, isNew, section]);
  return {rows, section};
}
