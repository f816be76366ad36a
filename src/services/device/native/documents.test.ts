import { moveFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';

import { deleteSharedDocuments, documents } from './documents';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(async () => true),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({ filePath: '/tmp/PDF_1.pdf' })),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('uuid', () => ({ v4: () => 'id' }));
jest.mock('./crashReporter', () => ({ crashReporter: {} }));

const receipt = { html: '<p>Receipt</p>', fileName: 'Receipt R/26-27/000001' };
const ledger = { content: 'Patient\nप्रिया', fileName: 'ledger' };

afterEach(() => jest.clearAllTimers());

it('renders a PDF on white A4 pages', async () => {
  await documents.sharePdf(receipt);

  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({
      html: '<p>Receipt</p>',
      width: 595,
      height: 842,
      bgColor: '#FFFFFF',
    }),
  );
});

it('names a PDF without path separators', async () => {
  await documents.sharePdf(receipt);

  expect(moveFile).toHaveBeenCalledWith(
    '/tmp/PDF_1.pdf',
    '/cache/shared-documents/id/Receipt-R-26-27-000001.pdf',
  );
});

it('writes a CSV as UTF-8', async () => {
  await documents.shareCsv(ledger);

  expect(writeFile).toHaveBeenCalledWith(
    '/cache/shared-documents/id/ledger.csv',
    'Patient\nप्रिया',
    'utf8',
  );
});

it('opens the share sheet without failing on cancellation', async () => {
  await documents.shareCsv(ledger);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared-documents/id/ledger.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

it('keeps the file while the share target may be reading it', async () => {
  await documents.shareCsv(ledger);
  await jest.advanceTimersByTimeAsync(240_000);

  expect(unlink).not.toHaveBeenCalled();
});

it('deletes the file five minutes after sharing', async () => {
  await documents.shareCsv(ledger);
  await jest.advanceTimersByTimeAsync(300_000);

  expect(unlink).toHaveBeenCalledWith('/cache/shared-documents/id');
});

it('deletes the file after a failed share', async () => {
  jest.mocked(Share.open).mockRejectedValueOnce(new Error('not_available'));

  await expect(documents.shareCsv(ledger)).rejects.toThrow('not_available');
  await jest.advanceTimersByTimeAsync(300_000);

  expect(unlink).toHaveBeenCalledWith('/cache/shared-documents/id');
});

it('deletes the files of a previous process', async () => {
  await deleteSharedDocuments();

  expect(unlink).toHaveBeenCalledWith('/cache/shared-documents');
});
