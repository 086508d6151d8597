require('tsx/cjs');
const { default: rootConfig } = require('../app.config.ts');

// Plugin and icon paths are relative to the repository root. The dev server builds no native
// project and serves no icon from outside this directory, so both are omitted.
module.exports = {
    ...rootConfig,
    icon: undefined,
    android: { ...rootConfig.android, adaptiveIcon: undefined },
    plugins: [],
};
