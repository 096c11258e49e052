import { type ReactElement, useState } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { ListRow } from '@/components/ui/ListRow';
import type { IconName } from '@/constants/icons';

interface ChoiceRowProps<Value> {
  title: string;
  icon: IconName;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A setting that shows its value, and opens a sheet of the alternatives. */
export function ChoiceRow<Value>({
  title,
  icon,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={title}
        actions={options.map((option) => ({
          title: option.label,
          icon: option.icon,
          selection: { role: 'radio', isSelected: option.value === value },
          onPress: () => onChange(option.value),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
