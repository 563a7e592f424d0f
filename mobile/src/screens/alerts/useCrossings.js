import { wantsCrossing } from '@family/rules/alerts/choices';
import { useAlertChoices } from '../../api/alertChoices';
import { useMe } from '../../api/me';
import { useSpots } from '../../api/spots';
import { useMembers } from '../../api/status';

export const TOGGLE_OF = { arrive: 'arrivals', depart: 'departures' };

export const useOthersWithPhones = () => {
  const { user } = useMe();
  return useMembers().filter(({ id, hasPhone }) => id !== user?.id && hasPhone !== false);
};

/** The directions in which the family has a spot tell of a member at all. */
function typesAt(spot, member) {
  if (spot.watchedUserIds && !spot.watchedUserIds.includes(member.id)) return [];
  return [spot.notifyArrive && 'arrive', spot.notifyDepart && 'depart'].filter(Boolean);
}

/**
 * The reader's choices within a `scope`, `{memberId}` or `{spotId}`. Each of its `pairs` is a member and a spot with
 * their `crossings`, and `summary` is 'everything', 'some' or 'nothing'.
 */
export function useCrossings({ memberId, spotId }) {
  const query = useAlertChoices();
  const members = useOthersWithPhones().filter(({ id }) => !memberId || id === memberId);
  const spots = useSpots().spots.filter(({ id }) => !spotId || id === spotId);
  const isWanted = (crossing) => wantsCrossing(query.choices?.crossings ?? [], crossing);

  const toPair = (member, spot) => ({
    member,
    spot,
    crossings: typesAt(spot, member)
      .map((type) => ({ memberId: member.id, spotId: spot.id, type }))
      .map((crossing) => ({ ...crossing, wanted: isWanted(crossing) })),
  });
  const pairs = members.flatMap((member) => spots.map((spot) => toPair(member, spot)));
  const wants = pairs.flatMap(({ crossings }) => crossings.map(({ wanted }) => wanted));
  const answers = new Set(wants.length > 0 ? wants : [isWanted({ memberId, spotId })]);
  return { query, pairs, summary: answers.size > 1 ? 'some' : answers.has(true) ? 'everything' : 'nothing' };
}
