import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

const INPUT_TOP = 500;
const INPUT_HEIGHT = 50;

function renderWithFocusedInput() {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) =>
      onSuccess(0, INPUT_TOP, 300, INPUT_HEIGHT),
  });
  const scrollTo = jest.fn();
  const { result } = renderHook(() =>
    useScrollToFocusedInput({ current: { scrollTo } }, { current: {} }),
  );
  const resizeViewport = (height: number) =>
    result.current({ nativeEvent: { layout: { height } } });
  return { scrollTo, resizeViewport };
}

const showKeyboard = () => DeviceEventEmitter.emit('keyboardDidShow', {});

afterEach(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

test('scrolls to the input when the viewport shrinks after the keyboard appears', () => {
  const { scrollTo, resizeViewport } = renderWithFocusedInput();

  showKeyboard();
  resizeViewport(400);

  expect(scrollTo.mock.calls).toEqual([[{ y: 190 }]]);
});

test('scrolls to the input when the keyboard appears after the viewport shrinks', () => {
  const { scrollTo, resizeViewport } = renderWithFocusedInput();

  resizeViewport(400);
  showKeyboard();

  expect(scrollTo.mock.calls).toEqual([[{ y: 190 }]]);
});

test('does not scroll to an input that fits in the viewport', () => {
  const { scrollTo, resizeViewport } = renderWithFocusedInput();

  showKeyboard();
  resizeViewport(700);

  expect(scrollTo).not.toHaveBeenCalled();
});
