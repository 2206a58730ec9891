module.exports = (api) => ({
  // Jest compiles no CSS, so class names stay plain props there.
  presets: api.env('test')
    ? ['babel-preset-expo']
    : [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
});
