import { BADGES } from '@family/rules/entries/scoring';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Inline } from '../../components/layout/Layout';
import { Txt } from '../../components/content/Txt';
import { space } from '../../theme';
import { Medal } from './Medal';
import { ScoreBar } from './ScoreBar';

function Place({ badge: { badgeCode, points }, color }) {
  const { t } = useTranslation();
  const words = { badge: t(`badges.names.${badgeCode}`), points: t('badges.points', { count: points }) };
  return (
    <View
      accessible
      role="img"
      aria-label={t(color ? 'badges.earned' : 'badges.notEarned', words)}
      style={{ flex: 1, alignItems: 'center', gap: 2 }}
    >
      <Medal badgeCode={badgeCode} color={color} />
      <Txt variant="tiny" tone={color ? undefined : 'soft'} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {words.badge}
      </Txt>
      <Txt variant="tiny" weight="regular" tone="soft" maxFontSizeMultiplier={1.2}>
        {points}
      </Txt>
    </View>
  );
}

/** All five badges, those that a member holds in their colour, and how far they are from the next. */
export function BadgeShelf({ member: { color, badges, totalPoints } }) {
  const { t } = useTranslation();
  const isHeld = ({ badgeCode }) => badges.some((held) => held.badgeCode === badgeCode);
  const next = BADGES.find((badge) => !isHeld(badge));
  return (
    <>
      <Inline $gap={0} style={{ alignItems: 'flex-start' }}>
        {BADGES.map((badge) => (
          <Place key={badge.badgeCode} badge={badge} color={isHeld(badge) ? color : undefined} />
        ))}
      </Inline>
      <Column $gap={space.small}>
        {next && <ScoreBar share={totalPoints / next.points} color={color} thickness={6} />}
        <Txt variant="caption" tone="soft">
          {next
            ? t('badges.toNext', { count: next.points - totalPoints, badge: t(`badges.names.${next.badgeCode}`) })
            : t('badges.allEarned')}
        </Txt>
      </Column>
    </>
  );
}
