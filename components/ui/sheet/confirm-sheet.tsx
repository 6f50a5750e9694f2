import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import type { IconSource } from '@/components/ui/icon';
import { IconCircle } from '@/components/ui/icon-circle';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/tokens';

import { SheetFrame } from './sheet-frame';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  icon?: IconSource;
  /** Details between the message and the buttons. */
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
  /** Shows a spinner in the confirm button and blocks closing. */
  isBusy?: boolean;
  /** Does not close the sheet. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  icon,
  children,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  if (!isOpen) return null;

  function requestClose() {
    if (!isBusy) onClose();
  }

  return (
    <SheetFrame
      title={title}
      isSwipeEnabled={!isBusy}
      onRequestClose={requestClose}
      contentStyle={styles.content}
      footer={
        <View style={styles.buttons}>
          <Button
            label={confirmLabel}

            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isBusy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" isDisabled={isBusy} onPress={onClose} />
        </View>
      }
    >
      {icon && <IconCircle icon={icon} tone={isDestructive ? 'error' : 'primary'} />}
      <View style={styles.labels}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      {children}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 28 },
  labels: { gap: SPACING.xs },
  buttons: { gap: SPACING.md },
});
