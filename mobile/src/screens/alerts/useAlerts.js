import { NavigationContainerRefContext } from '@react-navigation/native';
import debounce from 'lodash/debounce';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../api/status';
import { showToast } from '../../components/feedback/toast';
import { isInForeground } from '../../device/appState';
import { onInAppNotification, onNotificationTapped } from '../../device/notifications';
import { skipAlertsOnScreen } from '../../alerts/delivery';
import { iconOf, routeOf } from './alertKinds';

const BURST_MS = 300;

/** A tap can launch the app, and so come before there is anything to navigate. */
function openWhenReady(navigation, route) {
  if (navigation.isReady()) return navigation.navigate(...route);
  const stop = navigation.addListener('ready', () => {
    stop();
    navigation.navigate(...route);
  });
}

function isOpenThread(navigation, data) {
  const route = navigation.getCurrentRoute();
  return isInForeground() && data.kind === 'message' && route?.name === 'Thread' && route.params.with === data.with;
}

/** Draws the alerts that the system will not, and opens what a tapped one is about. */
export function useAlerts() {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContainerRefContext);
  const members = useMembers();

  // One toast replaces another, so alerts that come together share one, which leads to the inbox.
  const announce = useEffectEvent((alerts) => {
    const { title, body, data } = alerts.at(-1);
    const isAlone = alerts.length === 1;
    showToast({
      title: isAlone ? title : t('alerts.several', { count: alerts.length }),
      message: body,
      icon: iconOf(data),
      member: members.find(({ id }) => id === data.userId),
      onPress: () => openWhenReady(navigation, isAlone ? routeOf(data) : ['Inbox']),
    });
  });

  useEffect(() => {
    const burst = [];
    const announceSoon = debounce(() => announce(burst.splice(0)), BURST_MS);
    skipAlertsOnScreen((data) => isOpenThread(navigation, data));
    const stops = [
      onInAppNotification((alert) => {
        burst.push(alert);
        announceSoon();
      }),
      onNotificationTapped((data) => openWhenReady(navigation, routeOf(data))),
      announceSoon.cancel,
      () => skipAlertsOnScreen(() => false),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
}
