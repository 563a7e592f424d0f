// The library's own mock leaves this hook out.
module.exports = { ...require('react-native-reanimated/mock'), useReducedMotion: () => false };
