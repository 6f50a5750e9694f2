import arrowLeftIcon from '@iconify-icons/mdi/arrow-left';
import magnifyIcon from '@iconify-icons/mdi/magnify';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import { HeaderBlock } from '@/components/ui/header-block';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/use-theme';

import { MenuOfflineBanner } from './menu-offline-banner';

/** The scroll distance over which the background, and then the title, fades in. */
const FADE_DISTANCE = 40;

interface RestaurantHeaderProps {
  title: string;
  scrollOffset: SharedValue<number>;
  /** The scroll offset at which the background is opaque. */
  collapseOffset: number;
  isCollapsed: boolean;
  categoryBar: ReactNode;
  /** Undefined while there is no menu to search. */
  onSearch: (() => void) | undefined;
  /** Measures the header without `categoryBar`. */
  onLayout: ViewProps['onLayout'];
}

/** Transparent over the photo, and opaque once the photo has scrolled away. */
export function RestaurantHeader({
  title,
  scrollOffset,
  collapseOffset,
  isCollapsed,
  categoryBar,
  onSearch,
  onLayout,
}: RestaurantHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const backgroundStyle = useFadeInStyle(scrollOffset, collapseOffset);
  const titleStyle = useFadeInStyle(scrollOffset, collapseOffset + 1.5 * FADE_DISTANCE);
  // The banner starts at the bottom of the photo and scrolls up into the header.
  const bannerStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(collapseOffset - scrollOffset.get(), 0) }],
  }));
  const variant = isCollapsed ? 'fill' : 'floating';

  return (
    <View style={styles.header}>
      <HeaderBlock onLayout={onLayout} style={styles.toolbar}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]} />
        <View style={styles.row}>
          <IconButton
            icon={arrowLeftIcon}
            aria-label="Back"
            variant={variant}
            onPress={navigation.goBack}
          />
          <Animated.View aria-hidden style={[styles.title, titleStyle]}>
            <Text variant="heading" align="center" numberOfLines={1}>
              {title}
            </Text>
          </Animated.View>
          {onSearch && (
            <IconButton
              icon={magnifyIcon}
              aria-label="Search the menu"
              variant={variant}
              onPress={onSearch}
            />
          )}
        </View>
        <MenuOfflineBanner style={bannerStyle} />
      </HeaderBlock>
      {categoryBar && (
        <View style={styles.barBackdrop}>
          <View style={styles.bar}>{categoryBar}</View>
        </View>
      )}
    </View>
  );
}

function useFadeInStyle(scrollOffset: SharedValue<number>, endOffset: number) {
  return useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [endOffset - FADE_DISTANCE, endOffset],
      [0, 1],
      'clamp',
    ),
  }));
}

const useStyles = createThemedStyles((colors) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  toolbar: { paddingBottom: SPACING.sm, backgroundColor: colors.transparent },
  background: { backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  barBackdrop: { backgroundColor: colors.canvas },
  bar: {
    overflow: 'hidden',
    borderBottomLeftRadius: RADII.block,
    borderBottomRightRadius: RADII.block,
    backgroundColor: colors.surface,
  },
}));
