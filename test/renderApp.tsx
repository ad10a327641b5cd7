import { render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { createFakeDependencies } from './fakes/createFakeDependencies';

/** Renders the app with fakes and waits for the sign-in screen. Use it with fake timers. */
export async function renderApp(overrides = {}) {
  const dependencies = createFakeDependencies(overrides);
  render(<App dependencies={dependencies} />);
  await screen.findByTestId('password');
  return dependencies;
}
