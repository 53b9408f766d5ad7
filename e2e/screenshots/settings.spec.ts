import { captureScreen } from './captureScreen';

captureScreen('settings', { url: '/settings', scenario: 'reminders', height: 1100 });
captureScreen('erase', { url: '/erase' });

captureScreen('erase-failed', {
  url: '/erase',
  scenario: 'failing-erase',
  async prepare(page, t) {
    await page.getByRole('textbox').fill(t('settings.erase.word'));
    await page.getByRole('button', { name: t('settings.erase.confirm'), exact: true }).click();
  },
});
