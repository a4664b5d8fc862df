import DataTable from '../../components/DataTable';
import classes from './finances.module.css';

/** Below this width a table has one column, and its cell shows the `narrowDetails`. */
export const WIDE_TABLE_WIDTH = 640;

const FinanceTable = tableProps => (
  <div className={classes.table}>
    <DataTable {...tableProps} />
  </div>
);

export default FinanceTable;
