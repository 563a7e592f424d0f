import { isUsable } from '@family/rules/location/position';
import { useNavigation } from '@react-navigation/native';

/** What "Make a spot here" does, or null if the member is in a spot already or their position is too vague for one. */
export function useSpotMaker({ location, spot }) {
  const navigation = useNavigation();
  if (!location || spot || !isUsable(location)) return null;
  return () => navigation.navigate('SpotEditor', { lat: String(location.lat), lng: String(location.lng) });
}
