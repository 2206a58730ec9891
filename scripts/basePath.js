// Where the site lies on its host, as Expo wants it: "/converter", or "" at the root.
module.exports = (process.env.WEB_BASE_PATH ?? '')
  .split('/')
  .filter(Boolean)
  .map((folder) => `/${folder}`)
  .join('');
