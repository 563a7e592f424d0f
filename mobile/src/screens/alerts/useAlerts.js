import { kindOf } from '@family/rules/alerts/kinds';
import { NavigationContainerRefContext } from '@react-navigation/native';
import debounce from 'lodash/debounce';
import sumBy from 'lodash/sumBy';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { markAlertsRead } from '../../api/notifications';
import { useMembers } from '../../api/status';
import { showToast } from '../../components/feedback/toast';
import { isInForeground } from '../../device/appState';
import { onInAppNotification, onNotificationTapped } from '../../device/notifications';
import { skipAlertsOnScreen } from '../../alerts/delivery';
import { alertIdsOf } from '../../alerts/tray';
import { stopAll } from '../../utils/listeners';
import { logFailure } from '../../utils/logFailure';

const BURST_MS = 300;

/** A tap can launch the app, and so come before there is anything to navigate. */
function openWhenReady(navigation, route) {
  if (navigation.isReady()) return navigation.navigate(...route);
  const stop = navigation.addListener('ready', () => {
    stop();
    navigation.navigate(...route);
  });
}

function openAlert(navigation, data = {}) {
  const ids = alertIdsOf(data);
  if (ids.length > 0) markAlertsRead({ ids }).catch(logFailure('mark an alert as read'));
  openWhenReady(navigation, kindOf(data).opens(data));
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
    // Routine ones never cover a warning.
    const { title, body, data } = alerts.filter(({ urgency }) => urgency !== 'routine').at(-1) ?? alerts.at(-1);
    const count = sumBy(alerts, (alert) => alertIdsOf(alert.data).length || 1);
    const isAlone = count === 1;
    showToast({
      title: isAlone ? title : t('alerts.several', { count }),
      message: body,
      icon: kindOf(data).icon,
      member: members.find(({ id }) => id === data.userId),
      onPress: () => (isAlone ? openAlert(navigation, data) : openWhenReady(navigation, ['Inbox'])),
    });
  });

  useEffect(() => {
    const burst = [];
    const announceSoon = debounce(() => announce(burst.splice(0)), BURST_MS);
    skipAlertsOnScreen((data) => isOpenThread(navigation, data));
    return stopAll([
      onInAppNotification((alert) => {
        burst.push(alert);
        announceSoon();
      }),
      onNotificationTapped((data) => openAlert(navigation, data)),
      announceSoon.cancel,
      () => skipAlertsOnScreen(() => false),
    ]);
  }, [navigation]);
}
