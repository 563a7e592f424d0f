import { TIERS } from '@family/rules/billing/tiers';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { RowGroup } from '../../components/layout/RowGroup';
import { Txt } from '../../components/content/Txt';
import { space, useTextScale } from '../../theme';

const Line = styled.View`
  flex-direction: row;
  flex-wrap: ${({ $isStacked }) => ($isStacked ? 'wrap' : 'nowrap')};
  justify-content: flex-end;
`;

const Cell = styled.View`
  width: ${({ $isStacked }) => ($isStacked ? 50 : 27)}%;
  justify-content: center;
  padding: ${space.medium}px ${space.xsmall}px;
  background-color: ${({ theme, $tier }) => ($tier === 'regular' ? theme.tones.accent.wash : 'transparent')};
`;

// Past this size three columns no longer fit, and each label goes above its two values.
const useIsStacked = () => useTextScale() > 1.15;

const COMPARED = {
  spots: ({ spotLimit }) => String(spotLimit),
  history: ({ retentionDays }, t) => t('common.time.days', { count: retentionDays }),
  routes: ({ hasRoute }, t) => t(hasRoute ? 'plan.yes' : 'plan.no'),
  rest: (_tier, t) => t('plan.yes'),
};

/** A screen reader gets each line as one sentence, since a phone's has no notion of a table. */
function Feature({ name }) {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const label = t(`plan.features.${name}`);
  const values = Object.fromEntries(Object.entries(TIERS).map(([tier, limits]) => [tier, COMPARED[name](limits, t)]));
  return (
    <Line $isStacked={isStacked} accessible role="group" aria-label={t('plan.comparison', { label, ...values })}>
      <Txt style={{ width: isStacked ? '100%' : '46%', paddingLeft: space.large, paddingVertical: space.medium }}>
        {label}
      </Txt>
      {Object.entries(values).map(([tier, value]) => (
        <Cell key={tier} $tier={tier} $isStacked={isStacked}>
          <Txt align="center" variant={tier === 'regular' ? 'strong' : 'body'}>
            {value}
          </Txt>
        </Cell>
      ))}
    </Line>
  );
}

export function TierTable({ current }) {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  return (
    <RowGroup>
      <Line>
        {Object.keys(TIERS).map((tier) => (
          <Cell key={tier} $tier={tier} $isStacked={isStacked}>
            <Txt variant="strong" align="center" tone={tier === 'regular' ? 'accent' : undefined}>
              {t(`plan.tiers.${tier}`)}
            </Txt>
            {tier === current && (
              <Txt variant="tiny" align="center">
                {t('plan.yours')}
              </Txt>
            )}
          </Cell>
        ))}
      </Line>
      {Object.keys(COMPARED).map((name) => (
        <Feature key={name} name={name} />
      ))}
    </RowGroup>
  );
}
