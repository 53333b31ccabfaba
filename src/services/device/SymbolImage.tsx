import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import type { SymbolImageProps } from '../Services';

export function SymbolImage({ name, size, color }: SymbolImageProps): ReactElement {
  return <SymbolView name={name} size={size} tintColor={color} resizeMode="scaleAspectFit" />;
}
