import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentSharing } from './types';

// Only iOS reads this option. Android takes its margins from the `@page` rule of the HTML.
const PAGE_MARGIN_POINTS = 36;
const PAGE_MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** The file outlives the share sheet, because the receiving app may read it later. */
function prepareExportFile(fileName: string): File {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const documentSharing: DocumentSharing = {
  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
    // expo-print names its output with a UUID, which the recipient would see.
    const file = prepareExportFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareCsv(fileName, csv) {
    const file = prepareExportFile(fileName);
    file.create({ overwrite: true });
    file.write(csv);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  async deleteDocuments() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
