import classes from './StickyFooter.module.css';

/** Stays in view under a long estimate, where the window has room for it. */
const StickyFooter = ({children}) => (
  <div className={classes.footer}>{children}</div>
);

export default StickyFooter;
