const { createReadStream } = require('node:fs');

const MODULE_BY_URL = new Map([
  ['/ocr/worker.js', 'tesseract.js/dist/worker.min.js'],
  ['/ocr/core.wasm.js', 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js'],
  ['/ocr/eng.traineddata.gz', '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'],
]);

/** Middleware that serves Tesseract's files from node_modules, so recognition works offline. */
function serveOcrFiles(request, response, next) {
  const moduleName = MODULE_BY_URL.get(request.url);
  if (!moduleName) return next();
  const contentType = moduleName.endsWith('.js') ? 'text/javascript' : 'application/gzip';
  response.setHeader('Content-Type', contentType);
  createReadStream(require.resolve(moduleName)).pipe(response);
}

module.exports = { serveOcrFiles };
