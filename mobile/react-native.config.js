// Android's periodic check is expo-background-task's. This library is here for iOS's app-refresh task alone.
module.exports = { dependencies: { 'react-native-background-fetch': { platforms: { android: null } } } };
