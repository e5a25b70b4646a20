import { Pressable, View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { useTextScale } from '@/hooks/useTextScale';
import { prayerName, rakahsText } from '@/lib/prayerNames';
import { useT } from '@/providers/LanguageProvider';
import { TEMPLATE_IDS, type TemplateId } from '@/src/core/domain/prayer/templates';

interface Props {
  value: TemplateId;
  onChange(value: TemplateId): void;
}

export function PrayerGrid({ value, onChange }: Props) {
  const t = useT();
  const scale = useTextScale();
  return (
    <View
      role="radiogroup"
      aria-label={t('prayer.hub.prayer')}
      className="flex-row flex-wrap gap-2"
    >
      {TEMPLATE_IDS.map((id) => {
        const chosen = id === value;
        return (
          <Pressable
            key={id}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(id)}
            style={{ flexBasis: `${Math.min(100, 31 * scale)}%` }}
            className={`min-h-16 grow items-center justify-center rounded-lg border p-2 active:opacity-70 ${chosen ? 'border-accent bg-accent' : 'border-line bg-card'}`}
          >
            <Txt variant="strong" tone={chosen ? 'onAccent' : 'ink'}>
              {prayerName(id, t)}
            </Txt>
            <Txt variant="caption" tone={chosen ? 'onAccent' : 'muted'}>
              {rakahsText(id, t)}
            </Txt>
          </Pressable>
        );
      })}
    </View>
  );
}
