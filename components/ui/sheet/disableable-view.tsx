import { useImperativeHandle, useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

export interface DisableableViewHandle {
  disable(): void;
}

interface DisableableViewProps {
  children: ReactNode;
  ref: Ref<DisableableViewHandle>;
}

/** Ignores input after `disable()`, for portal content that outlives the owner of its props. */
export function DisableableView({ children, ref }: DisableableViewProps) {
  const [isDisabled, setIsDisabled] = useState(false);
  useImperativeHandle(ref, () => ({ disable: () => setIsDisabled(true) }), []);

  return (
    <View aria-hidden={isDisabled} style={[styles.view, isDisabled && styles.disabled]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  disabled: { pointerEvents: 'none' },
});
