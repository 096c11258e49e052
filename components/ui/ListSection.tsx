import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { SectionCaption } from './SectionCaption';

interface ListSectionProps {
  caption?: string;
  color?: 'surface' | 'surfaceVariant';
  children: ReactNode;
}

/** A few rows in a card. A virtualized list uses ListCell instead. */
export function ListSection({ caption, color, children }: ListSectionProps): ReactElement {
  return (
    <View>
      {caption !== undefined && <SectionCaption>{caption}</SectionCaption>}
      <Card color={color}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Card>
    </View>
  );
}
