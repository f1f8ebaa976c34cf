import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';

import { Divider } from './Divider';

/** Renders a divider between each pair of children. */
export function DividedRows({ children }: PropsWithChildren): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}
