import { screen } from '@testing-library/react-native';

import { openCalculator, pasteInFields } from '../support/calculators';
import { renderApp } from '../support/renderApp';

it('accepts the new day as a hire date in a form that was left open overnight', async () => {
  const getCurrentDate = jest.fn(() => new Date(2026, 5, 16, 23));
  await renderApp({ getCurrentDate });
  await openCalculator('Rescisão');
  await pasteInFields({
    Admissão: '15/06/2026',
    'Último dia': '30/06/2026',
    'Salário bruto': '3000',
  });
  getCurrentDate.mockReturnValue(new Date(2026, 5, 17, 8));

  await pasteInFields({ Admissão: '17/06/2026' });

  expect(screen.getByRole('button', { name: 'Calcular' })).toBeEnabled();
});
