import { Pressable, View } from 'react-native';

import type { ChoiceProps } from './Choice';
import { Txt } from './Txt';

/** Two to four short options side by side; they wrap when the labels need the room. */
export function Segmented<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-2xl border border-line bg-quiet p-1"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={`min-h-11 min-w-11 max-w-full grow items-center justify-center rounded-2xl px-3 py-1 active:opacity-70 ${chosen ? 'bg-accent' : 'bg-transparent'}`}
          >
            <Txt variant="label" tone={chosen ? 'onAccent' : 'muted'} className="text-center">
              {option.label}
            </Txt>
          </Pressable>
        );
      })}
    </View>
  );
}
