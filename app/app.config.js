const { createExpoConfig } = require('./config/createExpoConfig');
const { readReleaseSettings } = require('./config/readReleaseSettings');

module.exports = () =>
  createExpoConfig({ appDirectory: '.', name: 'Drawbar', ...readReleaseSettings(process.env) });
