import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import classes from './priceList.module.css';

/** The work type filter of a wide window. `options` come from useWorkTypeOptions. */
const WorkTypeList = memo(({options, value, onChange}) => {
  const {t} = useTranslation();
  return (
    <Card
      role="group"
      aria-label={t('priceList.filter')}
      p={8}
      className={classes.workTypeList}>
      {options.map(option => (
        <button
          key={JSON.stringify(option.value)}
          type="button"
          aria-pressed={option.value === value}
          className={classes.workTypeOption}
          onClick={() => onChange(option.value)}>
          {option.label} <span className={classes.count}>{option.count}</span>
        </button>
      ))}
    </Card>
  );
});

export default WorkTypeList;
