import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnreadCount } from '../../api/notifications';
import { IconButton } from '../../components/controls/IconButton';
import { CountBadge } from '../../components/feedback/CountBadge';

export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={count ? t('alerts.inbox.withUnread', { number: count > 99 ? '99+' : count }) : t('alerts.inbox.title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      <CountBadge count={count} style={{ position: 'absolute', top: -2, right: -2, pointerEvents: 'none' }} />
    </View>
  );
}
