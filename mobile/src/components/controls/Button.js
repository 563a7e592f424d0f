import { ActivityIndicator, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { corner, space, TARGET } from '../../theme';
import { AccentFill } from './AccentFill';
import { Icon } from '../content/Icon';
import { Tappable } from './Tappable';
import { inkOf, Txt } from '../content/Txt';

const looksIn = ({ color, tones }) => ({
  main: { tone: 'onAccent' },
  quiet: { face: { backgroundColor: color.well, borderWidth: 1, borderColor: color.hairline } },
  danger: {
    tone: 'danger',
    face: { backgroundColor: tones.danger.wash, borderWidth: 1, borderColor: tones.danger.edge },
  },
  link: { tone: 'accent' },
});

/** `kind` is "main" (the gradient), "quiet", "danger" or "link". While `busy`, it spins and ignores presses. */
export function Button({ label, kind = 'main', icon, compact, busy, onPress, style, ...props }) {
  const theme = useTheme();
  const { tone, face } = looksIn(theme)[kind];
  const Face = kind === 'main' ? AccentFill : View;
  const shape = {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    minHeight: compact || kind === 'link' ? TARGET : 52,
    paddingHorizontal: compact ? space.medium : space.large,
    paddingVertical: space.xsmall,
    borderRadius: corner.control,
  };
  return (
    <Tappable
      aria-label={label}
      aria-busy={Boolean(busy)}
      onPress={busy ? undefined : onPress}
      style={[{ borderRadius: corner.control }, kind === 'main' && { boxShadow: theme.lift.strong }, style]}
      {...props}
    >
      <Face style={[shape, face]}>
        {busy && <ActivityIndicator aria-hidden color={inkOf(theme, tone)} />}
        {icon && !busy && <Icon name={icon} size={18} tone={tone} />}
        <Txt
          variant={compact ? 'caption' : 'strong'}
          weight="semibold"
          tone={tone}
          align="center"
          style={{ flexShrink: 1 }}
        >
          {label}
        </Txt>
      </Face>
    </Tappable>
  );
}
