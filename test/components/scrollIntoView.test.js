import {TextInput} from 'react-native';
import {
  keepFocusedInputVisible,
  scrollIntoView,
} from '~components/Layout/scrollIntoView';

/** Returns an element at `bounds` inside a scroll view that spans 100 to 400 and is scrolled by 50. */
function buildElements(bounds) {
  const scrollView = {
    scrollTop: 50,
    scrollTo: jest.fn(),
    contains: other => other === element,
    getBoundingClientRect: () => ({top: 100, bottom: 400}),
  };
  const element = {
    parentElement: {parentElement: scrollView},
    getBoundingClientRect: () => bounds,
  };
  return {scrollView, element};
}

const focusInput = input =>
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);

test('leaves the offset unchanged for a visible element', () => {
  const {scrollView, element} = buildElements({top: 200, bottom: 250});

  scrollIntoView(element);

  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});

test('keeps the top of an element taller than the scroll view visible', () => {
  const {scrollView, element} = buildElements({top: 350, bottom: 750});

  scrollIntoView(element);

  expect(scrollView.scrollTo).toHaveBeenCalledWith({y: 300, animated: false});
});

test('scrolls the focused input above the bottom edge', () => {
  const {scrollView, element} = buildElements({top: 450, bottom: 500});
  focusInput(element);

  keepFocusedInputVisible({currentTarget: scrollView});

  expect(scrollView.scrollTo).toHaveBeenCalledWith({y: 178, animated: false});
});

test('ignores the focused input of another scroll view', () => {
  const {scrollView} = buildElements({top: 200, bottom: 250});
  const other = buildElements({top: 450, bottom: 500});
  focusInput(other.element);

  keepFocusedInputVisible({currentTarget: scrollView});

  expect(other.scrollView.scrollTo).not.toHaveBeenCalled();
});
