import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { EntryPicture } from '../../../components/entries/Thumbnail';
import { usePicture } from '../../../components/entries/usePicture';
import { IconButton } from '../../../components/controls/IconButton';
import { Gallery } from '../../../components/gestures';
import { Inline } from '../../../components/layout/Layout';
import { Pill } from '../../../components/controls/Pill';
import { Spinner } from '../../../components/feedback/QueryState';
import { space, themes } from '../../../theme';

function FullPhoto({ image, label, onSize }) {
  const { t } = useTranslation();
  const { props, hasFailed, retry } = usePicture(image.key);
  const [isLoaded, setLoaded] = useState(false);
  const isLoading = !hasFailed && !(props && isLoaded);

  function onLoad({ source: { width, height } }) {
    setLoaded(true);
    onSize({ width, height });
  }

  return (
    <View style={[StyleSheet.absoluteFill, { justifyContent: 'center' }]}>
      {isLoading && <EntryPicture thumbnail image={image} contentFit="contain" />}
      {props && (
        <Image
          {...props}
          accessibilityLabel={label}
          contentFit="contain"
          // Or a phone keeps only enough pixels to fill the screen, and zooming in shows a blur.
          allowDownscaling={false}
          draggable={false}
          onLoad={onLoad}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isLoading && <Spinner />}
      {hasFailed && (
        <EmptyState
          icon="cloud-offline-outline"
          tone="caution"
          title={t('common.loadFailed')}
          message={t('entries.photos.unavailable')}
          actionLabel={t('common.retry')}
          onAction={retry}
        />
      )}
    </View>
  );
}

/** An entry's images on black, to swipe through and pinch. The arrows serve a mouse and a screen reader. */
export function PhotoGallery({ images, initialIndex, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const gallery = useRef(null);
  const [index, setIndex] = useState(initialIndex);
  const labelOf = (position) => t('entries.photos.numbered', { number: position + 1, total: images.length });
  const arrow = (step, icon, label) => (
    <IconButton
      icon={icon}
      label={label}
      disabled={!images[index + step]}
      onPress={() => gallery.current.setIndex(index + step, true)}
    />
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('entries.photos.title')}
      onRequestClose={onClose}
    >
      <ThemeProvider theme={themes.dark}>
        <StatusBar style="light" />
        <Gallery
          ref={gallery}
          data={images}
          keyExtractor={({ key }) => key}
          initialIndex={initialIndex}
          onIndexChange={setIndex}
          onSwipeToClose={onClose}
          style={{ overflow: 'hidden' }}
          renderItem={({ item, index: position, setImageDimensions }) => (
            <FullPhoto image={item} label={labelOf(position)} onSize={setImageDimensions} />
          )}
        />
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={onClose}
          style={{ position: 'absolute', top: insets.top + space.large, right: space.large }}
        />
        {images.length > 1 && (
          <Inline
            $gap={space.large}
            style={{ position: 'absolute', bottom: insets.bottom + space.xlarge, alignSelf: 'center' }}
          >
            {arrow(-1, 'chevron-back', t('entries.photos.previous'))}
            <Pill aria-live="polite" label={labelOf(index)} />
            {arrow(1, 'chevron-forward', t('entries.photos.next'))}
          </Inline>
        )}
      </ThemeProvider>
    </Modal>
  );
}
