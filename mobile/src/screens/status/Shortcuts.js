import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/content/Icon';
import { Column, Inline } from '../../components/layout/Layout';
import { Pane } from '../../components/layout/Pane';
import { Txt } from '../../components/content/Txt';
import { space } from '../../theme';
import { UpdateNow } from './UpdateNow';
import { useSpotMaker } from './useSpotMaker';

function Shortcut({ icon, label, onPress }) {
  return (
    <Pane
      aria-label={label}
      onPress={onPress}
      style={{ flex: 1, alignItems: 'center', gap: space.xsmall, padding: 10 }}
    >
      <Icon name={icon} size={22} tone="accent" />
      <Txt variant="caption" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Txt>
    </Pane>
  );
}

/** What can be done about a member, from their Member Detail. */
export function Shortcuts({ member, isMe }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { family } = useMe();
  const makeSpot = useSpotMaker(member);
  const params = { memberId: member.id };
  const showOnMap = () => navigation.popTo('Tabs', { screen: 'Map', params });
  const showRoute = () =>
    family?.plan.hasRoute ? navigation.navigate('RouteViewer', params) : navigation.navigate('Plan');
  const write = () => navigation.navigate('Thread', { with: member.id });

  return (
    <Column $gap={space.small}>
      <Inline>
        {member.location && <Shortcut icon="map" label={t('status.showOnMap')} onPress={showOnMap} />}
        {(isMe || member.shareLocation) && <Shortcut icon="footsteps" label={t('status.route')} onPress={showRoute} />}
        {!isMe && member.hasPhone !== false && (
          <Shortcut icon="chatbubble" label={t('status.message')} onPress={write} />
        )}
      </Inline>
      {!isMe && <UpdateNow key={member.id} member={member} />}
      {makeSpot && (
        <Button compact kind="quiet" icon="add-circle-outline" label={t('status.makeSpot')} onPress={makeSpot} />
      )}
    </Column>
  );
}
