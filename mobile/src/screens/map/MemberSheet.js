import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { Button } from '../../components/controls/Button';
import { CallButton, DirectionsButton } from '../../components/controls/ContactButtons';
import { Pane } from '../../components/layout/Pane';
import { Inline } from '../../components/layout/Layout';
import { MemberSummary } from '../../components/members/MemberSummary';
import { Sheet } from '../../components/layout/Sheet';
import { UpdateNow } from '../status/UpdateNow';
import { useSpotMaker } from '../status/useSpotMaker';

/** The member whose marker was tapped, or all those of a cluster that zooming would not part. */
export function MemberSheet({ members, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, family } = useMe();
  const [first] = members;
  const makeSpot = useSpotMaker(first ?? {});
  if (!first) return null;

  const closing = (go) => () => {
    onClose();
    go();
  };
  const openDetail = ({ id }) => closing(() => navigation.navigate('MemberDetail', { memberId: id }));
  const openRoute = () =>
    family.plan.hasRoute ? navigation.navigate('RouteViewer', { memberId: first.id }) : navigation.navigate('Plan');
  const action = (icon, label, onPress) => (
    <Button compact kind="quiet" icon={icon} label={t(label)} style={{ flexGrow: 1 }} onPress={onPress} />
  );

  if (members.length > 1) {
    return (
      <Sheet open undimmed title={t('map.together', { count: members.length })} onClose={onClose}>
        {members.map((member) => (
          <Pane key={member.id} color={member.color} onPress={openDetail(member)}>
            <MemberSummary member={member} />
          </Pane>
        ))}
        {makeSpot && action('flag', 'status.makeSpot', closing(makeSpot))}
      </Sheet>
    );
  }
  return (
    <Sheet open undimmed onClose={onClose}>
      <Pane color={first.color}>
        <MemberSummary member={first} />
      </Pane>
      {first.id !== user.id && <UpdateNow key={first.id} member={first} />}
      <Inline $wrap>
        {first.id !== user.id && <CallButton member={first} />}
        {first.id !== user.id && <DirectionsButton to={first.location} />}
        {action('person', 'map.openMember', openDetail(first))}
        {(first.shareLocation || first.id === user.id) && action('footsteps', 'map.layers.route', closing(openRoute))}
        {makeSpot && action('flag', 'status.makeSpot', closing(makeSpot))}
      </Inline>
    </Sheet>
  );
}
