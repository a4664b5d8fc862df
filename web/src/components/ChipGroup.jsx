import {UnstyledButton} from '@mantine/core';
import classes from './ChipGroup.module.css';

const ChipGroup = ({label, options, value, onChange}) => (
  <div role="group" aria-label={label} className={classes.group}>
    {options.map(option => (
      <UnstyledButton
        key={String(option.value)}
        className={classes.chip}
        aria-pressed={option.value === value}
        onClick={() => onChange(option.value)}>
        {option.label}{' '}
        {Number.isInteger(option.count) && (
          <span className={classes.count}>{option.count}</span>
        )}
      </UnstyledButton>
    ))}
  </div>
);

export default ChipGroup;
