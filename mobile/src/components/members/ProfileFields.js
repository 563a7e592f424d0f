import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { space } from '../../theme';
import { CharacterPicker } from './CharacterPicker';
import { ColorPicker } from './ColorPicker';
import { FormField } from '../forms/FormField';
import { Column, Inline } from '../layout/Layout';
import { MemberAvatar } from './MemberAvatar';

/** The `nickname`, `color` and `character` of a react-hook-form `control`, beside the avatar that they make. */
export function ProfileFields({ control, taken }) {
  const { t } = useTranslation();
  const color = useController({ control, name: 'color' });
  const character = useController({ control, name: 'character' });
  const look = { color: color.field.value, character: character.field.value };

  return (
    <Column $gap={space.large}>
      <Inline $gap={space.medium} style={{ alignItems: 'flex-start' }}>
        <MemberAvatar member={look} size={74} />
        <FormField
          control={control}
          name="nickname"
          label={t('common.nickname')}
          placeholder={t('common.nicknameExample')}
          autoCapitalize="words"
          autoCorrect={false}
          textContentType="nickname"
          style={{ flex: 1 }}
        />
      </Inline>
      <ColorPicker
        value={look.color}
        onChange={color.field.onChange}
        taken={taken}
        error={color.fieldState.error?.message}
      />
      <CharacterPicker
        value={look.character}
        onChange={character.field.onChange}
        color={look.color}
        error={character.fieldState.error?.message}
      />
    </Column>
  );
}
