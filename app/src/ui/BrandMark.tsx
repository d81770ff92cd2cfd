import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import brandMark from '../../assets/brand-mark.svg';
import { useColors } from './theme';

export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Image
        source={brandMark}
        alt=""
        tintColor={useColors().brand}
        style={{ width: size, height: size }}
      />
    </View>
  );
}
