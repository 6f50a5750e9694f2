import { useWindowDimensions } from 'react-native';

/** The window size divided by `fontScale`, so one breakpoint covers small screens and large text. */
export function useScaledWindowSize() {
  const { width, height, fontScale } = useWindowDimensions();
  return { width: width / fontScale, height: height / fontScale };
}
