import {CloseButton} from '@mantine/core';
import {getSectionLabel} from '@smetka/core/hooks/estimate/estimateTexts';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import classes from './EstimateTable.module.css';
import RowControls from './RowControls';
import {CELL_AMOUNT_FORMAT} from './cells';

/** `onCancel` is given for a new section that has no lines yet. */
const SectionRow = ({section, subtotalKopecks, menus, onCancel}) => {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  const name = getSectionLabel(section, t);
  return (
    <>
      <div role="rowheader" aria-colspan={4} className={classes.sectionName}>
        {name}
      </div>
      <div role="cell" className={classes.amount}>
        {formatAmount(subtotalKopecks, CELL_AMOUNT_FORMAT)}
      </div>
      {onCancel ? (
        <div role="cell" className={classes.menu}>
          <CloseButton aria-label={t('common.cancel')} onClick={onCancel} />
        </div>
      ) : (
        <RowControls
          name={name}
          getItems={() => menus.getSectionItems(section)}
        />
      )}
    </>
  );
};

export default memo(SectionRow);
