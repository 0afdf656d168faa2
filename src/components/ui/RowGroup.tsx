import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** One card around several rows, with a divider between them. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card variant="flush">
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          className={index > 0 ? 'border-t border-border' : 'border-t-0'}
        >
          {child}
        </View>
      ))}
    </Card>
  );
}
