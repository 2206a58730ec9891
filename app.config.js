const basePath = require('./scripts/basePath');

// Adds the one setting that differs from build to build to what app.json says.
module.exports = ({ config }) => ({
  ...config,
  experiments: { ...config.experiments, baseUrl: basePath },
});
