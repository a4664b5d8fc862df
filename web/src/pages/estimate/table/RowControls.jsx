import {GripVertical} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import ActionMenu from '../../../components/ActionMenu';
import classes from './EstimateTable.module.css';

/** The drag handle and the menu of the row `name`. The menu can move the row too, for touch and screen readers. */
const RowControls = ({name, getItems}) => {
  const {t} = useTranslation();
  return (
    <div role="cell" className={classes.menu}>
      <span draggable aria-hidden className={classes.handle}>
        <GripVertical size={14} />
      </span>
      <ActionMenu
        label={t('common.actionsFor', {name})}
        getItems={getItems}
        className={classes.menuButton}
        data-column="menu"
        tabIndex={-1}
      />
    </div>
  );
};

export default RowControls;
