import {
  ask,
  FRIDAY_LEAVE,
  openAssistant,
  sendQuestion,
  signInWithRoster,
} from '../support/assistant';
import { getButton } from '../support/buttons';
import {
  abortApiCalls,
  openTab,
  restoreApiCalls,
  stallApiCalls,
  updatePhoneSettings,
} from '../support/phone';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

test('answers and a confirmed draft', async ({ page }) => {
  const { callAsEmployee } = await openAssistant(page);
  await captureScreen(page, 'assistant/chat-empty');

  await callAsEmployee('POST', '/requests', FRIDAY_LEAVE);
  await ask(page, 'where is my leave request');
  await ask(page, 'take tomorrow afternoon off');
  await captureScreen(page, 'assistant/chat-loaded');

  await getButton(page, 'Confirm').click();
  await ask(page, 'leave balance');
  await captureScreen(page, 'assistant/card-confirmed');

  await ask(page, 'my schedule');
  await ask(page, 'tell me a joke');
  await captureScreen(page, 'assistant/chat-help');

  await ask(page, 'time off');
  await captureScreen(page, 'assistant/chat-choices');
});

test('each other card, with long names', async ({ page }) => {
  const { callAsEmployee } = await openAssistant(
    page,
    'Anastasia-Wilhelmina Reyes de la Cruz',
  );
  await callAsEmployee('POST', '/requests', FRIDAY_LEAVE);
  await ask(
    page,
    'take Friday off because my grandmother moves into a new flat',
  );
  await getButton(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'assistant/card-refused');

  await ask(page, 'I need a day off');
  await ask(page, 'cancel my leave');
  await captureScreen(page, 'assistant/card-withdrawal');

  await ask(page, 'clock me in');
  await ask(page, 'open printers');
  await captureScreen(page, 'assistant/card-punch');

  await ask(page, 'forgot to clock out yesterday');
  await stallApiCalls(page, '/requests');
  await getButton(page, 'Confirm').last().click();
  await captureScreen(page, 'assistant/card-submitting');
});

test('pending, offline and too long', async ({ page }) => {
  await openAssistant(page);
  await ask(page, 'was I late this month');
  await updatePhoneSettings(page, { isOffline: true });
  await sendQuestion(page, 'next holiday');
  await captureScreen(page, 'assistant/chat-offline');

  await updatePhoneSettings(page, { isOffline: false });
  await stallApiCalls(page, '/assistant');
  await getButton(page, 'Retry').click();
  await page.getByTestId('question').fill('leave '.repeat(90));
  await captureScreen(page, 'assistant/chat-pending');
});

test('loading and error', async ({ page }) => {
  await signInWithRoster(page);
  await abortApiCalls(page, '/assistant/messages');
  await openTab(page, 'Assistant');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'assistant/chat-error');

  await restoreApiCalls(page);
  await stallApiCalls(page, '/assistant/messages');
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'assistant/chat-loading');
});

test.describe('in Traditional Chinese', () => {
  test.use({ locale: 'zh-TW' });

  test('an answer and a draft', async ({ page }) => {
    await openAssistant(page);
    await ask(page, '我還有幾天特休');
    await ask(page, '今晚加班到九點');
    await captureScreen(page, 'assistant/chat-chinese');
  });
});
