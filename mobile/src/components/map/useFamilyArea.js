import { useSpots } from '../../api/spots';
import { useMembers } from '../../api/status';
import { useSession } from '../../stores/session';

/**
 * Where to start looking for a place. `here` is this member's last position, if known. `near` falls back on a spot or
 * another member, and `places` is what a map should open on.
 */
export function useFamilyArea() {
  const userId = useSession((session) => session.userId);
  const members = useMembers();
  const { spots } = useSpots();
  const here = members.find(({ id }) => id === userId)?.location;
  const near = here ?? spots[0] ?? members.find(({ location }) => location)?.location;
  return { here, near, places: near ? [{ lat: near.lat, lng: near.lng, radiusM: 600 }] : [] };
}
