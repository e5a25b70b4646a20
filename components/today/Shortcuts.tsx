import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { useLargeText } from '@/hooks/useLargeText';
import { useT } from '@/providers/LanguageProvider';
import type { CivilDate } from '@/src/core/domain/calendar/civilDate';

export function Shortcuts({ date }: { date: CivilDate }) {
  const t = useT();
  const large = useLargeText();
  const shortcuts = [
    { name: 'qibla', icon: 'compass', href: '/qibla' },
    { name: 'month', icon: 'calendar', href: `/month?date=${date}` },
    { name: 'mosque', icon: 'sliders', href: '/mosque' },
  ] as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      {shortcuts.map(({ name, icon, href }) => (
        <Pressable
          key={name}
          role="button"
          onPress={() => router.push(href)}
          className={`items-center gap-1 rounded-lg border border-line bg-card px-1 py-2.5 active:opacity-60 ${large ? 'w-full' : 'flex-1'}`}
        >
          <Icon name={icon} size={22} tone="accent" />
          <Txt variant="caption" className="text-center font-semibold">
            {t(`today.shortcuts.${name}`)}
          </Txt>
        </Pressable>
      ))}
    </View>
  );
}
