import type { Documents } from '../../../src/services/device/DeviceServices';

function downloadText(content: string, fileName: string, mimeType: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const documents: Documents = {
  sharePdf: async ({ html, fileName }) =>
    downloadText(html, `${fileName}.html`, 'text/html;charset=utf-8'),
  shareCsv: async ({ content, fileName }) =>
    downloadText(content, `${fileName}.csv`, 'text/csv;charset=utf-8'),
};
