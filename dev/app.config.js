const { createExpoConfig } = require('@drawbar/app/config/createExpoConfig');

const config = createExpoConfig({
  appDirectory: '../app',
  name: 'Drawbar Dev',
  applicationId: 'app.drawbar.development',
  extra: {},
});

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { output: 'single', favicon: '../app/assets/icon.png' },
};
