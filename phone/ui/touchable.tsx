import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import { MIN_TARGET_SIZE } from './theme.ts';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
}

/** The base of every control: a button role, the minimum target height and a pressed state. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [{ minHeight: MIN_TARGET_SIZE }, style, pressed && { opacity: 0.6 }]}
      {...props}
    />
  );
}
