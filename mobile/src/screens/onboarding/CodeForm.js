import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../components/controls/Button';
import { LabelledInput } from '../../components/forms/LabelledInput';
import { font } from '../../theme';

const CODE_STYLE = { fontFamily: font.extrabold, fontSize: 28, letterSpacing: 6, textAlign: 'center', minHeight: 72 };

/** Takes the short code that is `name` in a `schema`. `preview` is the query that looks up the `code` last given. */
export function CodeForm({ schema, name, code, preview, onCode, actionLabel, ...input }) {
  const form = useForm({ resolver: yupResolver(schema), values: { [name]: code ?? '' } });
  const { field, fieldState } = useController({ control: form.control, name });

  // Wrong guesses are limited, so a code is looked up only when asked for, not as it is typed.
  const submit = form.handleSubmit(({ [name]: typed }) => (typed === code ? preview.refetch() : onCode(typed)));

  return (
    <>
      <LabelledInput
        {...input}
        error={fieldState.error?.message ?? (!fieldState.isDirty && preview.error?.message)}
        value={field.value}
        onChangeText={field.onChange}
        inputStyle={CODE_STYLE}
        maxFontSizeMultiplier={1.3}
        autoFocus={!code}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button label={actionLabel} busy={preview.isFetching} onPress={submit} />
    </>
  );
}
