import {
  askQuestion,
  FRIDAY_LEAVE,
  openAssistant,
  sendQuestion,
  signInWithRoster,
} from './support/assistant';
import { getButton } from './support/buttons';
import { API_URL } from './support/environment';
import {
  abortApiCalls,
  openTab,
  restoreApiCalls,
  stallApiCalls,
  updatePhoneSettings,
} from './support/phone';
import { expect, test } from './support/test';

test('acceptance 10: the reply names the pending status and the approver', async ({
  page,
}) => {
  const { callAsEmployee } = await openAssistant(page);
  await callAsEmployee('POST', '/requests', FRIDAY_LEAVE);

  await askQuestion(page, 'where is my leave request');

  await expect(page.getByTestId('reply')).toContainText(
    'Your annual leave for Fri 12 Jun is pending with Grace Ho.',
  );
});

test('a reply links to the request that it names', async ({ page }) => {
  const { callAsEmployee } = await openAssistant(page);
  await callAsEmployee('POST', '/requests', FRIDAY_LEAVE);
  await askQuestion(page, 'has my PTO been approved');

  await getButton(page, 'View request').click();

  await expect(page.getByText('Waiting for Grace Ho')).toBeVisible();
});

test('a suggestion is sent as a question', async ({ page }) => {
  await openAssistant(page);

  await getButton(page, 'My shift tomorrow').click();

  await expect(page.getByTestId('reply')).toContainText(
    'Your shift on Thu 11 Jun is Day shift, 09:00–18:00.',
  );
});

test('an ambiguous question is answered after a choice', async ({ page }) => {
  await openAssistant(page);
  await askQuestion(page, 'time off');

  await getButton(page, 'See my leave balance').click();

  await expect(page.getByText('14 days left').first()).toBeVisible();
});

test('a pending question shows an indicator', async ({ page }) => {
  await openAssistant(page);
  await stallApiCalls(page, '/assistant');

  await sendQuestion(page, 'leave balance');

  await expect(
    page.getByRole('progressbar', { name: 'The assistant is answering' }),
  ).toBeVisible();
});

test('a failed question is answered on Retry', async ({ page }) => {
  await openAssistant(page);
  await abortApiCalls(page, '/assistant');
  await sendQuestion(page, 'leave balance');
  await expect(page.getByText('Not sent')).toBeVisible();
  await restoreApiCalls(page);

  await getButton(page, 'Retry').click();

  await expect(page.getByTestId('reply')).toContainText('14 days left');
});

test('Retry after a lost response stores the question once', async ({
  page,
}) => {
  const { callAsEmployee } = await openAssistant(page);
  await page.route(`${API_URL}/assistant`, async route => {
    await route.fetch();
    await route.abort();
  });
  await sendQuestion(page, 'leave balance');
  await expect(page.getByText('Not sent')).toBeVisible();
  await restoreApiCalls(page);

  await getButton(page, 'Retry').click();

  await expect(page.getByTestId('reply')).toBeVisible();
  expect(
    (await callAsEmployee('GET', '/assistant/messages')).items,
  ).toHaveLength(2);
});

test('offline, the history stays and a question is refused', async ({
  page,
}) => {
  await openAssistant(page);
  await askQuestion(page, 'leave balance');
  await updatePhoneSettings(page, { isOffline: true });

  await sendQuestion(page, 'next holiday');

  await expect(page.getByRole('alert')).toContainText('No connection');
  await expect(page.getByTestId('reply')).toContainText('14 days left');
});

test('a question over 500 characters stays in the field with an error', async ({
  page,
}) => {
  await openAssistant(page);
  const text = 'a'.repeat(501);

  await sendQuestion(page, text);

  await expect(page.getByRole('alert')).toContainText('at most 500 characters');
  await expect(page.getByTestId('question')).toHaveValue(text);
});

test.describe('a long history', () => {
  test.beforeEach(async ({ page }) => {
    const { callAsEmployee } = await signInWithRoster(page);
    for (let index = 1; index <= 25; index += 1) {
      await callAsEmployee('POST', '/assistant', { text: `hello ${index}.` });
    }
    await openTab(page, 'Assistant');
  });

  async function scrollToFirstMessage(page) {
    await page.getByText('hello 25.').hover();
    await expect(async () => {
      await page.mouse.wheel(0, -2000);
      await expect(page.getByText('hello 1.')).toBeInViewport({ timeout: 500 });
    }).toPass();
  }

  test('opens at the newest message', async ({ page }) => {
    await expect(page.getByText('hello 25.')).toBeInViewport();
  });

  test('loads older pages on scrolling up', async ({ page }) => {
    await expect(page.getByText('hello 1.')).toHaveCount(0);

    await scrollToFirstMessage(page);

    await expect(page.getByText('hello 1.')).toBeVisible();
  });

  test('returns to the end for a new reply', async ({ page }) => {
    await scrollToFirstMessage(page);

    await askQuestion(page, 'take Friday off');

    await expect(getButton(page, 'Confirm')).toBeInViewport();
  });
});
