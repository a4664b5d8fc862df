import classes from './Dialog.module.css';

/** The dialog's buttons, which stay visible while its content scrolls. It must be the last child. */
const DialogFooter = ({children}) => (
  <div className={classes.footer}>{children}</div>
);

export default DialogFooter;
