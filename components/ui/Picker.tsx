import { useState } from 'react';

import { Choice, type ChoiceProps } from './Choice';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Txt } from './Txt';

interface Props<T> extends ChoiceProps<T> {
  icon?: IconName;
  /** Shown above the options. */
  note?: string;
  /** Shown in the row, under the choice. */
  remark?: string;
}

/** A row that shows the choice and opens a sheet to change it. */
export function Picker<T extends string | number>({
  icon,
  note,
  remark,
  onChange,
  ...choice
}: Props<T>) {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  return (
    <>
      <Row
        icon={icon}
        title={choice.label}
        detail={[chosen?.label, remark].filter(Boolean).join('\n')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={choice.label} onClose={() => setOpen(false)}>
        {note ? (
          <Txt variant="small" tone="muted">
            {note}
          </Txt>
        ) : null}
        <Choice
          {...choice}
          onChange={(value) => {
            onChange(value);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
