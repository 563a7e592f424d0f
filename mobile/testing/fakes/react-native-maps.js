import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

/**
 * Like the real view, it shows its children only once the native map is ready, and refuses what crashes on Android.
 * A test reads where it looks from the `camera` prop of `google-map`.
 */
export default function MapView({ ref, initialCamera, onMapReady, children, ...props }) {
  const [isReady, setReady] = useState(false);
  const [camera, setCamera] = useState(initialCamera);
  if (initialCamera.pitch === undefined || initialCamera.heading === undefined) throw new Error('NoSuchKeyException');

  useImperativeHandle(ref, () => ({ animateCamera: (next) => isReady && setCamera(next) }), [isReady]);
  const becomeReady = useEffectEvent(() => {
    setReady(true);
    onMapReady?.();
  });
  useEffect(() => {
    const timer = setTimeout(() => becomeReady());
    return () => clearTimeout(timer);
  }, []);

  return (
    <View {...props} testID="google-map" camera={camera}>
      {isReady && children}
    </View>
  );
}

export function Marker({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ redraw: () => undefined }), []);
  return <View {...props} />;
}

export const Circle = View;
export const Polyline = View;
