import {Button, Group, Text} from '@mantine/core';
import {randomId} from '@mantine/hooks';
import {notifications} from '@mantine/notifications';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

/** Implements `showMessage` of FeedbackContext. */
export function showMessage({text, isError, action}) {
  const id = randomId();
  const handleAction = ({currentTarget}) => {
    // The button stays on screen during the closing transition, where a second click would repeat the action.
    currentTarget.disabled = true;
    notifications.hide(id);
    action.onPress();
  };

  notifications.show({
    id,
    role: isError ? 'alert' : 'status',
    color: isError ? 'danger' : 'accent',
    autoClose: isError || action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    withBorder: true,
    withCloseButton: false,
    message: (
      <Group justify="space-between" wrap="nowrap">
        <Text c="bright" miw={0}>
          {text}
        </Text>
        {action && (
          <Button
            variant="light"
            color="accent"
            size="sm"
            flex="none"
            onClick={handleAction}>
            {action.label}
          </Button>
        )}
      </Group>
    ),
  });
}
