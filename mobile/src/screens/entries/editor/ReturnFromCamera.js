import { MINUTE } from '@family/rules/time/durations';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { serverNow } from '../../../sync/clock';
import { loadDrafts } from '../../../sync/drafts';
import { getLatestUnsaved } from './unsaved';

// Any later, and the member has opened the app for something else.
const RETURNS_WITHIN_MS = 15 * MINUTE;

/** Opens the editor again if the app was killed while it waited for the camera or the picker. */
export function ReturnFromCamera() {
  const navigation = useNavigation();
  useEffect(() => {
    loadDrafts().then(() => {
      const { params, pickingSince } = getLatestUnsaved() ?? {};
      if (pickingSince && serverNow() - pickingSince < RETURNS_WITHIN_MS) navigation.navigate('EntryEditor', params);
    });
  }, [navigation]);
  return null;
}
