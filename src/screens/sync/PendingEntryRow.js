import {useEntryDescription} from '@smetka/core/hooks/sync/useEntryDescription';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {CardSegment, IconLabel} from '~components/Common';
import EntryRow from './EntryRow';

const PendingEntryRow = ({entry, isFirst, isLast}) => {
  const {t} = useTranslation();
  const description = useEntryDescription(entry);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <EntryRow description={description} detailLineCount={2}>
        {description.isBlocked && (
          <IconLabel
            icon={Hourglass}
            color="warning"
            text={t('sync.blocked')}
          />
        )}
      </EntryRow>
    </CardSegment>
  );
};

export default memo(PendingEntryRow);
