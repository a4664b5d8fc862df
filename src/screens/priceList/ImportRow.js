import {formatImportField} from '@smetka/core/hooks/priceList/importPlan';
import {getImportErrorText} from '@smetka/core/hooks/priceList/usePriceImport';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {joinDetails} from '@smetka/domain/text';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {CardSegment, ListRow} from '~components/Common';

/** An insert, an update or a row error of an import. */
const ImportRow = ({row, isFirst, isLast}) => {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {row.item ? (
        <ListRow
          title={row.item.name}
          subtitle={joinDetails([
            formatImportField(row, 'unit'),
            formatImportField(row, 'work_type'),
          ])}
          value={formatImportField(row, 'price_kopecks', formatAmount)}
        />
      ) : (
        <ListRow
          title={t('priceList.import.rowNumber', {number: row.row_number})}
          subtitle={getImportErrorText(t, row.code)}
          subtitleColor="danger"
        />
      )}
    </CardSegment>
  );
};

export default memo(ImportRow);
