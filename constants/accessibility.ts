import { Platform } from 'react-native';
import type { ViewProps } from 'react-native';

/** Layouts hold up to this text scale. The largest iOS setting is about 3.6. */
export const MAX_FONT_SCALE = 2;

/** iOS has no trait for `tablist` or `tab`. VoiceOver reads the subviews of a `tabbar` as tabs. */
export const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar', collapsable: false } : { role: 'tablist' };
