import { ON_TIME_BONUS } from '@family/rules/entries/scoring';
import orderBy from 'lodash/orderBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { Column, Inline } from '../../components/layout/Layout';
import { MemberAvatar } from '../../components/members/MemberAvatar';
import { Pill } from '../../components/controls/Pill';
import { RowGroup } from '../../components/layout/RowGroup';
import { Txt } from '../../components/content/Txt';
import { space } from '../../theme';
import { ScoreBar } from './ScoreBar';

const PERIODS = ['monthPoints', 'totalPoints'];

function Standing({ member, rank, points, best }) {
  const { t } = useTranslation();
  const { ink } = useTheme().memberShades(member.color);
  const words = { rank, nickname: member.nickname, points: t('badges.points', { count: points }) };
  return (
    <Inline
      accessible
      role="group"
      aria-label={t('badges.standing', words)}
      $gap={space.medium}
      style={{ paddingHorizontal: space.large, paddingVertical: space.medium }}
    >
      <Txt variant="strong" tone="soft" align="center" style={{ minWidth: 18 }}>
        {rank}
      </Txt>
      <MemberAvatar member={member} />
      <Column $grow $gap={6}>
        <Inline>
          <Txt variant="strong" color={ink} numberOfLines={1} style={{ flex: 1 }}>
            {member.nickname}
          </Txt>
          <Txt variant="heading">{points}</Txt>
        </Inline>
        <ScoreBar share={points / Math.max(best, 1)} color={member.color} />
      </Column>
    </Inline>
  );
}

/** Members by points, this month or all time. Those who are level share a place. */
export function Standings({ members }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(PERIODS[0]);
  const ranked = orderBy(members, period, 'desc');
  return (
    <Column $gap={space.small}>
      <Inline $wrap role="radiogroup" aria-label={t('badges.period.label')}>
        {PERIODS.map((choice) => (
          <Pill
            key={choice}
            role="radio"
            label={t(`badges.period.${choice}`)}
            selected={choice === period}
            onPress={() => setPeriod(choice)}
          />
        ))}
      </Inline>
      <RowGroup note={t('badges.howToEarn', { bonus: ON_TIME_BONUS })}>
        {ranked.map((member) => (
          <Standing
            key={member.id}
            member={member}
            points={member[period]}
            rank={ranked.findIndex((other) => other[period] === member[period]) + 1}
            best={ranked[0][period]}
          />
        ))}
      </RowGroup>
    </Column>
  );
}
