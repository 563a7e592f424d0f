const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// With scene support, Expo starts React Native only when a window opens. iOS opens none when it launches the app for a
// geofence, a long move or the periodic check, so no task would run. A window that opens later joins the same runtime.
// Debug builds are left out, as their launcher chooses which code to load.
const START_WITHOUT_WINDOW = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
#endif`;

/** Throws if Expo's AppDelegate has changed so that the line has no place. */
const addBackgroundLaunch = (appDelegate) =>
  CodeGenerator.mergeContents({
    src: appDelegate,
    newSrc: START_WITHOUT_WINDOW,
    tag: 'background-launch',
    anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
    offset: 0,
    comment: '//',
  }).contents;

const withBackgroundLaunch = (config) =>
  withAppDelegate(config, (delegate) => {
    delegate.modResults.contents = addBackgroundLaunch(delegate.modResults.contents);
    return delegate;
  });

module.exports = { addBackgroundLaunch, withBackgroundLaunch };
