import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { calculateTermination, calculateTerminationWithAdvance } from '../support/calculators';
import { renderProApp } from '../support/renderApp';

async function pressReportButton(exportReport: jest.Mock) {
  await renderProApp({ reportExporter: { exportReport } });
  await calculateTermination();
  await pressButton('Relatório PDF');
}

test('exports the result on the screen', async () => {
  const exportReport = jest.fn();

  await pressReportButton(exportReport);

  expect(exportReport).toHaveBeenCalledWith({
    html: expect.stringContaining('R$ 10.337,64'),
    fileName: 'acerto-certo-rescisao-2026-06-16.pdf',
    title: 'Memória de cálculo: Rescisão',
  });
});

test('prints an input of the collapsed group before the items', async () => {
  const exportReport = jest.fn();
  await renderProApp({ reportExporter: { exportReport } });
  await calculateTerminationWithAdvance('417,35');

  await pressButton('Relatório PDF');

  const [inputsHtml] = exportReport.mock.calls[0][0].html.split('<article');
  expect(inputsHtml).toContain('R$ 417,35');
});

test('a failure shows a message and keeps the result', async () => {
  await pressReportButton(jest.fn().mockRejectedValue(new Error('PdfWriteException')));

  expect(await screen.findByText(/Não foi possível gerar o PDF/)).toBeOnTheScreen();
  expect(screen.getByText('R$ 10.337,64')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Relatório PDF' })).toBeEnabled();
});

test('a second tap during the export does nothing', async () => {
  const exportReport = jest.fn().mockReturnValue(new Promise(() => {}));
  await pressReportButton(exportReport);

  await pressButton('Relatório PDF');

  expect(exportReport).toHaveBeenCalledTimes(1);
});
