export const alerts = {
  channels: {
    spots: 'Arrivals and departures',
    messages: 'Messages',
    reminders: 'Plan and to-do alerts',
    family: 'Family news',
  },
  several: '{{count}} new alerts',
  off: {
    allow: 'Allow notifications',
    phone: { title: 'Notifications are off', message: 'You see arrivals and messages only while the app is open.' },
    browser: {
      title: 'Alerts show on this page only',
      message: 'If this site may send notifications, they also show while you are in another tab.',
    },
  },
  inbox: {
    title: 'Inbox',
    late: 'Came late, at {{time}}',
    choose: 'Choose alerts',
    emptyTitle: 'No alerts yet',
    emptyMessage: 'When someone arrives at or leaves one of your spots, it shows here.',
    emptyAction: 'See your spots',
  },
  toggles: {
    title: 'Notifications',
    heading: 'Tell me about',
    note: "These apply to all your devices. Arrivals and departures stay in each member's log either way.",
    arrivals: { title: 'Arrivals', detail: 'Someone reaches a spot' },
    departures: { title: 'Departures', detail: 'Someone leaves a spot' },
    todos: { title: 'To-dos', detail: 'Someone completes one' },
    messages: { title: 'Messages', detail: 'Text and voice' },
    family: { title: 'Family news', detail: 'Members joining and leaving, badges and praise' },
    warnings: { title: 'Warnings', detail: 'Someone is late for a plan' },
  },
  delay: {
    title: 'Alerts need this page open',
    title_ios: 'Alerts can come late when the app is closed',
    title_android: 'Alerts can come late when the app is closed',
    detail: 'Any that you miss appear when you come back, and stay in the inbox.',
    detail_ios:
      "They come straight from your family's server, with no push service. While you share your location they usually take a few minutes at most. Otherwise iOS decides when to check, which can take hours.",
    detail_android:
      "They come straight from your family's server, with no push service. While you share your location they usually take a few minutes at most. Otherwise your phone checks every 15 minutes at best.",
  },
};
