import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HeaderBlock } from './header-block';
import { Subtitle } from './subtitle';
import { Text } from './text';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, children }: TabHeaderProps) {
  return (
    <HeaderBlock>
      <View>
        <Text role="heading" variant="display">
          {title}
        </Text>
        <Subtitle text={subtitle} numberOfLines={2} />
      </View>
      {children}
    </HeaderBlock>
  );
}
