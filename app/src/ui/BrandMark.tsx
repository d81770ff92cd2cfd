import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import brandMark from '../../assets/brand-mark.svg';
import { useColors } from './theme';

export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <Image
      source={brandMark}
      alt=""
      tintColor={useColors().brand}
      style={{ width: size, height: size }}
    />
  );
}
