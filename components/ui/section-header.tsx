import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { SIZES, SPACING, TYPOGRAPHY } from '@/constants/tokens';

import { Subtitle } from './subtitle';
import { Text } from './text';

/** How far a touch target extends above and below one line of the title. */
const TARGET_OVERFLOW = (SIZES.touchTarget - TYPOGRAPHY.heading.lineHeight) / 2;

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  variant?: 'heading' | 'title';
  /** A `TextButton`, a `Tag` or a count at the right edge. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The title of a block, followed by `SPACING.sm` of space. */
export function SectionHeader({
  title,
  subtitle,
  variant = 'heading',
  trailing,
  style,
}: SectionHeaderProps) {
  const lineHeight = TYPOGRAPHY.heading.lineHeight * useWindowDimensions().fontScale;
  const marginVertical = Math.min(lineHeight - SIZES.touchTarget, 0) / 2;

  return (
    <View style={[styles.header, style]}>
      <View style={styles.labels}>
        <Text role="heading" variant={variant}>
          {title}
        </Text>
        <Subtitle text={subtitle} />
      </View>
      {Boolean(trailing) && <View style={[styles.trailing, { marginVertical }]}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingVertical: TARGET_OVERFLOW,
    marginTop: -TARGET_OVERFLOW,
    marginBottom: SPACING.sm - TARGET_OVERFLOW,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  trailing: { justifyContent: 'center', maxWidth: '100%', minHeight: SIZES.touchTarget },
});
