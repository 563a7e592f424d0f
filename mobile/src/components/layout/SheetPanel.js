import { createContext, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { CLIPPED, corner, space } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { BottomSheet, BottomSheetBackdrop, BottomSheetScrollView } from '../gestures';
import { Inline } from './Layout';
import { Txt } from '../content/Txt';

export const InsideSheet = createContext(false);

const SLIDE_MS = 250;
const FULL_HEIGHT = ['100%'];
const CLOSED = -1;

const Ground = styled.View`
  border-top-left-radius: ${corner.sheet}px;
  border-top-right-radius: ${corner.sheet}px;
  background-color: ${({ theme }) => theme.color.sheet};
`;

const Grip = styled.View`
  align-self: center;
  width: 40px;
  height: 4px;
  margin: 10px 0 6px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.color.track};
`;

const SheetGround = ({ style }) => <Ground style={style} />;
const SheetGrip = () => <Grip />;

function Scrim(props) {
  const { t } = useTranslation();
  const close = t('common.close');
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={CLOSED} accessibilityLabel={close} />;
}

// A view with no opacity takes no touches on a phone, so it is the colour that is clear.
const ClearScrim = ({ style, ...props }) => (
  <Scrim {...props} opacity={1} style={[style, { backgroundColor: 'transparent' }]} />
);

/** What a Sheet looks like. It rises when mounted. Once `isLeaving`, it slides away and calls `onGone`. */
export function SheetPanel({ title, tall, undimmed, isLeaving, onClose, onGone, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheet = useRef(null);
  const finish = useEffectEvent(onGone);
  // By the time that one sheet has left, its owner may have opened another.
  const dismiss = () => isLeaving || onClose();

  useEffect(() => {
    if (!isLeaving) return undefined;
    sheet.current?.close();
    // The library does not report the end of a slide that the keyboard or a change of height cuts short.
    const timer = setTimeout(() => finish(), SLIDE_MS);
    return () => clearTimeout(timer);
  }, [isLeaving]);

  return (
    <View
      role="dialog"
      aria-label={title ?? t('common.details')}
      aria-hidden={isLeaving}
      inert={isLeaving}
      onAccessibilityEscape={dismiss}
      style={[StyleSheet.absoluteFill, isLeaving && { pointerEvents: 'none' }]}
    >
      <BottomSheet
        ref={sheet}
        enablePanDownToClose
        containerStyle={CLIPPED}
        onAnimate={(_, index) => index === CLOSED && dismiss()}
        onClose={dismiss}
        slideMs={SLIDE_MS}
        enableDynamicSizing={!tall}
        snapPoints={tall ? FULL_HEIGHT : undefined}
        topInset={insets.top + space.xxlarge}
        keyboardBlurBehavior="restore"
        // By default the library makes the whole sheet one "adjustable" element, which hides its content from VoiceOver.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        backdropComponent={undimmed ? ClearScrim : Scrim}
        backgroundComponent={SheetGround}
        handleComponent={SheetGrip}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            gap: space.large,
            paddingHorizontal: space.large,
            paddingBottom: insets.bottom + space.xlarge,
          }}
        >
          {title ? (
            <Inline>
              <Txt variant="subtitle" role="heading" style={{ flex: 1 }}>
                {title}
              </Txt>
              <IconButton icon="close" label={t('common.close')} onPress={dismiss} />
            </Inline>
          ) : null}
          <InsideSheet value={true}>{children}</InsideSheet>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
