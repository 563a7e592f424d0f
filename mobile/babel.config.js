// Tests run no worklets, which are slow to compile. They get the syntax that Hermes does, where Jest would pick an older one.
const FOR_TESTS = { worklets: false, reanimated: false, unstable_transformProfile: 'hermes-stable' };

module.exports = (api) => ({ presets: [['babel-preset-expo', api.env('test') ? FOR_TESTS : {}]] });
