import {useTaskProgress} from '@smetka/core/hooks/tasks/useTaskProgress';
import {SPACING} from '@smetka/core/tokens';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import ListPlus from 'lucide-react-native/icons/list-plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, IconButton, ProgressBar, ThemedText} from '~components/Common';
import useShowMenu from '~hooks/useShowMenu';

/** How many of an order's tasks are done, and the menu of the whole list. */
const TaskProgressCard = ({tasks, mode, actions, onModeChange}) => {
  const {t} = useTranslation();
  const showMenu = useShowMenu();
  const {percent, progressText, visibilityText} = useTaskProgress(tasks);
  const menuItems = [
    {
      value: 'apply',
      icon: ListPlus,
      label: t('tasks.templates.apply'),
      onPress: actions.addFromTemplate,
    },
    {
      value: 'visibility',
      icon: Eye,
      label: t('tasks.visibility.choose'),
      onPress: () => onModeChange('visibility'),
    },
    {
      value: 'reorder',
      icon: ArrowUpDown,
      label: t('common.reorder'),
      onPress: () => onModeChange('reorder'),
    },
    {
      value: 'save',
      icon: BookmarkPlus,
      label: t('tasks.templates.saveFromOrder'),
      onPress: actions.saveAsTemplate,
    },
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <ThemedText variant="bodyStrong">{progressText}</ThemedText>
          <ThemedText variant="caption" color="secondaryText">
            {visibilityText}
          </ThemedText>
        </View>
        {mode === 'visibility' ? (
          <ThemedText variant="caption" color="secondaryText">
            {t('tasks.visibility.hint')}
          </ThemedText>
        ) : (
          <ProgressBar percent={percent} label={progressText} />
        )}
      </View>
      <IconButton
        icon={Ellipsis}
        variant="soft"
        label={t('tasks.actions')}
        onPress={() => showMenu(t('tasks.title'), menuItems)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 12,
    marginBottom: SPACING.cardGap,
  },
  summary: {flex: 1, gap: 8},
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});

export default TaskProgressCard;
