// iOS keeps a scroll view's offset when the keyboard shrinks it or an inline picker opens in it.
import {Platform, TextInput} from 'react-native';

// Space for one line of an error or a hint under the element.
const BOTTOM_CLEARANCE = 28;

function findScrollView(element) {
  let ancestor = element.parentElement;
  while (ancestor && !ancestor.scrollTo) {
    ancestor = ancestor.parentElement;
  }
  return ancestor;
}

/** Scrolls the nearest scroll view until the bottom of `element` is visible, or its top reaches the top edge. */
export function scrollIntoView(element) {
  const scrollView = findScrollView(element);
  if (!scrollView) {
    return;
  }
  const viewport = scrollView.getBoundingClientRect();
  const {top, bottom} = element.getBoundingClientRect();
  const distance = Math.min(
    bottom + BOTTOM_CLEARANCE - viewport.bottom,
    top - viewport.top,
  );
  if (distance > 0) {
    scrollView.scrollTo({y: scrollView.scrollTop + distance, animated: false});
  }
}

/** The `onLayout` of a scroll view that the keyboard shrinks. Android's ScrollView does this itself. */
export function keepFocusedInputVisible({currentTarget}) {
  const input =
    Platform.OS === 'ios' && TextInput.State.currentlyFocusedInput();
  if (input && currentTarget.contains(input)) {
    scrollIntoView(input);
  }
}
