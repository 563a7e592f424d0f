import { Linking, Platform } from 'react-native';

const dialled = (phoneNumber) => phoneNumber.replace(/[^\d+]/g, '');

// In a browser a new tab would stay open, empty, once the phone's own app had taken over.
const handOver = (url) => Linking.openURL(url, '_self');

export const startCall = (phoneNumber) => handOver(`tel:${dialled(phoneNumber)}`);

/** Opens the phone's own messages app with `body` filled in. With no number, the sender picks whom it goes to. */
export function startText(phoneNumber, body) {
  const beforeBody = Platform.OS === 'ios' ? '&' : '?';
  return handOver(`sms:${dialled(phoneNumber ?? '')}${beforeBody}body=${encodeURIComponent(body)}`);
}

/** A link that anyone can open, with or without this app. */
export const mapLink = ({ lat, lng }) => `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`;

/** Hands a position to the phone's own maps app. A browser has none, and opens OpenStreetMap. */
export function showDirections({ lat, lng }) {
  const url = Platform.select({
    ios: `maps://?daddr=${lat},${lng}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}`,
    default: `https://www.openstreetmap.org/directions?to=${lat},${lng}`,
  });
  return Linking.openURL(url);
}
