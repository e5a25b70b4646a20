import { decimalText } from '@/lib/formats';
import type { Translate } from '@/locales/translator';
import type { Language } from '@/src/core/domain/language';

/** In megabytes, and never "0 MB" for a file that exists. */
export const sizeText = (bytes: number, language: Language, t: Translate) =>
  t('recitation.megabytes', { value: decimalText(Math.max(0.1, bytes / 1e6), language) });
