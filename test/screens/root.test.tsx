import { fireEvent, render, screen } from '@testing-library/react-native';
import { Root } from '@/app/root';
import { chooseLanguage } from '@/state/language';
import { queryClient } from '@/state/query-client';

async function renderWelcomeScreen() {
  render(<Root apiUrl="http://127.0.0.1" />);
  await screen.findByRole('radio', { name: 'Phone' });
}

beforeEach(() => {
  chooseLanguage('en');
  // The only request before sign-in is GET /auth/options.
  globalThis.fetch = async () => Response.json({ phone: true });
});

// Cancels the cache's garbage collection timers, which would keep Jest running.
afterEach(() => queryClient.clear());

test('a fresh install opens on the Welcome screen', async () => {
  await renderWelcomeScreen();
  expect(screen.getByText('Sign in or create an account')).toBeOnTheScreen();
});

test('the language toggle translates the Welcome screen', async () => {
  await renderWelcomeScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'ES' }));
  expect(screen.getByRole('button', { name: 'Continuar' })).toBeOnTheScreen();
});
