import workSituations from '../content/situations/work.json';
import { completeFirstRun, expect, pressControl, test } from './fixtures';

const { options } = workSituations[0];

/** Completes first run, chooses a response in the first situation, and waits for its outcome. */
async function chooseFirstResponse(page, previewUrl) {
  await completeFirstRun(page, previewUrl, 'Ana');
  await pressControl(page, 'Praticar', 'tab');
  await pressControl(page, /^Trabalho/);
  await pressControl(page, /^Começar$/);
  await pressControl(page, options[1].text);
  await expect(page.getByText(options[1].outcome)).toBeVisible();
}

test('a new user rehearses a situation and opens the next one', async ({ page, previewUrl }) => {
  await chooseFirstResponse(page, previewUrl);

  await pressControl(page, 'Próxima situação');

  await expect(page.getByRole('heading', { name: workSituations[1].title })).toBeVisible();
});

test('a rehearsed situation is still counted after a restart', async ({ page, previewUrl }) => {
  await chooseFirstResponse(page, previewUrl);

  await page.reload();
  await pressControl(page, 'Praticar', 'tab');

  await expect(page.getByRole('button', { name: 'Trabalho. 1 situação vista' })).toBeVisible();
});

test('finishing first run creates an anonymous identity', async ({ page, previewUrl }) => {
  const signUpResponse = page.waitForResponse(
    (response) =>
      response.url().includes('accounts:signUp') && response.request().method() === 'POST',
  );

  await completeFirstRun(page, previewUrl, 'Ana');

  expect((await signUpResponse).ok()).toBe(true);
});
