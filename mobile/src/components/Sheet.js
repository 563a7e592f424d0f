import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { useBackKey } from '../hooks/useBackKey';
import { corner, space } from '../theme';
import { IconButton } from './IconButton';
import { Inline } from './Layout';
import { Txt } from './Txt';

export const InsideSheet = createContext(false);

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
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel={t('common.close')} />
  );
}

const ClearScrim = (props) => <Scrim {...props} opacity={0} />;

function OpenSheet({ title, tall, undimmed, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modal = useRef(null);
  useEffect(() => modal.current.present(), []);
  useBackKey(onClose);

  return (
    <BottomSheetModal
      ref={modal}
      // Unmounting also slides the sheet away, and by the time that ends its owner may have opened another.
      onDismiss={() => modal.current && onClose()}
      stackBehavior="push"
      enableDynamicSizing={!tall}
      snapPoints={tall ? ['100%'] : undefined}
      topInset={insets.top + space.vast}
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
          gap: space.base,
          paddingHorizontal: space.base,
          paddingBottom: insets.bottom + space.wide,
        }}
      >
        {title ? (
          <Inline>
            <Txt variant="subtitle" role="heading" style={{ flex: 1 }}>
              {title}
            </Txt>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Inline>
        ) : null}
        <InsideSheet value={true}>{children}</InsideSheet>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet that fits its content, or fills the screen if `tall`, and scrolls what is left over.
 * With `undimmed`, the screen behind stays bright.
 * It is drawn at the app's root, so its children see no context from the screen.
 */
export function Sheet({ open, ...props }) {
  const isFocused = useIsFocused();
  return open && isFocused ? <OpenSheet {...props} /> : null;
}
