import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectToday} from '../../redux/reducers/todaySlice.js';

const INITIAL_ROW_LIMIT = 5;
const ROW_LIMIT_STEP = 20;

/** Pages the overdue `rows` and today's separately, so that a long backlog never hides the tasks due today. */
export function useShownTasks(rows) {
  const today = useSelector(selectToday);
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const shownRows = useMemo(
    () => [
      ...rows.filter(row => row.date < today).slice(0, rowLimit),
      ...rows.filter(row => row.date === today).slice(0, rowLimit),
    ],
    [rowLimit, rows, today],
  );
  return {
    shownRows,
    hiddenCount: rows.length - shownRows.length,
    showMoreRows: () => setRowLimit(rowLimit + ROW_LIMIT_STEP),
  };
}
