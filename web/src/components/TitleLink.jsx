import {Link} from 'react-router';
import classes from './TitleLink.module.css';

/** A row's title that links to its record. */
const TitleLink = linkProps => <Link className={classes.link} {...linkProps} />;

export default TitleLink;
