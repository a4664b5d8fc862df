import {ActionIcon, Menu} from '@mantine/core';
import {
  Archive,
  ArchiveRestore,
  ArrowDown,
  ArrowUp,
  BookmarkPlus,
  CircleCheck,
  Copy,
  EllipsisVertical,
  Pencil,
  Plus,
  Trash,
  Wallet,
} from 'lucide-react';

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

// A component, so that `getItems` runs only while the menu is open.
const MenuItems = ({getItems}) =>
  getItems().map(({value, label, isDestructive, onPress}) => {
    const Icon = ICONS_BY_VALUE[value];
    return (
      <Menu.Item
        key={value}
        color={isDestructive ? 'danger' : undefined}
        leftSection={<Icon size={16} />}
        onClick={() => onPress()}>
        {label}
      </Menu.Item>
    );
  });

/** `getItems` returns `{value, label, onPress, isDestructive?}` items. Other props go to the menu's button. */
const ActionMenu = ({label, getItems, ...buttonProps}) => (
  <Menu position="bottom-end" transitionProps={{duration: 0}}>
    <Menu.Target>
      <ActionIcon
        variant="subtle"
        color="neutral"
        size={28}
        aria-label={label}
        {...buttonProps}>
        <EllipsisVertical size={16} />
      </ActionIcon>
    </Menu.Target>
    <Menu.Dropdown>
      <MenuItems getItems={getItems} />
    </Menu.Dropdown>
  </Menu>
);

export default ActionMenu;
