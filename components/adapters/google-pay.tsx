import { GooglePayButton, GooglePayButtonConstants } from '@google/react-native-make-payment';
import { useRef, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import {
  canPayWithGooglePay,
  listAllowedPaymentMethods,
  requestGooglePayToken,
} from '@/services/google-pay';
import type { GooglePay, GooglePayButtonProps, GooglePayConfig } from '@/types/google-pay';

interface NativeButtonProps extends GooglePayButtonProps {
  config: GooglePayConfig;
}

function NativeButton({ config, totalCents, onToken, onError }: NativeButtonProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSheetOpenRef = useRef(false);
  const isDarkTheme = useColorScheme() === 'dark';

  function setSheetOpen(isOpen: boolean) {
    isSheetOpenRef.current = isOpen;
    setIsSheetOpen(isOpen);
  }

  function openSheet() {
    // One tap arrives as a touch and as the native button's click, which can precede a render.
    if (isSheetOpenRef.current) return;
    setSheetOpen(true);
    requestGooglePayToken(config, totalCents)
      .then((token) => {
        if (token) onToken(token);
      }, onError)
      .finally(() => setSheetOpen(false));
  }

  if (!GooglePayButtonConstants) return null;
  const { Themes, Types } = GooglePayButtonConstants;
  return (
    <GooglePayButton
      allowedPaymentMethods={listAllowedPaymentMethods(config)}
      type={Types.Order}
      theme={isDarkTheme ? Themes.Light : Themes.Dark}
      radius={16}
      disabled={isSheetOpen}
      onPress={openSheet}
      style={styles.button}
    />
  );
}

export function createGooglePay(config: GooglePayConfig): GooglePay {
  return {
    canPay: () => canPayWithGooglePay(config),
    Button: (props) => <NativeButton config={config} {...props} />,
  };
}

const styles = StyleSheet.create({
  // Offsets the 8-point margin that the package puts around the native view.
  button: { width: 'auto', margin: -8 },
});
