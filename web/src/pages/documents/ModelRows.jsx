import {Text} from '@mantine/core';
import {useVirtualRows} from '../../hooks/useVirtualRows';
import ReportPhotoRow from '../photos/ReportPhotoRow';
import classes from './documents.module.css';

const Caption = ({text}) =>
  text ? (
    <Text size="sm" fw={400} c="dimmed">
      {text}
    </Text>
  ) : null;

/** A document drawn from local records. */
const ModelRows = ({label, rows}) => {
  const {containerRef, rowIndexes, measureRow, topPadding, bottomPadding} =
    useVirtualRows(rows.length, true);
  return (
    <div
      ref={containerRef}
      role="document"
      aria-label={label}
      tabIndex={0}
      className={classes.viewer}>
      <div style={{paddingTop: topPadding, paddingBottom: bottomPadding}}>
        {rowIndexes.map(index => {
          const row = rows[index];
          return (
            <div
              key={index}
              ref={measureRow}
              data-index={index}
              data-type={row.type}
              className={classes.row}>
              <div className={classes.rowTexts}>
                <Caption text={row.label} />
                {row.text}
                {row.photos && <ReportPhotoRow photos={row.photos} />}
                <Caption text={row.caption} />
              </div>
              {row.value}
            </div>
          );
        })}
      </div>
    </div>
  );
};

export default ModelRows;
