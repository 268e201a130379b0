module.exports = {
  dependencies: {
    // Only Android has a foreground service. iOS shows no notification.
    '@notifee/react-native': {platforms: {ios: null}},
  },
};
