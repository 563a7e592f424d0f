import { useTranslation } from 'react-i18next';
import { showDirections, startCall, startText } from '../../device/otherApps';
import { showToast } from '../feedback/toast';
import { Button } from './Button';

/** `action` names the button's words. */
function HandOverButton({ action, nickname, open, ...props }) {
  const { t } = useTranslation();
  const explain = () => showToast({ tone: 'danger', title: t(`contact.${action}.failed`) });
  return (
    <Button
      compact
      kind="quiet"
      label={t(`contact.${action}.label`)}
      {...(nickname && { 'aria-label': t(`contact.${action}.named`, { nickname }) })}
      style={{ flexGrow: 1 }}
      onPress={() => open().catch(explain)}
      {...props}
    />
  );
}

/** Is nothing if the member's profile has no phone number. */
export function CallButton({ member, ...props }) {
  if (!member?.phoneNumber) return null;
  const open = () => startCall(member.phoneNumber);
  return <HandOverButton action="call" icon="call" nickname={member.nickname} open={open} {...props} />;
}

/** With no `member`, the phone asks whom to text. */
export function TextButton({ member, body, ...props }) {
  const open = () => startText(member?.phoneNumber, body);
  return <HandOverButton action="text" icon="chatbox" nickname={member?.nickname} open={open} {...props} />;
}

/** `to` is `{lat, lng}`. Is nothing without it. */
export function DirectionsButton({ to, ...props }) {
  return to ? <HandOverButton action="directions" icon="navigate" open={() => showDirections(to)} {...props} /> : null;
}
