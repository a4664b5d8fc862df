import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';

export const DUE_ITEM_ICONS = {deadline: Flag, task: ListChecks};
