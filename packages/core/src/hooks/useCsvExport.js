import {formatCsv} from '@smetka/domain/csv';
import Papa from 'papaparse';
import {useSelector} from 'react-redux';
import {selectAccountId} from '../redux/reducers/sessionSlice.js';
import {useAdapters} from './useAdapters.js';
import {useReportError} from './useReportError.js';

/** Returns `exportCsv(table, fileName)`, which opens the share sheet on a phone and downloads in a browser. */
export function useCsvExport() {
  const {files, sharing} = useAdapters();
  const reportError = useReportError();
  const accountId = useSelector(selectAccountId);

  return async (table, fileName) => {
    // Sharing makes its own copy, so every export can reuse one path.
    const path = `${accountId}/exports/table.csv`;
    try {
      await files.writeTextFile(path, formatCsv(table, Papa.unparse));
      await sharing.shareFile({path, fileName, mimeType: 'text/csv'});
    } catch (error) {
      reportError(error);
    }
  };
}
