// Stands in for the system date and time pickers with the browser's own input.
import {useState} from 'react';
import {COLORS, MIN_TOUCH_SIZE, RADII} from '@smetka/core/tokens';
import {
  createLocalInstant,
  getLocalDate,
  getLocalTime,
} from '@smetka/domain/dates';

const BrowserDateTimePicker = ({
  mode,
  value,
  language,
  isDark,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) => {
  const [parts, setParts] = useState({
    date: getLocalDate(value),
    time: getLocalTime(value),
  });
  const colorScheme = isDark ? 'dark' : 'light';
  const colors = COLORS[colorScheme];

  return (
    <div
      role="group"
      aria-label={title}
      data-testid="date-time-picker"
      style={{
        ...styles.container,
        colorScheme,
        background: colors.neutralBackground,
      }}>
      <input
        autoFocus
        type={mode}
        lang={language}
        max={mode === 'date' ? '9999-12-31' : undefined}
        aria-label={title}
        data-testid="date-time-input"
        value={parts[mode]}
        onChange={event => setParts({...parts, [mode]: event.target.value})}
        style={{
          ...styles.control,
          ...styles.input,
          border: `1px solid ${colors.controlBorder}`,
          background: colors.surface,
          color: colors.text,
        }}
      />
      <button
        type="button"
        onClick={onCancel}
        style={{...styles.control, color: colors.text}}>
        {cancelLabel}
      </button>
      <button
        type="button"
        data-testid="date-time-confirm"
        disabled={!parts[mode]}
        onClick={() => onConfirm(createLocalInstant(parts.date, parts.time))}
        style={{
          ...styles.control,
          background: colors.primary,
          color: colors.primaryText,
        }}>
        {confirmLabel}
      </button>
    </div>
  );
};

const styles = {
  container: {
    display: 'grid',
    gridTemplateColumns: 'repeat(auto-fit, minmax(110px, 1fr))',
    gap: 8,
    margin: '8px 0',
    padding: 8,
    borderRadius: RADII.card,
  },
  control: {
    boxSizing: 'border-box',
    minWidth: 0,
    height: MIN_TOUCH_SIZE,
    padding: '0 8px',
    border: 0,
    borderRadius: RADII.control,
    background: 'none',
    font: '15px Onest-SemiBold, Onest, sans-serif',
    cursor: 'pointer',
  },
  input: {gridColumn: '1 / -1'},
};

export default BrowserDateTimePicker;
