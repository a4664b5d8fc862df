import {Button} from '@mantine/core';
import {useShownTasks} from '@smetka/core/hooks/today/useShownTasks';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import TaskRow from '../tasks/TaskRow';

const DueTasksCard = ({rows, onOpenEditor}) => {
  const {t} = useTranslation();
  const {shownRows, hiddenCount, showMoreRows} = useShownTasks(rows);
  return (
    <Card isFlush title={t('tasks.title')}>
      {shownRows.map(({id, task, order}) => (
        <TaskRow
          key={id}
          task={task}
          order={order}
          isOrderShown
          onOpenEditor={onOpenEditor}
        />
      ))}
      {hiddenCount > 0 && (
        <Button variant="subtle" fullWidth onClick={showMoreRows}>
          {t('today.moreTasks', {count: hiddenCount})}
        </Button>
      )}
    </Card>
  );
};

export default DueTasksCard;
