import { BottomSheetModal } from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SheetPhaseContext } from '@/components/ui/text-input';
import { DURATIONS_MS } from '@/constants/tokens';
import { useAndroidBack } from '@/hooks/use-android-back';

import { DisableableView } from './disableable-view';
import type { DisableableViewHandle } from './disableable-view';
import { SheetBackdrop } from './sheet-backdrop';
import { SheetBackground } from './sheet-background';

const ANIMATION_CONFIG = { duration: DURATIONS_MS.slow };

interface SheetModalProps {
  children: ReactNode;
  height: number;
  topInset: number;
  isSwipeEnabled: boolean;
  /** Called for a backdrop press, Android's back action, a swipe and a change of screen. */
  onRequestClose: () => void;
}

/** Slides in when it mounts. When it unmounts, the portal slides its last content out. */
export function SheetModal({
  children,
  height,
  topInset,
  isSwipeEnabled,
  onRequestClose,
}: SheetModalProps) {
  const navigation = useNavigation();
  const [hasOpened, setHasOpened] = useState(false);
  const modalRef = useRef<BottomSheetModal>(null);
  const contentRef = useRef<DisableableViewHandle>(null);
  // Null after unmounting, so that a sheet that is sliding out cannot close its successor.
  const closeHandlerRef = useRef<(() => void) | null>(null);

  useEffect(() => {
    closeHandlerRef.current = onRequestClose;
    return () => {
      closeHandlerRef.current = null;
    };
  }, [onRequestClose]);

  useEffect(() => {
    const modal = modalRef.current;
    const disableContent = () => contentRef.current?.disable();
    Keyboard.dismiss();
    modal?.present();
    return () => {
      disableContent();
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  useAndroidBack(onRequestClose);

  // A notification or a link would otherwise open its screen under the sheet.
  useEffect(() => navigation.addListener('blur', onRequestClose), [navigation, onRequestClose]);

  // The library cancels a closing animation when `height` changes, and then never calls `onDismiss`.
  // Unmounting at the start of the animation keeps `height` constant.
  function handleAnimate(_fromIndex: number, toIndex: number) {
    if (toIndex === -1) closeHandlerRef.current?.();
  }

  // A new function would be a new component type, which remounts the backdrop.
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} onPress={() => closeHandlerRef.current?.()} />
    ),
    [],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      snapPoints={[height]}
      topInset={topInset}
      enableDynamicSizing={false}
      enablePanDownToClose={isSwipeEnabled}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION_CONFIG}
      containerComponent={ModalContainer}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={null}
      onAnimate={handleAnimate}
      onChange={() => setHasOpened(true)}
      onDismiss={() => closeHandlerRef.current?.()}
    >
      <DisableableView ref={contentRef}>
        <SheetPhaseContext value={hasOpened ? 'open' : 'opening'}>{children}</SheetPhaseContext>
      </DisableableView>
    </BottomSheetModal>
  );
}

/** Keeps VoiceOver's focus inside the top sheet. */
function ModalContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
});
