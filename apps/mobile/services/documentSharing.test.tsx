import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { documentSharing } from './documentSharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(html);
    return { uri: file.uri };
  });
});

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

it('shares the printed PDF under the given file name', async () => {
  await documentSharing.sharePdf('report.pdf', '<p>Report</p>');

  expect(getSharedFile().name).toBe('report.pdf');
  expect(await getSharedFile().text()).toBe('<p>Report</p>');
  expect(shareAsync.mock.lastCall[1].mimeType).toBe('application/pdf');
});

it('replaces an earlier PDF of the same name', async () => {
  await documentSharing.sharePdf('report.pdf', 'first');

  await documentSharing.sharePdf('report.pdf', 'second');

  expect(await getSharedFile().text()).toBe('second');
});

it('shares a CSV with accents and spaces in its name and content', async () => {
  await documentSharing.shareCsv('Zoë diary.csv', 'Crème');

  expect(getSharedFile().name).toBe('Zoë diary.csv');
  expect(await getSharedFile().text()).toBe('Crème');
});

it('deletes the shared files', async () => {
  await documentSharing.shareCsv('diary.csv', 'Pasta');

  await documentSharing.deleteDocuments();

  expect(getSharedFile().exists).toBe(false);
});
