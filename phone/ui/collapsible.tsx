import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { Icon } from './icon.tsx';
import { Stack } from './layout.tsx';
import { ListRow } from './list-row.tsx';
import { SPACING } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface CollapsibleProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** A row that expands to show `children`. */
export function Collapsible({ children, ...rowProps }: CollapsibleProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Stack gap="none">
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          {...rowProps}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted" size={20} />}
        />
      </Touchable>
      {isExpanded && (
        <Stack gap="sm" style={{ paddingBottom: SPACING.md }}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}
