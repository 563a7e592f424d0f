import { MEMBER_COLORS, NAMED_COLORS } from '@family/rules/accounts/palette';
import { useTranslation } from 'react-i18next';
import { styled, useTheme } from 'styled-components/native';
import { corner, TARGET } from '../../theme';
import { FieldFrame } from '../forms/FieldFrame';
import { Icon } from '../content/Icon';
import { Inline } from '../layout/Layout';
import { Tappable } from '../controls/Tappable';

const Cell = styled(Tappable)`
  width: 16.6%;
  height: 50px;
  align-items: center;
  justify-content: center;
`;

const Halo = styled.View`
  width: ${TARGET}px;
  height: ${TARGET}px;
  padding: 2px;
  border-radius: ${corner.round}px;
  border-width: 2px;
  border-color: ${({ theme, $chosen }) => ($chosen ? theme.color.ink : 'transparent')};
`;

const Swatch = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  border-radius: ${corner.round}px;
  background-color: ${({ $color }) => $color};
`;

/** `taken` holds other members' colours. They can't be chosen, unless the family is so large that none is free. */
export function ColorPicker({ value, onChange, taken = [], error }) {
  const { t } = useTranslation();
  const { memberShades } = useTheme();
  const blocked = MEMBER_COLORS.every((color) => taken.includes(color)) ? [] : taken;

  return (
    <FieldFrame label={t('common.colour')} error={error} hint={blocked.length > 0 && t('common.coloursTaken')}>
      <Inline $wrap $gap={0} role="radiogroup" aria-label={t('common.colour')}>
        {Object.entries(NAMED_COLORS).map(([name, color]) => {
          const colour = t(`common.colours.${name}`);
          const isChosen = color === value;
          const isTaken = !isChosen && blocked.includes(color);
          return (
            <Cell
              key={name}
              role="radio"
              aria-label={isTaken ? t('common.colourTaken', { colour }) : colour}
              aria-checked={isChosen}
              disabled={isTaken}
              onPress={() => onChange(color)}
            >
              <Halo $chosen={isChosen}>
                <Swatch $color={color}>
                  {(isChosen || isTaken) && (
                    <Icon name={isChosen ? 'checkmark' : 'close'} size={22} color={memberShades(color).onFill} />
                  )}
                </Swatch>
              </Halo>
            </Cell>
          );
        })}
      </Inline>
    </FieldFrame>
  );
}
