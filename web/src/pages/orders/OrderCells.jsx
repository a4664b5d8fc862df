// The cells of OrdersTable. `summary` comes from buildOrderSummary.
// They use plain elements, because one search keystroke can replace every row and Mantine's render several times slower.
import {joinDetails} from '@smetka/domain/text';
import StatusBadge from '../../components/StatusBadge';
import SyncStatusLabel from '../../components/SyncStatusLabel';
import TitleLink from '../../components/TitleLink';
import {getColorVariable} from '../../theme/cssVariables';
import classes from './orders.module.css';

const getTextStyle = tone => ({color: tone && getColorVariable(tone)});

export const TimingCell = ({summary: {timing}}) => (
  <div
    className={classes.caption}
    style={getTextStyle(timing.isOverdue ? 'danger' : undefined)}>
    {timing.text}
  </div>
);

export const TitleCell = ({
  row: {group, client},
  summary,
  isClientHidden,
  hasTiming,
  hasStatus,
}) => {
  const {order} = group;
  const {balance} = summary;
  return (
    <>
      <TitleLink to={`/orders/${order.id}`} tabIndex={-1}>
        {order.title}
      </TitleLink>
      <div className={classes.caption}>
        {joinDetails([!isClientHidden && client?.name, order.address])}
      </div>
      {hasTiming && <TimingCell summary={summary} />}
      {order.sync_status && <SyncStatusLabel record={order} />}
      {hasStatus && (
        <div className={classes.statusLine} style={getTextStyle(balance?.tone)}>
          <StatusBadge status={order.status} />
          {balance?.text}
        </div>
      )}
    </>
  );
};

export const TotalCell = ({summary: {totals, progressText}, formatAmount}) =>
  totals.totalKopecks === 0 ? (
    <div className={classes.caption}>{progressText}</div>
  ) : (
    <>
      {formatAmount(totals.totalKopecks)}
      <div
        role="img"
        title={progressText}
        className={classes.paidBar}
        style={{'--paid-percent': `${totals.paidPercent}%`}}
      />
    </>
  );

export const BalanceCell = ({summary: {totals, balance}}) =>
  balance && (
    <>
      <div className={classes.balance} style={getTextStyle(balance.tone)}>
        {balance.amount ?? balance.label}
      </div>
      {totals.overpaidKopecks > 0 && (
        <div className={classes.caption} style={getTextStyle(balance.tone)}>
          {balance.label}
        </div>
      )}
    </>
  );
