import { useEffect } from 'react';
import { dropInvite } from '../../stores/pendingInvite';

/** Someone who signs in to a family has no use for a waiting invite, and it must not wait for the next person. */
export function DropUnusedInvite() {
  useEffect(() => void dropInvite(), []);
  return null;
}
