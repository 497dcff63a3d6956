import type { TextRecognition } from '@/services/types';

export const textRecognition: TextRecognition = {
  async recognize(uri) {
    // Imported here, because the dev entry also loads this module on a phone.
    const { createWorker, OEM } = await import('tesseract.js');
    // serveOcrFiles.js serves these paths.
    const ocrUrl = `${location.origin}/ocr`;
    const worker = await createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: `${ocrUrl}/worker.js`,
      corePath: `${ocrUrl}/core.wasm.js`,
      langPath: ocrUrl,
      cacheMethod: 'none',
      // Without a handler, Tesseract throws an uncaught error besides rejecting the call.
      errorHandler: console.warn,
    });
    try {
      const { data } = await worker.recognize(uri);
      return data.text.split('\n').filter((line) => line.trim() !== '');
    } finally {
      await worker.terminate();
    }
  },
};
