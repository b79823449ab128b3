import { i18n } from '../../src/locales/i18n';
import { grantPro } from '../e2e/billing';
import { calculateSample } from '../e2e/calculators';
import { openPreview } from '../e2e/preview';
import { defineScene } from './defineScene';

defineScene('report-failed', async (page) => {
  await page.addInitScript(() => {
    window.open = () => null;
  });
  await grantPro(page);
  await openPreview(page);
  await calculateSample(page, 'overtime');
  await page.getByRole('button', { name: 'PDF' }).click();
  await page.getByText(i18n.t('report:failed')).waitFor();
});
