import {useErrorText} from '@smetka/core/hooks/useErrorText';
import {CircleAlert} from 'lucide-react';
import classes from './EstimateTable.module.css';

/** The errors of a row's cells, under them. `errorCodes` may have gaps. */
const RowErrors = ({id, errorCodes}) => {
  const getErrorText = useErrorText();
  const codes = [...new Set(errorCodes.filter(Boolean))];
  return (
    codes.length > 0 && (
      <div role="cell" className={classes.message}>
        <CircleAlert size={14} />
        <span id={id} role="alert">
          {codes.map(getErrorText).join('. ')}
        </span>
      </div>
    )
  );
};

export default RowErrors;
