import {ORDER_STATUS_TONES} from '@smetka/core/tokens';
import {ChevronDown} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import classes from './StatusBadge.module.css';
import {getToneStyle} from './toneStyle';

/** Shows an order `status`, or any `label` in a `tone`. With `onClick` it is a button. */
const StatusBadge = ({
  status,
  tone = ORDER_STATUS_TONES[status] ?? 'neutral',
  label,
  icon: Icon,
  ...elementProps
}) => {
  const {t} = useTranslation();
  const isButton = Boolean(elementProps.onClick);
  const Element = isButton ? 'button' : 'span';
  return (
    <Element
      {...elementProps}
      type={isButton ? 'button' : undefined}
      className={classes.badge}
      style={getToneStyle(tone)}>
      {Icon && <Icon size={14} />}
      <span className={classes.label}>
        {label ?? t(`common.orderStatus.${status}`)}
      </span>
      {isButton && <ChevronDown size={14} />}
    </Element>
  );
};

export default StatusBadge;
