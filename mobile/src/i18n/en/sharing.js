const quiet = (cure) => `It sent nothing after {{time}}. To keep it running, ${cure}.`;

// A key that ends in _ios, _android, _browser or _insecureBrowser is for that kind of device, and one that ends in a
// maker's name for that maker's phones.
export const sharing = {
  server: {
    missing: "Enter your family server's address",
    malformed: 'That does not look like an address. Try family.example.org or 192.168.1.20:3000',
    unencrypted: 'A server on the internet needs https://. Plain http:// works only on a home network',
    unreachable: 'Cannot reach the server. Check your connection and try again.',
    unexpected: 'The server gave an unexpected answer. Check its address, or try again later.',
    locked: 'Unlock your phone and try again.',
  },
  consent: {
    title: 'Let your family see where you are',
    lead: "Your location goes to your family's own server, and only its members can see it.",
    agree: 'Share my location',
    decline: 'Not now',
    alerts: {
      title: 'No more "Are you there yet?"',
      detail: 'They are told when you arrive at or leave a spot, such as home or school.',
    },
    control: {
      title: 'The switch is yours',
      detail: 'Turn sharing off whenever you like. Nobody else can turn it on.',
    },
    background: {
      title: 'Works while this page is open',
      title_ios: 'Works from your pocket',
      title_android: 'Works from your pocket',
      detail: 'A browser cannot share in the background. The phone app can.',
      detail_ios: 'This uses your location even when the app is closed. Choose "While Using", then "Always Allow".',
      detail_android:
        'This uses your location even when the app is closed. Choose "While using the app", then "Allow all the time".',
    },
  },
  switch: {
    title: 'Share my location',
    here: 'Your family can see where you are',
    elsewhere: 'Shared from another device',
    nowhere: 'On, but no device is sharing',
    blocked: 'On, but this device cannot find where you are',
    off: 'Hidden from your family',
    onUnsent: 'Recording. Your family sees it once you are online',
    offSending: 'Hiding your position…',
    offUnsent: 'Stopped. Your last position is hidden once you are online',
    paused: 'Hidden until {{time}}',
    onRefused: 'The server did not turn it on. {{reason}}',
    offRefused: 'Stopped here, but your last position still shows. {{reason}}',
  },
  delayedAlerts_ios: 'With sharing off and the app closed, alerts about others can be hours late.',
  delayedAlerts_android: 'With sharing off and the app closed, alerts about others can be 15 minutes late or more.',
  lostJourney: {
    title: 'An unsent journey was erased',
    message: 'Where you went from {{time}} had not reached your family, and now will not.',
    onSignOut: 'A journey has not reached your family yet, and will be erased.',
  },
  pause: {
    action: 'Pause sharing',
    lead: 'Your family sees that you are hidden, and until when. Nothing from that time is kept.',
    hour: 'For an hour',
    morning: 'Until the morning',
    after: 'Sharing then resumes on the device that shares now.',
    after_ios: 'Sharing then resumes. If the app is closed, a notification asks you for a tap.',
    after_android: 'Sharing then resumes. If the app is closed, a notification asks you for a tap.',
    after_browser: 'Sharing then resumes, once this page is open.',
    stayHidden: 'Stay hidden after that',
  },
  resume: {
    title: 'Tap to resume sharing',
    pauseEnded: 'Your pause has ended. Your family sees where you are once you open the app.',
    notRunning: 'Until you open the app, your family gets few positions and may miss your arrivals.',
  },
  offline: {
    nothingWaiting: 'Showing what was last loaded',
    waiting_one: '1 change will sync later',
    waiting_other: '{{count}} changes will sync later',
  },
  openSettings: 'Open settings',
  allowLocation: 'Allow location',
  shareFrom: { phone: 'Share from this phone', browser: 'Share from this browser' },
  problems: {
    unasked: {
      title: 'Location is not allowed yet',
      message: 'Your family cannot see where you are until you allow it.',
    },
    permission: {
      title: 'Location is blocked',
      title_insecureBrowser: 'This address cannot share location',
      message_ios: 'Your family cannot see where you are. In Settings, set Location to "Always".',
      message_android: 'Your family cannot see where you are. Under Permissions, set Location to "Allow all the time".',
      message_browser: 'Your family cannot see where you are. Allow location for this site, beside the address bar.',
      message_insecureBrowser:
        'Browsers give a location only to https:// pages. Use the phone app, or an https address.',
    },
    servicesOff: {
      title: 'Location services are off',
      message_ios: 'Turn them on in Settings, under Privacy & Security, so your family can see where you are.',
      message_android: 'Turn on Location for this phone, so your family can see where you are.',
    },
    approximate: {
      title: 'Your location is only approximate',
      message_ios: 'That is too rough for arrival alerts. In Settings, under Location, turn on "Precise Location".',
      message_android: 'That is too rough for arrival alerts. Under Permissions, turn on "Use precise location".',
    },
    foregroundOnly: {
      title: 'Sharing only while the app is open',
      title_browser: 'Sharing while this page is open',
      message_ios: 'Your family will miss your arrivals. In Settings, set Location to "Always".',
      message_android: 'Your family will miss your arrivals. Set Location to "Allow all the time".',
      message_browser: 'The phone app also shares in the background.',
    },
    elsewhere: {
      title: 'Another device shares your location',
      message: 'Only one can at a time, so this one keeps quiet.',
    },
    nowhere: {
      title: 'No device is sharing your location',
      message: 'The one that did has signed out.',
    },
    serverClock: {
      title: "The server's clock is wrong",
      message: 'Your positions wait on this device, for up to a day. Tell whoever runs the server.',
    },
    quiet: {
      title: 'Sharing went quiet, and has been restarted',
      message_ios: quiet('leave Background App Refresh on and do not swipe the app away'),
      message_android: quiet('set Battery to "Unrestricted"'),
      message_samsung: quiet('set Battery to "Unrestricted", and keep the app out of Samsung\'s "Sleeping apps"'),
      message_xiaomi: quiet('turn on "Autostart" and set Battery saver to "No restrictions"'),
      message_huawei: quiet('set App launch, under Battery, to "Manage manually" and allow "Run in background"'),
      message_oppo: quiet('turn on "Allow background activity" and "Allow auto launch", under Battery usage'),
      message_vivo: quiet('turn on "Autostart" and allow high background power use, under Battery'),
    },
  },
  service: {
    title: 'Sharing your location with your family',
    body: 'Open the app to turn it off.',
  },
  whereAmI: {
    permission: 'Location is not allowed. Allow it in settings, or pick the place on the map.',
    servicesOff: 'Location services are off. Turn them on, or pick the place on the map.',
    unavailable: 'Could not find where you are. Try again, or pick the place on the map.',
  },
};
