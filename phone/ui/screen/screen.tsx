import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Frame, type FrameProps } from './frame.tsx';
import { useScrollProps } from './use-scroll-props.tsx';

interface ScreenProps extends FrameProps {
  onRefresh?: () => Promise<unknown>;
}

/** A scrolling screen. One that shows a query's data is a `QueryScreen` or a `ListScreen`. */
export function Screen({ onRefresh, children, ...frameProps }: ScreenProps): ReactNode {
  const scrollProps = useScrollProps('md', onRefresh);
  return (
    <Frame {...frameProps}>
      <ScrollView {...scrollProps}>{children}</ScrollView>
    </Frame>
  );
}
