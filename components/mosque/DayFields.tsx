import { useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';

import { DateStepper } from '@/components/times/DateStepper';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { useLargeText } from '@/hooks/useLargeText';
import { dateText } from '@/lib/formats';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import type { DraftDay } from '@/src/core/application/mosque/mosqueRecord';
import { LONGEST_TYPED_TIME, parseTypedTime } from '@/src/core/domain/mosque/typedTime';
import { TIME_NAMES, type TimeName } from '@/src/core/domain/times/names';

interface Props {
  day: DraftDay;
  /** Until then, the field being typed in is not marked. */
  showFaults: boolean;
  onChange(day: DraftDay): void;
  onRemove?(): void;
  /** The keyboard's action key, in the last field. */
  onDone(): void;
}

export function DayFields({ day, showFaults, onChange, onRemove, onDone }: Props) {
  const t = useT();
  const language = useLanguage();
  const inputs = useRef<(TextInput | null)[]>([]);
  const [focused, setFocused] = useState<TimeName>();
  const large = useLargeText();

  const faultOf = (name: TimeName) => {
    if (!day.texts[name].trim() || (name === focused && !showFaults)) return undefined;
    const time = parseTypedTime(day.texts[name]);
    return typeof time === 'string' ? t(`mosque.faults.${time}`) : undefined;
  };

  return (
    <Card role="group" aria-label={dateText(day.date, language, 'long')}>
      <View className="-mx-2 -mt-2">
        <DateStepper date={day.date} onChange={(date) => onChange({ ...day, date })} />
      </View>
      <View className="flex-row flex-wrap gap-3">
        {TIME_NAMES.map((name, index) => {
          const isLast = index === TIME_NAMES.length - 1;
          return (
            <Field
              key={name}
              ref={(input) => {
                inputs.current[index] = input;
              }}
              className={large ? 'w-full' : 'min-w-28 grow basis-2/5'}
              label={t(`common.times.${name}`)}
              value={day.texts[name]}
              error={faultOf(name)}
              maxLength={LONGEST_TYPED_TIME}
              keyboardType="numbers-and-punctuation"
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              returnKeyType={isLast ? 'done' : 'next'}
              submitBehavior="submit"
              blurOnSubmit={false}
              onChangeText={(text) => onChange({ ...day, texts: { ...day.texts, [name]: text } })}
              onFocus={() => setFocused(name)}
              onBlur={() => setFocused(undefined)}
              onSubmitEditing={isLast ? onDone : () => inputs.current[index + 1]?.focus()}
            />
          );
        })}
      </View>
      {onRemove && (
        <Button
          kind="plain"
          icon="trash-2"
          className="-mb-2 self-end"
          label={t('mosque.form.removeDate')}
          onPress={onRemove}
        />
      )}
    </Card>
  );
}
