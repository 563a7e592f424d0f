import { createContext, useContext, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

const Returns = createContext(0);

/**
 * Like the real view, it shows its children only once the native map is ready, and refuses what crashes on Android.
 * A test reads where it looks from the `camera` prop of `google-map`, and brings it back into view, as Android
 * does, by firing `return`.
 */
export default function MapView({ ref, initialCamera, onMapReady, children, ...props }) {
  const [isReady, setReady] = useState(false);
  const [returns, setReturns] = useState(0);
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

  function returnToView() {
    setReturns(returns + 1);
    onMapReady?.();
  }

  return (
    <View {...props} testID="google-map" camera={camera} onReturn={returnToView}>
      {isReady && <Returns value={returns}>{children}</Returns>}
    </View>
  );
}

export function Marker({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ redraw: () => undefined }), []);
  return <View {...props} />;
}

/** Android draws a shape from its first options when the map returns to view. */
function Shape(props) {
  const returns = useContext(Returns);
  const [first] = useState({ props, returns });
  return <View {...(returns === first.returns ? props : first.props)} />;
}

export const Circle = Shape;
export const Polyline = Shape;
