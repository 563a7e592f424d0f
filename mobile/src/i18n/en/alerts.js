export const alerts = {
  channels: {
    spots: 'Arrivals and departures',
    messages: 'Messages',
    reminders: 'Plan and to-do alerts',
    family: 'Family news',
  },
};
