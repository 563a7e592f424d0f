import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useMediaSource } from '../../hooks/useMediaSource';
import { corner } from '../../theme';
import { Icon } from '../Icon';

/** A small picture, filling a rounded box that `style` sizes. Screen readers skip it: label its control instead. */
export function PhotoTile({ source, style, children }) {
  const { color } = useTheme();
  const box = { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: corner.small };
  return (
    <View style={[box, { backgroundColor: color.well }, style]}>
      <Icon name="image-outline" tone="soft" />
      {source && (
        <Image
          aria-hidden
          accessibilityLabel=""
          source={source}
          recyclingKey={source.uri}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

/** One of an entry's images, whether it is saved or still in the queue. */
export function Thumbnail({ image, ...props }) {
  const { source } = useMediaSource(image.key, { thumbnail: true });
  return <PhotoTile source={source} {...props} />;
}
