import { BlurView } from 'expo-blur';
import { useTranslation } from 'react-i18next';
import { styled, useTheme } from 'styled-components/native';
import { useMe } from '../api/me';
import { CountBadge } from '../components/feedback/CountBadge';
import { Icon } from '../components/content/Icon';
import { MemberAvatar } from '../components/members/MemberAvatar';
import { Tappable } from '../components/controls/Tappable';
import { Txt } from '../components/content/Txt';
import { corner, space, TARGET } from '../theme';
import { tabs } from './routes';

export const TAB_BAR_HEIGHT = 64;

const Float = styled.View`
  position: absolute;
  left: ${space.large}px;
  right: ${space.large}px;
  border-radius: ${corner.sheet}px;
`;

const Frost = styled(BlurView)`
  overflow: hidden;
  border-radius: ${corner.sheet}px;
`;

const TabRow = styled.View`
  flex-direction: row;
  height: ${TAB_BAR_HEIGHT}px;
  padding: 5px ${space.xsmall}px;
  border-radius: ${corner.sheet}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.tones.accent.edge};
  background-color: ${({ theme }) => theme.color.tabFrost};
`;

const Slot = styled(Tappable)`
  flex: 1;
  min-width: ${({ $active }) => ($active ? 58 : TARGET)}px;
  align-items: center;
  justify-content: center;
  gap: 1px;
  border-radius: ${corner.large}px;
  background-color: ${({ theme, $active }) => ($active ? theme.tones.accent.wash : 'transparent')};
`;

const useNoBadge = () => 0;

function TabButton({ tab: { icon, labelKey, useBadgeCount = useNoBadge }, isActive, onPress }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const count = useBadgeCount();
  const label = t(labelKey);
  const filled = icon?.replace(/-outline$/, '');

  return (
    <Slot
      role="tab"
      aria-label={count ? t('common.withUnread', { label, count }) : label}
      aria-selected={isActive}
      $active={isActive}
      onPress={onPress}
    >
      {icon ? (
        <Icon name={isActive ? filled : `${filled}-outline`} size={23} tone={isActive ? 'accent' : 'soft'} />
      ) : (
        <MemberAvatar member={user} size={isActive ? 26 : 34} />
      )}
      {isActive && (
        <Txt variant="tiny" tone="accent" numberOfLines={1} maxFontSizeMultiplier={1} style={{ fontSize: 10 }}>
          {label}
        </Txt>
      )}
      <CountBadge count={count} style={{ position: 'absolute', top: isActive ? 2 : 7, left: '54%' }} />
    </Slot>
  );
}

export function FloatingTabBar({ state, navigation, bottom }) {
  const { isDark, lift } = useTheme();

  function open({ key, name }) {
    // Lists listen for this to scroll to their top.
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <Float style={{ bottom, boxShadow: lift.strong }}>
      <Frost intensity={50} tint={isDark ? 'dark' : 'light'}>
        <TabRow role="tablist">
          {state.routes.map((route, index) => (
            <TabButton key={route.key} tab={tabs[index]} isActive={index === state.index} onPress={() => open(route)} />
          ))}
        </TabRow>
      </Frost>
    </Float>
  );
}
