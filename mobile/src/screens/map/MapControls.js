import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { IconButton } from '../../components/IconButton';
import { Inline } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { space } from '../../theme';

/** The row over the top of the map: its layers, the way to routes, and the way to the list of spots. */
export function MapControls({ layers, hasEntries, onLayers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRoute = useMe().family?.plan.hasRoute;

  const layerPill = (layer, icon) => (
    <Pill
      icon={icon}
      label={t(`map.layers.${layer}`)}
      selected={layers[layer]}
      style={{ flexShrink: 1 }}
      onPress={() => onLayers({ ...layers, [layer]: !layers[layer] })}
    />
  );

  return (
    <Inline $gap={6} style={{ paddingHorizontal: space.base, pointerEvents: 'box-none' }}>
      {layerPill('spots', 'flag')}
      {hasEntries && layerPill('entries')}
      <Pill
        icon={hasRoute ? 'footsteps' : 'lock-closed'}
        label={t('map.layers.route')}
        aria-label={t(hasRoute ? 'map.layers.route' : 'map.layers.lockedRoute')}
        style={{ flexShrink: 1 }}
        onPress={() => navigation.navigate(hasRoute ? 'RouteViewer' : 'Plan')}
      />
      <IconButton
        icon="list"
        label={t('map.manageSpots')}
        style={{ marginLeft: 'auto' }}
        onPress={() => navigation.navigate('Spots')}
      />
    </Inline>
  );
}
