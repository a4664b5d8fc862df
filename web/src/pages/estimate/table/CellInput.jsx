import {useLayoutEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import classes from './EstimateTable.module.css';

const LABEL_KEYS = {
  name: 'estimate.line.name',
  qty: 'estimate.line.quantity',
  unit: 'estimate.line.unit',
  price_kopecks: 'estimate.line.price',
};
const NUMERIC_FIELDS = ['qty', 'price_kopecks'];

/** The input of `field` in the row `rowName`. `isTyped` is whether `value` is the user's unsaved text. */
const CellInput = ({
  field,
  rowName,
  value,
  isTyped,
  errorId,
  onChangeText,
  ...inputProps
}) => {
  const {t} = useTranslation();
  const inputRef = useRef(null);
  const isName = field === 'name';
  const Element = isName ? 'textarea' : 'input';

  // Replacing the value puts the caret at its end, where the next key would append to a saved number.
  useLayoutEffect(() => {
    if (!isTyped && document.activeElement === inputRef.current) {
      inputRef.current.select();
    }
  }, [isTyped, value]);

  return (
    <div className={classes.growingText} data-text={value}>
      <Element
        ref={inputRef}
        className={classes.input}
        data-column={field}
        aria-label={`${t(LABEL_KEYS[field])}: ${rowName}`}
        aria-invalid={Boolean(errorId)}
        aria-describedby={errorId}
        autoComplete="off"
        spellCheck={false}
        rows={isName ? 1 : undefined}
        inputMode={NUMERIC_FIELDS.includes(field) ? 'decimal' : undefined}
        value={value}
        onChange={event =>
          onChangeText(event.target.value.replaceAll('\n', ' '))
        }
        onFocus={isName ? undefined : event => event.target.select()}
        {...inputProps}
      />
    </div>
  );
};

export default CellInput;
