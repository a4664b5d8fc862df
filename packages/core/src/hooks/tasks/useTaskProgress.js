import {useTranslation} from 'react-i18next';

/** Summarizes `tasks`, which must not be empty. */
export function useTaskProgress(tasks) {
  const {t} = useTranslation();
  const taskCount = tasks.length;
  const doneCount = tasks.filter(task => task.done).length;
  const visibleCount = tasks.filter(task => task.is_client_visible).length;
  return {
    percent: (100 * doneCount) / taskCount,
    progressText: t('tasks.progress', {doneCount, taskCount}),
    visibilityText:
      visibleCount > 0
        ? t('tasks.visibility.count', {visibleCount})
        : t('tasks.visibility.hidden'),
  };
}
