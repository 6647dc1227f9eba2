require('tsx/cjs');
const { createExpoConfig } = require('../app.config.ts');

module.exports = createExpoConfig('..');
