import { AccentFill } from '../../components/controls/AccentFill';
import { Icon } from '../../components/content/Icon';
import { MemberAvatar } from '../../components/members/MemberAvatar';

/** The member at the other end of a thread or, with none, the whole family. */
export function ThreadAvatar({ member, size }) {
  if (member) return <MemberAvatar member={member} size={size} />;
  return (
    <AccentFill
      style={{ width: size, height: size, borderRadius: size / 2, alignItems: 'center', justifyContent: 'center' }}
    >
      <Icon name="people" size={size / 2} tone="onAccent" />
    </AccentFill>
  );
}
