import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { Banner } from '../../components/feedback/Banner';
import { Icon } from '../../components/content/Icon';
import { Column } from '../../components/layout/Layout';
import { MemberAvatar } from '../../components/members/MemberAvatar';
import { Tappable } from '../../components/controls/Tappable';
import { Txt } from '../../components/content/Txt';
import { useNow } from '../../hooks/useNow';
import { corner, space } from '../../theme';
import { describePlace, moodOf, presenceOf } from '../../utils/whereabouts';

const Chip = styled(Tappable)(({ theme, $shades }) => ({
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: space.small,
  minWidth: 56,
  maxWidth: 210,
  minHeight: 56,
  borderRadius: corner.round,
  borderWidth: 1,
  borderColor: $shades?.fill ?? theme.color.hairline,
  backgroundColor: $shades?.wash ?? theme.color.pane,
}));

function MemberChip({ member, now, isChosen, onPress }) {
  const shades = useTheme().memberShades(member.color);
  const place = presenceOf(member, now) === 'live' && member.spot ? member.spot.name : describePlace(member, now);
  return (
    <Chip $shades={isChosen ? shades : null} style={{ paddingLeft: 7, paddingRight: space.large }} onPress={onPress}>
      <MemberAvatar member={member} mood={moodOf(member, now)} />
      <Column $gap={0} style={{ flexShrink: 1 }}>
        <Txt variant="caption" weight="semibold" color={shades.ink} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {member.nickname}
        </Txt>
        <Txt variant="tiny" weight="regular" tone="soft" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {place}
        </Txt>
      </Column>
    </Chip>
  );
}

/** The map's legend, which is also the way to each member, after the button that frames them all. */
export function MemberStrip({ members, isMapEmpty, chosenId, onChoose, onFit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();

  return (
    <Column>
      {isMapEmpty && (
        <Banner
          tone="accent"
          title={t('map.nobody.title')}
          message={t('map.nobody.message')}
          actionLabel={t('map.nobody.action')}
          onAction={() => navigation.navigate('Preferences')}
          style={{ marginHorizontal: space.large }}
        />
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: space.small, paddingHorizontal: space.large }}
      >
        <Chip aria-label={t('map.fit')} onPress={onFit}>
          <Icon name="scan" size={22} tone="accent" />
        </Chip>
        {members.map((member) => (
          <MemberChip
            key={member.id}
            member={member}
            now={now}
            isChosen={member.id === chosenId}
            onPress={() => onChoose(member)}
          />
        ))}
      </ScrollView>
    </Column>
  );
}
