import {useLineFormat} from '@smetka/core/hooks/useLineFormat';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CardSegment,
  ListRow,
  MoveButtons,
  SyncStatusLabel,
} from '~components/Common';
import useShowMenu from '~hooks/useShowMenu';

const WorkLineRow = ({line, isFirst, isLast, isReordering, actions, menus}) => {
  const {t} = useTranslation();
  const {formatCalculation, formatLineAmount} = useLineFormat();
  const showMenu = useShowMenu();
  const handleMenu = () => showMenu(line.name, menus.getLineItems(line));
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        testID="work-line"
        title={line.name}
        subtitle={formatCalculation(line)}
        value={isReordering ? null : formatLineAmount(line)}
        control={
          isReordering && (
            <MoveButtons
              name={line.name}
              onMove={offset => actions.moveLine(line.id, offset)}
            />
          )
        }
        accessibilityActions={[{name: 'openMenu', label: t('common.more')}]}
        onAccessibilityAction={handleMenu}
        onLongPress={handleMenu}
        onPress={() => actions.openEditor('line', {workLineId: line.id})}>
        <SyncStatusLabel record={line} />
      </ListRow>
    </CardSegment>
  );
};

export default memo(WorkLineRow);
