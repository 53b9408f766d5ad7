import { captureScreen } from './captureScreen';

captureScreen('reminders-empty', { url: '/reminders' });
captureScreen('reminders', { url: '/reminders', scenario: 'reminders' });
captureScreen('reminders-limit', { url: '/reminders', scenario: 'reminder-limit' });
captureScreen('reminders-denied', { url: '/reminders', scenario: 'permission-denied' });
captureScreen('reminders-failed', { url: '/reminders', scenario: 'failing-scheduler' });
captureScreen('reminder-new', { url: '/reminders/new' });
captureScreen('reminder-new-limit', { url: '/reminders/new', scenario: 'reminder-limit' });

captureScreen('reminder-edit', {
  url: '/reminders/evening',
  scenario: 'reminders',
  async prepare(page, t) {
    await page.getByRole('button', { name: t('reminders.editor.time'), exact: true }).click();
    await page.getByRole('button', { name: t('reminders.presets.workdays') }).click();
  },
});

captureScreen('reminder-invalid', {
  url: '/reminders/new',
  async prepare(page, t) {
    for (const checkbox of await page.getByRole('checkbox').all()) {
      await checkbox.click();
    }
    await page.getByLabel(t('reminders.editor.label')).fill('Soak the beans and the chickpeas for tomorrow');
  },
});

captureScreen('reminder-opt-in-denied', {
  scenario: 'fresh-install-denied',
  async prepare(page, t) {
    await page.getByRole('button', { name: t('onboarding.next') }).click();
    await page.getByRole('button', { name: t('onboarding.next') }).click();
    await page.getByRole('switch', { name: t('reminders.optIn.title') }).click();
  },
});
