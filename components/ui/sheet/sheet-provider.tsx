import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useId, useState } from 'react';
import type { Dispatch, PropsWithChildren, SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { useRequiredContext } from '@/contexts/required-context';

interface SheetStack {
  /** The open sheets, with the top one last. */
  sheetIds: string[];
  setSheetIds: Dispatch<SetStateAction<string[]>>;
}

const SheetStackContext = createContext<SheetStack | null>(null);

/** Renders the open sheets over `children`. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [sheetIds, setSheetIds] = useState<string[]>([]);

  return (
    <SheetStackContext value={{ sheetIds, setSheetIds }}>
      <BottomSheetModalProvider>
        <CoverableView isCovered={sheetIds.length > 0} style={styles.screens}>
          {children}
        </CoverableView>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

/** Keeps the calling sheet on the stack while it is mounted. */
export function useSheetStack(): { isCovered: boolean } {
  const { sheetIds, setSheetIds } = useRequiredContext(SheetStackContext, 'SheetProvider');
  const sheetId = useId();

  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [setSheetIds, sheetId]);

  return { isCovered: sheetIds.slice(0, -1).includes(sheetId) };
}

/** Hidden from TalkBack while `isCovered`, because Android has no `accessibilityViewIsModal`. */
export function CoverableView({ isCovered, ...viewProps }: ViewProps & { isCovered: boolean }) {
  return (
    <View
      {...viewProps}
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
    />
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
