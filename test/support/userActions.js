// User input. Earlier screens stay mounted, so each action targets the last element that matches.
import {act, fireEvent, screen} from '@testing-library/react-native';

/** Does not await the handler's promise, which stays pending while a dialog that it opened is shown. */
export const dispatchEvent = (element, eventName, ...eventData) =>
  act(async () => {
    fireEvent(element, eventName, ...eventData);
  });

const pressLast = elements => dispatchEvent(elements.at(-1), 'press');

export const pressText = async text =>
  pressLast(await screen.findAllByText(text));

export const pressLabel = async label =>
  pressLast(await screen.findAllByLabelText(label));

export const pressRole = async (role, name) =>
  pressLast(await screen.findAllByRole(role, {name}));

export const pressButton = name => pressRole('button', name);

export async function fillField(label, text) {
  const fields = await screen.findAllByLabelText(label);
  await dispatchEvent(fields.at(-1), 'changeText', text);
}

export const dispatchPickerEvent = (eventName, instant) =>
  dispatchEvent(screen.getByTestId('date-time-picker'), eventName, instant);

/** Opens the date or time field `label` and confirms `instant`. */
export async function pickInstant(label, instant) {
  await pressLabel(new RegExp(`^${label}:`));
  await dispatchPickerEvent('confirm', instant);
}
