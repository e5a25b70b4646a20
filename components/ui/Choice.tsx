import { Fragment } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Row';
import { Txt } from './Txt';

interface ChoiceOption<T> {
  value: T;
  label: string;
  detail?: string;
  /** A heading above each run of options that share it. */
  group?: string;
}

export interface ChoiceProps<T> {
  label: string;
  options: readonly ChoiceOption<T>[];
  value: T;
  onChange(value: NoInfer<T>): void;
}

/** A list from which one is chosen. */
export function Choice<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>) {
  return (
    <View role="radiogroup" aria-label={label} className="gap-1">
      {options.map((option, index) => {
        const chosen = option.value === value;
        return (
          <Fragment key={option.value}>
            {option.group !== options[index - 1]?.group && (
              <Txt variant="label" tone="muted" className="px-4 pb-1 pt-3">
                {option.group}
              </Txt>
            )}
            <Row
              role="radio"
              aria-checked={chosen}
              title={option.label}
              detail={option.detail}
              tone={chosen ? 'accent' : 'ink'}
              className={`rounded-lg ${chosen ? 'bg-wash' : 'bg-transparent'}`}
              trailing={
                <Icon
                  name={chosen ? 'check-circle' : 'circle'}
                  tone={chosen ? 'accent' : 'muted'}
                />
              }
              onPress={() => onChange(option.value)}
            />
          </Fragment>
        );
      })}
    </View>
  );
}
