import { View } from 'react-native';
import { space, useTextScale } from '../../theme';
import { Icon } from '../content/Icon';
import { IconTile } from '../content/IconTile';
import { Column } from './Layout';
import { Tappable } from '../controls/Tappable';
import { Txt } from '../content/Txt';

// From this text size on, the words get the room of the icon and the value.
const LARGE_TEXT = 1.5;

const SHAPE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.medium,
  minHeight: 56,
  paddingHorizontal: space.large,
  paddingVertical: 10,
};

/**
 * One line of a RowGroup: an `icon` tile (in a `tone` or `color`) or any `leading` element, a `title` over a `detail`,
 * then a `value` and a `trailing` element, which is a chevron by default if the row has `onPress`.
 */
export function ListRow({ icon, tone, color, leading, title, detail, value, trailing, style, ...props }) {
  const isStacked = useTextScale() >= LARGE_TEXT;
  const Frame = props.onPress ? Tappable : View;
  const chevron = props.onPress && <Icon name="chevron-forward" size={18} tone="soft" />;
  return (
    <Frame style={[SHAPE, style]} {...props}>
      {icon ? !isStacked && <IconTile icon={icon} tone={tone} color={color} /> : leading}
      <Column $grow $gap={1}>
        <Txt weight="medium" tone={tone === 'danger' ? tone : undefined}>
          {title}
        </Txt>
        {value && isStacked ? <Txt tone="soft">{value}</Txt> : null}
        {detail ? (
          <Txt variant="caption" tone="soft">
            {detail}
          </Txt>
        ) : null}
      </Column>
      {value && !isStacked ? (
        <Txt tone="soft" align="right" numberOfLines={2} style={{ maxWidth: '45%' }}>
          {value}
        </Txt>
      ) : null}
      {trailing === undefined ? chevron : trailing}
    </Frame>
  );
}
