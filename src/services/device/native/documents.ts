import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';

import { colors } from '../../../styles/theme';
import type { Documents } from '../DeviceServices';
import { crashReporter } from './crashReporter';

const A4_POINTS = { width: 595, height: 842 };

// On Android, Share.open resolves when a target is chosen, before the target
// reads the file.
const DELETION_DELAY_MS = 5 * 60 * 1000;

// react-native-share's FileProvider serves only the cache directory.
const sharedDirectory = `${CachesDirectoryPath}/shared-documents`;

async function deleteDirectory(path: string) {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function shareFile(
  fileName: string,
  mimeType: string,
  createFile: (path: string) => Promise<void>,
) {
  const directory = `${sharedDirectory}/${createUuid()}`;
  const path = `${directory}/${fileName.replace(/[^\w.-]+/g, '-')}`;
  await mkdir(directory);
  try {
    await createFile(path);
    await Share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
  } finally {
    setTimeout(
      () => deleteDirectory(directory).catch(crashReporter.captureError),
      DELETION_DELAY_MS,
    );
  }
}

/** Deletes the files of a previous process that exited before their timers fired. */
export function deleteSharedDocuments(): Promise<void> {
  return deleteDirectory(sharedDirectory);
}

export const documents: Documents = {
  sharePdf: ({ html, fileName }) =>
    shareFile(`${fileName}.pdf`, 'application/pdf', async path => {
      const { filePath } = await generatePDF({
        html,
        ...A4_POINTS,
        padding: 0,
        bgColor: colors.surface,
        shouldPrintBackgrounds: true,
      });
      await moveFile(filePath, path);
    }),

  shareCsv: ({ content, fileName }) =>
    shareFile(`${fileName}.csv`, 'text/csv', path =>
      writeFile(path, content, 'utf8'),
    ),
};
