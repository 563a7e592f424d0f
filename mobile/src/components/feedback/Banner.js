import { styled, useTheme } from 'styled-components/native';
import { corner, space } from '../../theme';
import { Button } from '../controls/Button';
import { Icon } from '../content/Icon';
import { Column } from '../layout/Layout';
import { Txt } from '../content/Txt';

const ICONS = { accent: 'information-circle', good: 'checkmark-circle', caution: 'warning', danger: 'alert-circle' };
const ROLES = { good: 'status', danger: 'alert' };

const Strip = styled.View`
  flex-direction: row;
  gap: ${space.medium}px;
  padding: ${space.medium}px;
  border-radius: ${corner.control}px;
  border-width: 1px;
  border-color: ${({ $shades }) => $shades.edge};
  background-color: ${({ $shades }) => $shades.wash};
`;

/** Says what is wrong or worth knowing. With `actionLabel` and `onAction`, it also offers the cure. */
export function Banner({ tone = 'caution', icon, title, message, actionLabel, onAction, busy, style }) {
  const { tones } = useTheme();
  return (
    <Strip $shades={tones[tone]} role={ROLES[tone]} style={style}>
      <Icon name={icon ?? ICONS[tone] ?? ICONS.accent} tone={tone} />
      <Column $grow $gap={2}>
        {title ? (
          <Txt variant="strong" tone={tone}>
            {title}
          </Txt>
        ) : null}
        {message ? <Txt variant="caption">{message}</Txt> : null}
        {actionLabel ? (
          <Button
            compact
            kind="quiet"
            label={actionLabel}
            busy={busy}
            onPress={onAction}
            style={{ alignSelf: 'flex-start', marginTop: 6 }}
          />
        ) : null}
      </Column>
    </Strip>
  );
}
