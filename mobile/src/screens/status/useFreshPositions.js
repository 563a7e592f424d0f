import { useFocusEffect } from '@react-navigation/native';
import { requestFixes } from '../../api/status';
import { onForeground } from '../../device/appState';
import { logFailure } from '../../utils/logFailure';

const askEveryone = () => void requestFixes().catch(logFailure('ask for fresh positions'));

function askWhileShown() {
  askEveryone();
  return onForeground(askEveryone);
}

/** Asks the other members' phones for a new fix each time this screen comes into view. */
export const useFreshPositions = () => useFocusEffect(askWhileShown);
