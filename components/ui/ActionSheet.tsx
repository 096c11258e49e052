import type { ReactElement, ReactNode } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { ListSection } from './ListSection';
import { Sheet } from './Sheet';

export interface SheetAction extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'selection' | 'isDestructive'
> {
  onPress: () => void;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  subtitle?: string;
  maxHeightRatio?: number;
  actions: readonly SheetAction[];
  /** Shown below the actions. */
  children?: ReactNode;
}

/** A menu of actions or choices. It closes before it runs the chosen one. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListSection color="surfaceVariant">
        {actions.map((action) => (
          <ListRow
            key={action.title}
            {...action}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </ListSection>
      {children}
    </Sheet>
  );
}
