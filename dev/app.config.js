const appConfig = require('../frontend/app.config');

// Route types are generated in the frontend workspace, which has the screens.
module.exports = { ...appConfig, experiments: { ...appConfig.experiments, typedRoutes: false } };
