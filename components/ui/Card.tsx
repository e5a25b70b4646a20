import { Children } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  /** Children are rows: no padding, and a line between them. */
  rows?: boolean;
}

export function Card({ rows, className = '', children, ...rest }: Props) {
  return (
    <View
      className={`overflow-hidden rounded-lg border border-line bg-card ${rows ? '' : 'gap-3 p-4'} ${className}`}
      {...rest}
    >
      {rows
        ? Children.map(
            children,
            // The line above the first row lies under the card's own border.
            (row) => row && <View className="-mt-px border-t border-line">{row}</View>,
          )
        : children}
    </View>
  );
}
