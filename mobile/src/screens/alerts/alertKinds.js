const toEntry = ({ entryId, date }) => entryId && ['EntryDetail', { entryId, ...(date && { date }) }];
const toMember = ({ userId }) => userId && ['MemberDetail', { memberId: userId }];

const KINDS = {
  spot: { route: toMember },
  family: { icon: 'people', route: toMember },
  message: { icon: 'chatbubble', route: (data) => ['Thread', { with: data.with }] },
  todo: { icon: 'checkmark-circle', route: toEntry },
  late: { icon: 'time', route: toEntry },
  reminder: { icon: 'alarm', route: toEntry },
  badge: { icon: 'ribbon', route: () => ['Leaderboard'] },
};

export function iconOf(data) {
  if (data.kind === 'spot') return data.type === 'arrive' ? 'enter' : 'exit';
  return KINDS[data.kind]?.icon ?? 'notifications';
}

/** The arguments for `navigate` that open what an alert is about. A newer server may send a kind unknown here. */
export const routeOf = (data) => KINDS[data?.kind]?.route(data) || ['Inbox'];
