const { join } = require('node:path');

const { expo } = require('../app.json');

// The app's own settings, with their paths read from one folder further down.
const rebased = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  expo: {
    ...rebased,
    // Expo looks for this one file from the working directory.
    web: { ...rebased.web, favicon: join(__dirname, rebased.web.favicon) },
    // Route types belong to the root project, where the routes are.
    experiments: { ...rebased.experiments, typedRoutes: false },
  },
};
