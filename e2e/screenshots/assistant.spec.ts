import {
  askQuestion,
  FRIDAY_LEAVE,
  openAssistant,
  sendQuestion,
  signInWithRoster,
} from '../support/assistant';
import { getButton } from '../support/buttons';
import { openTab, stallApiCalls, updatePhoneSettings } from '../support/phone';
import {
  captureLoadingAndError,
  captureScreen,
  expect,
  test,
} from '../support/screenshots';

test('answers and a confirmed draft', async ({ page }) => {
  const { callAsEmployee } = await openAssistant(page);
  await captureScreen(page, 'assistant/chat-empty');

  await callAsEmployee('POST', '/requests', FRIDAY_LEAVE);
  await askQuestion(page, 'where is my leave request');
  await askQuestion(page, 'take tomorrow afternoon off');
  await captureScreen(page, 'assistant/chat-loaded');

  await getButton(page, 'Confirm').click();
  await askQuestion(page, 'leave balance');
  await captureScreen(page, 'assistant/card-confirmed');

  await askQuestion(page, 'my schedule');
  await askQuestion(page, 'tell me a joke');
  await captureScreen(page, 'assistant/chat-help');

  await askQuestion(page, 'time off');
  await captureScreen(page, 'assistant/chat-choices');
});

test('each other card, with long names', async ({ page }) => {
  const { callAsEmployee } = await openAssistant(
    page,
    'Anastasia-Wilhelmina Reyes de la Cruz',
  );
  await callAsEmployee('POST', '/requests', FRIDAY_LEAVE);
  await askQuestion(
    page,
    'take Friday off because my grandmother moves into a new flat',
  );
  await getButton(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'assistant/card-refused');

  await askQuestion(page, 'I need a day off');
  await askQuestion(page, 'cancel my leave');
  await captureScreen(page, 'assistant/card-withdrawal');

  await askQuestion(page, 'clock me in');
  await askQuestion(page, 'open printers');
  await captureScreen(page, 'assistant/card-punch');

  await askQuestion(page, 'forgot to clock out yesterday');
  await stallApiCalls(page, '/requests');
  await getButton(page, 'Confirm').last().click();
  await captureScreen(page, 'assistant/card-submitting');
});

test('pending, offline and too long', async ({ page }) => {
  await openAssistant(page);
  await askQuestion(page, 'was I late this month');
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
  await captureLoadingAndError(
    page,
    'assistant/chat',
    '/assistant/messages',
    () => openTab(page, 'Assistant'),
  );
});

test.describe('in Traditional Chinese', () => {
  test.use({ locale: 'zh-TW' });

  test('an answer and a draft', async ({ page }) => {
    await openAssistant(page);
    await askQuestion(page, '我還有幾天特休');
    await askQuestion(page, '今晚加班到九點');
    await captureScreen(page, 'assistant/chat-chinese');
  });
});
