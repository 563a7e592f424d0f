module.exports = (api) => ({
  // Tests run no worklets, and compiling them is the slowest part of a first run.
  presets: [['babel-preset-expo', api.env('test') ? { worklets: false, reanimated: false } : {}]],
});
