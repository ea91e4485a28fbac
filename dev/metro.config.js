const { createMetroConfig } = require('../scripts/create-metro-config');

module.exports = createMetroConfig(__dirname);
