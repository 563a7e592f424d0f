import { useEffect } from 'react';
import { nameThisDevice } from '../../api/devices';
import { useMe } from '../../api/me';
import { logFailure } from '../../utils/logFailure';

/** A sign-in from release 1.0 has no name in the list of devices until its device gives one. */
export function NameThisDevice() {
  const isUnnamed = useMe().user?.deviceName === null;
  useEffect(() => {
    if (isUnnamed) nameThisDevice().catch(logFailure('name this device'));
  }, [isUnnamed]);
  return null;
}
