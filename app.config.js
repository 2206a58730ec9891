// Adds the one setting that only the web export has to what app.json says.
module.exports = ({ config }) => ({
  ...config,
  experiments: { ...config.experiments, baseUrl: process.env.EXPORT_BASE_URL ?? '' },
});
