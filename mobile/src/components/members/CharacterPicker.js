import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { corner, NARROW_WINDOW } from '../../theme';
import { CHARACTER_NAMES } from '../../theme/characters';
import { Character } from './Character';
import { FieldFrame } from '../forms/FieldFrame';
import { Inline } from '../layout/Layout';
import { Tappable } from '../controls/Tappable';

const Cell = styled(Tappable)`
  width: 20%;
  padding: 4px 0;
  align-items: center;
  justify-content: center;
  border-radius: ${corner.control}px;
  border-width: 2px;
  border-color: ${({ $shades }) => $shades?.fill ?? 'transparent'};
  background-color: ${({ $shades }) => $shades?.wash ?? 'transparent'};
`;

/** The ten characters, drawn in the member's `color`. */
export function CharacterPicker({ value, onChange, color, error }) {
  const { t } = useTranslation();
  const shades = useTheme().memberShades(color);
  const size = useWindowDimensions().width < NARROW_WINDOW ? 48 : 58;
  return (
    <FieldFrame label={t('common.character')} error={error}>
      <Inline $wrap $gap={0} role="radiogroup" aria-label={t('common.character')}>
        {CHARACTER_NAMES.map((name, character) => (
          <Cell
            key={name}
            role="radio"
            aria-label={t(`common.characters.${name}`)}
            aria-checked={character === value}
            $shades={character === value ? shades : undefined}
            onPress={() => onChange(character)}
          >
            <Character character={character} color={shades.fill} size={size} />
          </Cell>
        ))}
      </Inline>
    </FieldFrame>
  );
}
