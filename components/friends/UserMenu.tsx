import type { ReactElement, ReactNode } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import type { UserProfile } from '@/domain/users/userProfile';
import { formatPublicIdLabel } from '@/lib/i18n/friends';

interface UserMenuProps {
  user: UserProfile;
  /** Null entries are omitted. */
  actions: readonly (SheetAction | null)[];
  isOpen: boolean;
  onClose: () => void;
  /** Shown below the actions. */
  children?: ReactNode;
}

export function UserMenu({ user, actions, ...sheetProps }: UserMenuProps): ReactElement {
  return (
    <ActionSheet
      {...sheetProps}
      title={user.nickname}
      subtitle={formatPublicIdLabel(user)}
      actions={actions.filter((action) => action !== null)}
    />
  );
}
