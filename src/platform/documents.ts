import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { DocumentService } from '../services/documents';

const IOS_TYPES = { 'application/pdf': 'com.adobe.pdf', 'text/csv': 'public.comma-separated-values-text' };

export const phoneDocuments: DocumentService = {
  async printPdf({ fileName, ...page }) {
    const printed = await printToFileAsync({
      ...page,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      textZoom: 100,
    });
    // The printed file is named by a UUID, which the customer would see.
    const file = new File(Paths.cache, fileName);
    await new File(printed.uri).move(file, { overwrite: true });
    return { uri: file.uri, fileName, mimeType: 'application/pdf' };
  },
  async writeCsv(text, fileName) {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    return { uri: file.uri, fileName, mimeType: 'text/csv' };
  },
  share: ({ uri, fileName, mimeType }) =>
    shareAsync(uri, { mimeType, UTI: IOS_TYPES[mimeType], dialogTitle: fileName }),
};
