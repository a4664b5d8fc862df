import classes from './fields.module.css';

/** Puts fields side by side where they fit. */
const FieldRow = ({children}) => <div className={classes.row}>{children}</div>;

export default FieldRow;
