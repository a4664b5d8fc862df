import {buildRowMenuItems} from '@smetka/core/hooks/tasks/rowMenuItems';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CardSegment, IconButton, MoveButtons} from '~components/Common';
import useShowMenu from '~hooks/useShowMenu';
import useTheme from '~theme/useTheme';
import TaskRow from './TaskRow';

/** A task in the order card. `mode` is null, 'reorder' or 'visibility', and selects the row's control. */
const OrderTaskRow = ({task, order, isFirst, isLast, mode, actions}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const showMenu = useShowMenu();
  const isVisible = task.is_client_visible;

  const handleMove = offset => actions.moveTask(task.id, offset);
  const handleMenu = () =>
    showMenu(
      task.title,
      buildRowMenuItems(t, {
        isFirst,
        isLast,
        onMove: handleMove,
        onDelete: () => actions.deleteTask(task),
      }),
    );

  const controlsByMode = {
    reorder: <MoveButtons name={task.title} onMove={handleMove} />,
    visibility: (
      <IconButton
        role="switch"
        aria-checked={isVisible}
        icon={isVisible ? Eye : EyeOff}
        variant="soft"
        color={isVisible ? 'info' : 'secondaryText'}
        style={isVisible && {backgroundColor: colors.infoBackground}}
        label={t('tasks.visibility.toggle', {title: task.title})}
        onPress={() => actions.toggleVisibility(task)}
      />
    ),
  };

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <TaskRow
        task={task}
        order={order}
        control={
          mode && <View style={styles.control}>{controlsByMode[mode]}</View>
        }
        accessibilityActions={[{name: 'openMenu', label: t('common.more')}]}
        onAccessibilityAction={handleMenu}
        onLongPress={handleMenu}
      />
    </CardSegment>
  );
};

const styles = StyleSheet.create({control: {paddingVertical: 6}});

export default memo(OrderTaskRow);
