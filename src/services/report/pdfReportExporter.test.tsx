import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createPdfReportExporter } from './pdfReportExporter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REPORT = { html: '<p>first</p>', fileName: 'rescisao.pdf', title: 'Relatório PDF' };

const getPrintedFile = () => new File(Paths.cache, 'printed.pdf');
const getSharedFile = () => new File(Paths.cache, 'reports', 'rescisao.pdf');

beforeEach(() => {
  jest.mocked(shareAsync).mockReset();
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    getPrintedFile().write(options?.html ?? '');
    return { uri: getPrintedFile().uri, numberOfPages: 1 };
  });
});

test('prints on A4', async () => {
  await createPdfReportExporter().exportReport(REPORT);

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: REPORT.html, width: 595, height: 842 }),
  );
});

test('shares the PDF under its file name and leaves no other copy', async () => {
  await createPdfReportExporter().exportReport(REPORT);

  expect(shareAsync).toHaveBeenCalledWith(
    getSharedFile().uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
  expect(getPrintedFile().exists).toBe(false);
});

test('replaces an earlier report of the same name', async () => {
  const exporter = createPdfReportExporter();
  await exporter.exportReport(REPORT);

  await exporter.exportReport({ ...REPORT, html: '<p>second</p>' });

  expect(await getSharedFile().text()).toBe('<p>second</p>');
});

test('keeps a shared report until the next launch', async () => {
  await createPdfReportExporter().exportReport(REPORT);
  expect(getSharedFile().exists).toBe(true);

  createPdfReportExporter();

  expect(getSharedFile().exists).toBe(false);
});

test('rejects and shares nothing when printing fails', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('PdfWriteException'));

  await expect(createPdfReportExporter().exportReport(REPORT)).rejects.toThrow();
  expect(shareAsync).not.toHaveBeenCalled();
});
