import { View } from 'react-native';
import { useTheme } from 'styled-components/native';

/** A strip with one band for each member, or a grey one for nobody. `style` gives its size. */
export function ColorBar({ members, style }) {
  const { memberShades } = useTheme();
  const colors = members.length > 0 ? members.map(({ color }) => color) : [null];
  return (
    <View style={[{ overflow: 'hidden' }, style]}>
      {colors.map((color, index) => (
        <View key={index} testID="color-band" style={{ flex: 1, backgroundColor: memberShades(color).fill }} />
      ))}
    </View>
  );
}
