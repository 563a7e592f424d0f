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
