/** Returns the menu items of a task or a template step. `onMove` receives -1 for up and 1 for down. */
export function buildRowMenuItems(t, {isFirst, isLast, onMove, onDelete}) {
  return [
    !isFirst && {
      value: 'moveUp',
      label: t('common.moveUp'),
      onPress: () => onMove(-1),
    },
    !isLast && {
      value: 'moveDown',
      label: t('common.moveDown'),
      onPress: () => onMove(1),
    },
    {
      value: 'delete',
      label: t('common.delete'),
      isDestructive: true,
      onPress: onDelete,
    },
  ].filter(Boolean);
}
