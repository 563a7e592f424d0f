import { TIERS } from '@family/rules/plans';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { RowGroup } from '../../components/RowGroup';
import { Txt } from '../../components/Txt';
import { space } from '../../theme';

const Line = styled.View`
  flex-direction: row;
  padding-left: ${space.base}px;
`;

const Cell = styled.View`
  width: 28%;
  flex-shrink: 0;
  justify-content: center;
  padding: ${space.snug}px ${space.hair}px;
  background-color: ${({ theme, $tier }) => ($tier === 'regular' ? theme.tones.accent.wash : 'transparent')};
`;

// Three columns have to fit a small phone.
const CellText = (props) => <Txt maxFontSizeMultiplier={1.15} {...props} />;

const FEATURES = {
  spots: ({ spotLimit }) => String(spotLimit),
  history: ({ retentionDays }, t) => t('common.time.days', { count: retentionDays }),
  routes: ({ hasRoute }, t) => t(hasRoute ? 'plan.yes' : 'plan.no'),
  rest: (_tier, t) => t('plan.yes'),
};

/** A screen reader gets each line as one sentence, since a phone's has no notion of a table. */
function Feature({ name }) {
  const { t } = useTranslation();
  const label = t(`plan.features.${name}`);
  const values = Object.fromEntries(Object.entries(TIERS).map(([tier, limits]) => [tier, FEATURES[name](limits, t)]));
  return (
    <Line accessible role="group" aria-label={t('plan.comparison', { label, ...values })}>
      <CellText style={{ flex: 1, paddingVertical: space.snug }}>{label}</CellText>
      {Object.entries(values).map(([tier, value]) => (
        <Cell key={tier} $tier={tier}>
          <CellText align="center" variant={tier === 'regular' ? 'strong' : 'body'}>
            {value}
          </CellText>
        </Cell>
      ))}
    </Line>
  );
}

export function TierTable({ current }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Line style={{ justifyContent: 'flex-end' }}>
        {Object.keys(TIERS).map((tier) => (
          <Cell key={tier} $tier={tier}>
            <CellText variant="strong" align="center" tone={tier === 'regular' ? 'accent' : undefined}>
              {t(`plan.tiers.${tier}`)}
            </CellText>
            {tier === current && (
              <CellText variant="tiny" align="center">
                {t('plan.yours')}
              </CellText>
            )}
          </Cell>
        ))}
      </Line>
      {Object.keys(FEATURES).map((name) => (
        <Feature key={name} name={name} />
      ))}
    </RowGroup>
  );
}
