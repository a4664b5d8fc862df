import {UnstyledButton} from '@mantine/core';
import {useElementSize, useMergedRef} from '@mantine/hooks';
import {useEffect, useRef} from 'react';
import classes from './ChipGroup.module.css';

const ChipGroup = ({label, options, value, onChange}) => {
  const groupRef = useRef(null);
  const {ref: sizeRef, width} = useElementSize();
  const mergedRef = useMergedRef(groupRef, sizeRef);

  // Centers the selected chip in a row that overflows. scrollIntoView would also scroll the page.
  useEffect(() => {
    const chip = groupRef.current.querySelector('[aria-pressed="true"]');
    if (chip && width > 0) {
      groupRef.current.scrollLeft =
        chip.offsetLeft - (width - chip.offsetWidth) / 2;
    }
  }, [value, width]);

  return (
    <div
      ref={mergedRef}
      role="group"
      aria-label={label}
      className={classes.group}>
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
};

export default ChipGroup;
