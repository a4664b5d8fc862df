import {useShownTasks} from '@smetka/core/hooks/today/useShownTasks';
import {useTranslation} from 'react-i18next';
import {ListCard, SectionTitle, TextButton} from '~components/Common';
import TaskRow from '~screens/tasks/TaskRow';

const DueTasks = ({rows}) => {
  const {t} = useTranslation();
  const {shownRows, hiddenCount, showMoreRows} = useShownTasks(rows);
  return (
    <>
      <SectionTitle title={t('tasks.title')} />
      <ListCard>
        {shownRows.map(({id, task, order}) => (
          <TaskRow key={id} task={task} order={order} isOrderShown />
        ))}
        {hiddenCount > 0 && (
          <TextButton
            label={t('today.moreTasks', {count: hiddenCount})}
            onPress={showMoreRows}
          />
        )}
      </ListCard>
    </>
  );
};

export default DueTasks;
