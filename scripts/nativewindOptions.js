// NativeWind's rem is 14 on a phone unless told, which would shrink what the browser shows at 16.
module.exports = { input: './global.css', inlineRem: 16 };
