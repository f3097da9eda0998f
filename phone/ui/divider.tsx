import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme.ts';

export const Divider = memo(function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.line }} />;
});
