import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { corner } from '../../theme';
import { Icon } from '../content/Icon';
import { usePicture } from './usePicture';

/** Fills its parent. Screen readers skip it: label its control instead. */
export const Picture = (props) => (
  <Image aria-hidden accessibilityLabel="" cachePolicy="memory-disk" style={StyleSheet.absoluteFill} {...props} />
);

/** A rounded box that `style` sizes, with a stand-in that shows until a picture covers it. */
export function PhotoTile({ style, children }) {
  const { color } = useTheme();
  const box = { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: corner.small };
  return (
    <View style={[box, { backgroundColor: color.well }, style]}>
      <Icon name="image-outline" tone="soft" />
      {children}
    </View>
  );
}

/** One of an entry's images, whether it is saved or still in the queue. */
export function EntryPicture({ image, thumbnail, ...props }) {
  const picture = usePicture(image.key, { thumbnail });
  return picture.props ? <Picture {...picture.props} {...props} /> : null;
}

export const Thumbnail = ({ image, style, children }) => (
  <PhotoTile style={style}>
    <EntryPicture thumbnail image={image} />
    {children}
  </PhotoTile>
);
