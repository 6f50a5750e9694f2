import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

/** The default export of an `@iconify-icons/mdi/*` module: one SVG path on a 24 by 24 grid. */
export interface IconSource {
  body: string;
}

const PATH_DATA_PATTERN = / d="([^"]+)"/;

/** Also Paper's `settings.icon`, so a Paper component takes an icon's `body` as its name. */
export function renderSvgIcon({
  name,
  color,
  size,
}: {
  name: string;
  color?: string;
  size: number;
}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={styles.icon}>
      <Path d={PATH_DATA_PATTERN.exec(name)?.[1]} fill={color} />
    </Svg>
  );
}

interface IconProps {
  icon: IconSource;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon, size = 22, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return renderSvgIcon({ name: icon.body, color: colors[color], size });
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
