import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// In points, for iOS. Android takes its margins from the document's @page rule.
const PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

const getPdfDirectory = () => new Directory(Paths.cache, 'shared-pdfs');

const clearCache = async () => {
  const directory = getPdfDirectory();
  if (directory.exists) directory.delete();
};

export const createPdfService = () => ({
  clearCache,
  /** The file outlives the share sheet, because the receiving app can read it later. */
  sharePdf: async ({ html, fileName }) => {
    await clearCache();
    const directory = getPdfDirectory();
    directory.create();
    const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
    const pdfFile = new File(directory, fileName);
    await new File(uri).move(pdfFile);
    await shareAsync(pdfFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
});
