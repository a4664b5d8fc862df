import {Box, Button, Group, Text, UnstyledButton} from '@mantine/core';
import {useVisitCard} from '@smetka/core/hooks/today/useVisitCard';
import {Navigation, Phone} from 'lucide-react';
import SyncStatusLabel from '../../components/SyncStatusLabel';
import TitleLink from '../../components/TitleLink';
import VisitModal from '../calendar/VisitModal';
import classes from './today.module.css';

const ACTION_ICONS = {
  directions: <Navigation size={16} />,
  call: <Phone size={16} />,
};

/** One of today's visits. Its time opens the visit editor, and its title opens the order. */
const VisitRow = ({row, isCurrent, onOpenEditor}) => {
  const {startText, endText, editLabel, details, address, actions} =
    useVisitCard(row);
  const {order} = row.group;
  return (
    <div data-testid="visit-card" className={classes.visit}>
      <UnstyledButton
        aria-label={editLabel}
        title={editLabel}
        className={classes.time}
        onClick={() =>
          onOpenEditor(VisitModal, {orderId: order.id, visitId: row.id})
        }>
        {startText}
        <Text span display="block" size="sm" c="dimmed">
          {endText}
        </Text>
      </UnstyledButton>
      <Box className={classes.visitTexts} mod={{current: isCurrent}}>
        <TitleLink to={`/orders/${order.id}`}>{order.title}</TitleLink>
        <Text size="sm" c="dimmed">
          {details}
        </Text>
        <Text size="sm" c="dimmed">
          {address}
        </Text>
        <SyncStatusLabel record={row.visit} />
      </Box>
      {actions.length > 0 && (
        <Group gap={8} flex="1 1 auto">
          {actions.map(({key, label, onPress}, index) => (
            <Button
              key={key}
              variant={isCurrent && index === 0 ? 'filled' : 'default'}
              size="sm"
              px={10}
              flex="1 1 auto"
              leftSection={ACTION_ICONS[key]}
              onClick={onPress}>
              {label}
            </Button>
          ))}
        </Group>
      )}
    </div>
  );
};

export default VisitRow;
