import { Image } from 'expo-image';
import { View } from 'react-native';

import { ILLUSTRATIONS } from '@/constants/illustrations';
import type { IllustrationName } from '@/constants/illustrations';

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

export function Illustration({ name, size }: IllustrationProps) {
  return (
    <View aria-hidden>
      <Image
        source={ILLUSTRATIONS[name]}
        contentFit="contain"
        style={{ width: size, height: size }}
      />
    </View>
  );
}
