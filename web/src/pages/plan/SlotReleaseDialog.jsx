import {Button, Text} from '@mantine/core';
import {useSlotRelease} from '@smetka/core/hooks/plan/useSlotRelease';
import Dialog from '../../components/Dialog';
import ListRow from '../../components/ListRow';

const SlotReleaseDialog = ({table, onReleased, onClose}) => {
  const {title, hint, actionLabel, rows, releaseSlot, bulkAction} =
    useSlotRelease(table, onReleased);
  return (
    <Dialog title={title} onClose={onClose}>
      <Text c="dimmed" mb="xs">
        {hint}
      </Text>
      {rows.map(({record, ...texts}) => (
        <ListRow
          key={record.id}
          {...texts}
          actions={
            <Button
              variant="default"
              aria-label={`${actionLabel}: ${texts.title}`}
              onClick={() => releaseSlot(record)}>
              {actionLabel}
            </Button>
          }
        />
      ))}
      {bulkAction && (
        <Button fullWidth mt="sm" onClick={bulkAction.onPress}>
          {bulkAction.label}
        </Button>
      )}
    </Dialog>
  );
};

export default SlotReleaseDialog;
