import {Button, Group} from '@mantine/core';
import {Plus} from 'lucide-react';
import Card from '../../components/Card';

/** An order section whose newest records come first. Its add button stays mounted, so it gets the focus back after each save. */
const RecordsCard = ({addLabel, onAdd, secondaryAction, children}) => (
  <Card isFlush>
    <Group justify="space-between" gap="xs" px="md" py={8}>
      <Button
        variant="default"
        leftSection={<Plus size={18} />}
        onClick={onAdd}>
        {addLabel}
      </Button>
      {secondaryAction}
    </Group>
    {children}
  </Card>
);

export default RecordsCard;
