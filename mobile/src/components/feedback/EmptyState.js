import { styled } from 'styled-components/native';
import { space } from '../../theme';
import { Button } from '../controls/Button';
import { IconTile } from '../content/IconTile';
import { Txt } from '../content/Txt';

const Centre = styled.View`
  align-items: center;
  gap: ${space.small}px;
  padding: ${space.xxlarge}px ${space.large}px;
`;

/** Says why there is nothing here, and with `actionLabel` and `onAction`, what to do about it. */
export function EmptyState({ icon, tone, title, message, actionLabel, onAction, style }) {
  return (
    <Centre style={style}>
      {icon && <IconTile icon={icon} tone={tone} size={56} />}
      <Txt variant="heading" align="center" style={{ marginTop: space.xsmall }}>
        {title}
      </Txt>
      {message ? (
        <Txt tone="soft" align="center" style={{ maxWidth: 320 }}>
          {message}
        </Txt>
      ) : null}
      {actionLabel ? (
        <Button kind="quiet" label={actionLabel} onPress={onAction} style={{ marginTop: space.small }} />
      ) : null}
    </Centre>
  );
}
