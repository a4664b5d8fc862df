import {useSelector} from 'react-redux';
import {selectIsDownloading} from '../../redux/reducers/replicaSlice.js';
import {selectSortedTaskTemplates} from '../../redux/selectors/taskSelectors.js';

/** How many of a template's steps its card lists. */
export const PREVIEW_STEP_COUNT = 6;

export function useTaskTemplates() {
  const templates = useSelector(selectSortedTaskTemplates);
  const isDownloading = useSelector(selectIsDownloading);
  return {templates, isEmpty: templates.length === 0 && !isDownloading};
}
