import type { DocumentSharing } from '@/services/types';

/** Dispatched on `window` for each share. Cancelling it suppresses the dialog or the download. */
export const SHARE_EVENT_TYPE = 'preview.share';

function dispatchShareEvent(fileName: string, content: string): boolean {
  const detail = { fileName, content };
  return window.dispatchEvent(new CustomEvent(SHARE_EVENT_TYPE, { detail, cancelable: true }));
}

function printHtml(html: string): void {
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.srcdoc = html;
  frame.onload = () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}

function downloadCsv(fileName: string, csv: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
  link.download = fileName;
  link.click();
}

export const documentSharing: DocumentSharing = {
  async sharePdf(fileName, html) {
    if (dispatchShareEvent(fileName, html)) printHtml(html);
  },

  async shareCsv(fileName, csv) {
    if (dispatchShareEvent(fileName, csv)) downloadCsv(fileName, csv);
  },

  // The browser keeps no copy of a shared document.
  deleteDocuments: () => Promise.resolve(),
};
