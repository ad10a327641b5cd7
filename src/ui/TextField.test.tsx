import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextField } from './TextField';

test('the reveal button shows secure text', () => {
  render(
    <TextField label="Password" secureTextEntry revealLabel="Show password" />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('an error replaces the hint', () => {
  render(<TextField label="Quantity" hint="In pieces" error="Too large" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Too large');
  expect(screen.queryByText('In pieces')).toBeNull();
});
