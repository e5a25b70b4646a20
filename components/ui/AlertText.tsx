import type { ComponentProps } from 'react';

import { useAlertSpoken } from '@/hooks/useSpoken';

import { Txt } from './Txt';

/** A line that a screen reader says as soon as it appears, such as a field's error. */
export function AlertText(props: ComponentProps<typeof Txt> & { children: string }) {
  useAlertSpoken(props.children);
  return <Txt role="alert" variant="small" tone="danger" {...props} />;
}
