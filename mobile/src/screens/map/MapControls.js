import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useMe } from '../../api/me';
import { IconButton } from '../../components/controls/IconButton';
import { Inline } from '../../components/layout/Layout';
import { Pill } from '../../components/controls/Pill';
import { NARROW_WINDOW, space } from '../../theme';

/** The row over the top of the map: its layers, the way to routes, and the way to the list of spots. */
export function MapControls({ layers, hasEntries, onLayers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRoute = useMe().family?.plan.hasRoute;
  const hasRoom = useWindowDimensions().width >= NARROW_WINDOW;

  const layerPill = (layer, icon) => (
    <Pill
      icon={hasRoom ? icon : undefined}
      label={t(`map.layers.${layer}`)}
      selected={layers[layer]}
      onPress={() => onLayers({ ...layers, [layer]: !layers[layer] })}
    />
  );

  return (
    <Inline $gap={6} style={{ paddingRight: space.large, pointerEvents: 'box-none' }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ flexGrow: 0 }}
        contentContainerStyle={{ gap: 6, paddingLeft: space.large }}
      >
        {layerPill('spots', 'flag')}
        {hasEntries && layerPill('entries', 'calendar')}
        <Pill
          icon={hasRoute ? 'footsteps' : 'lock-closed'}
          label={t('map.layers.route')}
          aria-label={t(hasRoute ? 'map.layers.route' : 'map.layers.lockedRoute')}
          onPress={() => navigation.navigate(hasRoute ? 'RouteViewer' : 'Plan')}
        />
      </ScrollView>
      <IconButton
        icon="list"
        label={t('map.manageSpots')}
        style={{ marginLeft: 'auto' }}
        onPress={() => navigation.navigate('Spots')}
      />
    </Inline>
  );
}
