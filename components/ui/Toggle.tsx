import { View } from 'react-native';

import { Row } from './Row';

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** A row that is a switch as a whole, so the target is the row. */
export function Toggle({ value, onChange, ...row }: Props) {
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={`h-7 w-12 justify-center rounded-full border-2 px-0.5 ${value ? 'items-end border-accent bg-accent' : 'items-start border-outline bg-quiet'} ${row.disabled ? 'opacity-50' : ''}`}
        >
          <View className={`h-5 w-5 rounded-full ${value ? 'bg-onAccent' : 'bg-outline'}`} />
        </View>
      }
    />
  );
}
