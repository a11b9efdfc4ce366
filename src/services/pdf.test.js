import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createPdfService } from './pdf';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  printToFileAsync: async () => {
    const fileSystem = require('expo-file-system');
    const file = new fileSystem.File(fileSystem.Paths.cache, 'printed.pdf');
    file.create();
    return { uri: file.uri };
  },
}));

const SUMMARY = { html: '<p>Summary</p>', fileName: 'summary.pdf' };

test('the PDF is shared under its file name', async () => {
  await createPdfService().sharePdf(SUMMARY);

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/summary\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('clearCache leaves no file in the cache', async () => {
  const pdf = createPdfService();
  await pdf.sharePdf(SUMMARY);
  expect(Paths.cache.list()).toHaveLength(1);

  await pdf.clearCache();

  expect(Paths.cache.list()).toEqual([]);
});
