import {useNavigation} from '@react-navigation/native';
import {useTaskRow} from '@smetka/core/hooks/tasks/useTaskRow';
import {MIN_TOUCH_SIZE} from '@smetka/core/tokens';
import Eye from 'lucide-react-native/icons/eye';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  CheckMark,
  ListRow,
  SyncStatusLabel,
  ThemedText,
  Touchable,
} from '~components/Common';
import useTheme from '~theme/useTheme';

/** A task with its checkbox. Pressing its text opens the editor. Other props go to ListRow, whose `control` replaces the checkbox. */
const TaskRow = ({task, order, isOrderShown, ...rowProps}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {dueText, isOverdue, toggleDone} = useTaskRow(task, order, {
    canUndo: isOrderShown,
  });
  const hasVisibilityIcon =
    task.is_client_visible && !isOrderShown && !rowProps.control;
  return (
    <View testID="task-row" style={styles.row}>
      {!rowProps.control && (
        <Touchable
          role="checkbox"
          aria-checked={task.done}
          aria-label={task.title}
          onPress={toggleDone}
          style={styles.checkbox}>
          <CheckMark isChecked={task.done} />
        </Touchable>
      )}
      <View style={styles.content}>
        <ListRow
          title={task.title}
          titleColor={task.done ? 'secondaryText' : 'text'}
          subtitle={
            dueText && (
              <>
                <ThemedText
                  variant="caption"
                  color={isOverdue ? 'danger' : 'secondaryText'}>
                  {dueText}
                </ThemedText>
                {isOrderShown && ` · ${order.title}`}
              </>
            )
          }
          subtitleLineCount={2}
          trailing={
            hasVisibilityIcon && (
              <View role="img" aria-label={t('tasks.visibility.visible')}>
                <Eye size={18} color={colors.info} />
              </View>
            )
          }
          onPress={() =>
            navigation.navigate('TaskEdit', {
              orderId: order.id,
              taskId: task.id,
              isOrderShown,
            })
          }
          {...rowProps}>
          <SyncStatusLabel record={task} />
        </ListRow>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  checkbox: {
    width: MIN_TOUCH_SIZE + 4,
    marginLeft: -12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {flex: 1},
});

export default memo(TaskRow);
