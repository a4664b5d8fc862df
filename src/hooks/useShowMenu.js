import {useFeedback} from '@smetka/core/hooks/useFeedback';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Wallet from 'lucide-react-native/icons/wallet';

const ICONS_BY_VALUE = {
  add: Plus,
  archive: Archive,
  copy: Copy,
  delete: Trash,
  edit: Pencil,
  expense: Wallet,
  moveDown: ArrowDown,
  moveUp: ArrowUp,
  saveToPriceList: BookmarkPlus,
  select: CircleCheck,
  unarchive: ArchiveRestore,
};

/** Returns `showMenu(title, items)`, which runs `onPress` of the chosen item. An item is otherwise an option of `chooseOption`. */
const useShowMenu = () => {
  const {chooseOption} = useFeedback();
  return async (title, items) => {
    const value = await chooseOption({
      title,
      options: items.map(item => ({icon: ICONS_BY_VALUE[item.value], ...item})),
    });
    items.find(item => item.value === value)?.onPress();
  };
};

export default useShowMenu;
