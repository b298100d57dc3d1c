const { expo } = require("../app.json");

// The same app, with its asset paths as seen from this directory.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

// Route types are generated in the root project, which has the routes.
module.exports = { ...config, experiments: { ...config.experiments, typedRoutes: false } };
