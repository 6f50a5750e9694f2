import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/use-theme';

/** Absolutely positioned at the top of a sheet. */
export function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    position: 'absolute',
    top: SPACING.sm,
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.handle,
  },
}));
