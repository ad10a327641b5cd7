import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

test.each([
  ['an idle', {}, 1],
  ['a busy', { busy: true }, 0],
  ['a disabled', { disabled: true }, 0],
])(
  'pressing %s button with %j calls onPress %i times',
  (_state, props, expectedCallCount) => {
    const onPress = jest.fn();
    render(
      <Button label="Save" variant="secondary" onPress={onPress} {...props} />,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  },
);
