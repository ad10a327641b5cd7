import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

test.each([
  [{}, 1],
  [{ busy: true }, 0],
  [{ disabled: true }, 0],
])(
  'pressing a button with %j calls onPress %i times',
  (props, expectedCallCount) => {
    const onPress = jest.fn();
    render(
      <Button label="Save" variant="secondary" onPress={onPress} {...props} />,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  },
);
