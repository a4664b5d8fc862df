import classes from './SideColumnLayout.module.css';

/** Two children side by side, with the narrow one at `side`: left or right. They stack in a small window. */
const SideColumnLayout = ({side, children}) => (
  <div className={classes.layout} data-side={side}>
    {children}
  </div>
);

export default SideColumnLayout;
