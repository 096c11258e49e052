import { Portal } from '@gorhom/portal';
import { Fragment, type ReactElement, type ReactNode, useId } from 'react';

/** Renders `children` above every screen. */
export function Overlay({ children }: { children: ReactNode }): ReactElement {
  // The portal host lists its nodes without keys, so removing one would hand its state to the next.
  const key = useId();
  return (
    <Portal>
      <Fragment key={key}>{children}</Fragment>
    </Portal>
  );
}
