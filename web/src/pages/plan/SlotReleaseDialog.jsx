import {Button, Text} from '@mantine/core';
import {useSlotRelease} from '@smetka/core/hooks/plan/useSlotRelease';
import Dialog from '../../components/Dialog';
import ListRow from '../../components/ListRow';

const SlotReleaseDialog = ({table, onClose}) => {
  const {title, hint, actionLabel, rows, releaseSlot} = useSlotRelease(
    table,
    onClose,
  );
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
    </Dialog>
  );
};

export default SlotReleaseDialog;
