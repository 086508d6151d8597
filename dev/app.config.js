require('tsx/cjs');
const { default: rootConfig } = require('../app.config.ts');

// The dev server builds no native project, so it needs neither plugins nor the adaptive icon,
// whose paths are relative to the repository root.
module.exports = {
    ...rootConfig,
    icon: '../assets/icon.png',
    android: { ...rootConfig.android, adaptiveIcon: undefined },
    plugins: [],
};
