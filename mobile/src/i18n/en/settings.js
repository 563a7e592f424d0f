export const settings = {
  title: 'Settings',
  locationAndAlerts: 'Location and alerts',
  closedAppNote:
    'Alerts come straight from your family’s server, with no push service. A phone on which the app is not running gets them late.',
  spots: 'Spots',
  app: 'App and account',
  profile: {
    title: 'Profile',
    open: 'Edit your profile',
    phoneNumber: 'Phone number (optional)',
    phoneNumberHint: 'Lets the family call from a warning or the map.',
  },
  theme: { title: 'Theme', dark: 'Dark', light: 'Light', system: 'Follow the system' },
  family: {
    title: 'Family settings',
    name: 'Family name',
    rename: 'Rename the family',
    members: 'Members',
    organiser: 'Organiser',
    organisersOnly: 'Only the organiser can change the name and the time zone.',
  },
  timeZone: {
    title: 'Time zone',
    note: 'Alerts give their times in this zone, and points count by its months.',
    search: 'City or country',
    own: 'The zone of this device',
    none: 'No time zone matches',
    noneDetail: 'Try the country, or its largest city.',
  },
  newCode: {
    action: 'Make a new code',
    question: 'Replace the invite code?',
    detail: 'The present code, its link and its QR code stop working. Members who have joined stay.',
    confirm: 'Replace code',
  },
  removal: {
    action: 'Remove {{name}}',
    question: 'Remove {{name}} from the family?',
    detail:
      '{{name}} stops sharing and can no longer see the family. Their location history and scheduled messages are deleted, they come off spots, plans, to-dos and the leaderboard, and direct threads with them close. The invite code is replaced.',
    confirm: 'Remove member',
  },
  handOver: {
    action: 'Hand over the organiser role',
    title: 'Choose the organiser',
    to: 'Make {{name}} the organiser',
    question: 'Make {{name}} the organiser?',
    detail:
      'Only {{name}} can then add and remove members, you included, pair phones, rename the family, or give the role back.',
    confirm: 'Hand over',
    first: 'First hand over the organiser role',
    firstDetail: 'A family needs an organiser, so choose another before you go.',
    choose: 'Choose an organiser',
  },
  leaving: {
    action: 'Leave the family',
    question: 'Leave {{family}}?',
    detail:
      'You stop sharing and can no longer see the family. Your location history and scheduled messages are deleted, you come off spots, plans, to-dos and the leaderboard, and your direct threads close. Your account stays.',
    deletes:
      'You have no e-mail address, so leaving deletes your account, with your location history, messages, points and badges. This cannot be undone. To keep it, first add an address in Settings.',
    lastAddress:
      'Nobody else has an e-mail address, so {{family}} is deleted too, with its spots, plans, photos and messages, and the accounts of: {{names}}.',
    lastMember: 'You are the last member, so {{family}} is deleted too, with its spots, plans, photos and messages.',
    subscription:
      'Leaving does not cancel your subscription. Cancel it in the store, or restore it in your next family.',
    confirm: 'Leave for good',
  },
  password: {
    action: 'Change your password',
    question: 'Change your password by link?',
    detail:
      'A link for {{email}} lets you set a new password. This device stays signed in, and your others are signed out.',
    changed: 'Your password is changed',
  },
  reset: {
    title: 'Reset your password',
    pitch: 'You get a link that lets you choose a new password.',
    newPassword: 'New password',
    unprovenHint:
      'At least 8 characters. The old password ends, and every other device is signed out. If someone else made this account, look at its family before you share your location.',
    save: 'Save and sign in',
  },
  address: {
    title: 'Add an e-mail address',
    pitch:
      'With an address and a password you sign in by yourself on any device. The organiser can then no longer edit your profile or pair a phone for you.',
    added: 'Your address is added',
  },
  devices: {
    title: 'Signed-in devices',
    note: 'A device that is not used for 90 days is signed out by itself.',
    unnamed: 'Unnamed device',
    current: 'This device',
    sharing: 'Shares your location',
    usedLately: 'Used in the last hour',
    lastUsed: 'Last used {{age}}',
    end: 'Sign out {{name}}',
    endCurrent: 'Sign out this device',
    question: 'Sign out {{name}}?',
    detail: 'It loses access to the family at once.',
    stopsSharing: 'It shares your location now, and that stops.',
    confirm: 'Sign it out',
    add: 'Pair another device',
  },
  signOut: {
    action: 'Sign out',
    question: 'Sign out?',
    detail: 'Your family’s data is removed from this device, and stays on the server.',
    needsPairing: 'You have no password, so you need a new pairing code to get back in.',
    stopsSharing: 'This device stops sharing your location.',
    unsent_one: 'One change has not been sent yet, and will be lost.',
    unsent_other: '{{count}} changes have not been sent yet, and will be lost.',
  },
  deletion: {
    action: 'Delete your account',
    question: 'Delete your account?',
    detail:
      'Your location history, messages, photos, points, badges and the plans and to-dos that are yours alone are deleted. Spots and shared entries stay with the family. This cannot be undone.',
    subscription: 'This does not cancel your subscription. Cancel it in the store.',
    confirm: 'Delete for good',
    done: 'Your account is deleted',
    unsure: 'You are signed out',
    unsureDetail: 'If you can still sign in, the account was not deleted.',
  },
  credits: {
    title: 'About and credits',
    version: 'Version {{version}}',
    server: 'Your family’s server',
    thanks: 'Made with',
    openStreetMap: {
      title: 'OpenStreetMap',
      detail: 'Streets, addresses and places, © OpenStreetMap contributors. Open Database License.',
    },
    geonames: { title: 'GeoNames', detail: 'Place names, merged and indexed for this app. Licensed under CC BY 4.0.' },
    licence: { title: 'Creative Commons Attribution 4.0', detail: 'The licence of the GeoNames data.' },
    naturalEarth: { title: 'Natural Earth', detail: 'Coastlines and borders on the browser’s map. Public domain.' },
    inter: { title: 'Inter', detail: 'The typeface, by Rasmus Andersson. SIL Open Font License 1.1.' },
    ionicons: { title: 'Ionicons', detail: 'The icons, by Ionic. MIT licence.' },
  },
  link: {
    title: 'Sign in by link',
    pitch:
      'You get a link that signs you in with no password. It also lets you set a new one if you have forgotten yours.',
    noServer: 'Go back and choose your family’s server first.',
    send: 'Send the link',
    mail: {
      title: 'Check your mail',
      detail: 'A link is on its way to {{email}}. It works once, for {{minutes}} minutes.',
    },
    operator: {
      title: 'Ask the server’s operator for your link',
      detail:
        'This server sends no mail. Whoever runs it finds the link for {{email}} in its mail folder. It works once, for {{minutes}} minutes.',
    },
    askAgain: 'Ask for another link',
    stay: 'Stay signed in',
    dead: 'This link does not work',
    deadDetail: 'A link works once, for {{minutes}} minutes, and only if it was copied whole.',
    account: 'Account',
    keepAsker: 'Keep the device that asked signed in',
    keepAskerDetail: '{{name}} asked for this link. Switch this off if that was not you.',
    password: 'Current password',
    passwordHint: 'Asked only this once, to check that it was you who signed up with this address.',
    newPassword: 'New password (optional)',
    newPasswordHint: 'At least 8 characters. Setting it signs out your other devices.',
    signIn: 'Sign in',
    endPassword: {
      action: 'I do not know the password',
      question: 'Go on without the password?',
      detail:
        'That password stops working, and every other device that is signed in to this account is signed out. If someone else made the account, look at its family before you share your location.',
      confirm: 'End the password',
    },
  },
};
