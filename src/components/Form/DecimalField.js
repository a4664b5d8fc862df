import TextField from './TextField';

/** A quantity or another number. Either a comma or a point is accepted, because keypads offer only one. */
const DecimalField = props => (
  <TextField inputMode="decimal" selectTextOnFocus {...props} />
);

export default DecimalField;
