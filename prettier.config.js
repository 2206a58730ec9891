module.exports = {
  printWidth: 100,
  singleQuote: true,
  bracketSameLine: true,
  trailingComma: 'es5',
  plugins: ['prettier-plugin-tailwindcss'],
  tailwindFunctions: ['clsx'],
};
