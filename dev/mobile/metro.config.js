const { createMetroConfig } = require('../../apps/mobile/createMetroConfig');
const { serveOcrFiles } = require('./serveOcrFiles');

const config = createMetroConfig(__dirname);
const { enhanceMiddleware } = config.server;

config.server.enhanceMiddleware = (middleware, server) => {
  const next = enhanceMiddleware(middleware, server);
  return (request, response, fallback) =>
    serveOcrFiles(request, response, () => next(request, response, fallback));
};

module.exports = config;
