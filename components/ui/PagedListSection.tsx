import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from './ListRow';
import { ListSection } from './ListSection';

const PAGE_SIZE = 20;

interface PagedListSectionProps extends ComponentProps<typeof ListSection> {
  children: ReactElement[];
}

/** Mounts its rows a page at a time, where a virtualized list cannot be nested: in a sheet or another list. */
export function PagedListSection({ children, ...sectionProps }: PagedListSectionProps): ReactElement {
  const { t } = useTranslation();
  const [mountedCount, setMountedCount] = useState(PAGE_SIZE);
  return (
    <ListSection {...sectionProps}>
      {children.slice(0, mountedCount)}
      {children.length > mountedCount && (
        <ListRow
          icon="chevron-down"
          title={t('actions.showMore')}
          onPress={() => setMountedCount(mountedCount + PAGE_SIZE)}
        />
      )}
    </ListSection>
  );
}
