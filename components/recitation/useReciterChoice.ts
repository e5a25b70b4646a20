import type { ChoiceProps } from '@/components/ui/Choice';
import { useRecord } from '@/hooks/useRecord';
import { useT } from '@/providers/LanguageProvider';
import { reciterRecord } from '@/src/core/application/recitation/reciterRecord';
import { RECITERS, type ReciterId } from '@/src/core/domain/recitation/reciters';

export function useReciterChoice(): ChoiceProps<ReciterId> {
  const t = useT();
  const [value, onChange] = useRecord(reciterRecord);
  const options = RECITERS.map(({ id, name }) => ({ value: id, label: name }));
  return { label: t('recitation.reciter'), options, value, onChange };
}
