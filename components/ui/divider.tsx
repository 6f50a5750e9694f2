import { Divider as PaperDivider } from 'react-native-paper';

import { SPACING } from '@/constants/tokens';

interface DividerProps {
  /** The margin above and below the line. */
  spacing?: number;
}

export function Divider({ spacing = SPACING.md }: DividerProps) {
  return <PaperDivider bold style={{ marginVertical: spacing }} />;
}
