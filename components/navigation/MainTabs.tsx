import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { useT } from '@/providers/LanguageProvider';
import { usePalette } from '@/providers/PaletteProvider';

import { ScreenFailure } from './ScreenFailure';

const TABS = [
  { route: 'index', name: 'today', icon: 'sun' },
  { route: 'pray', name: 'pray', icon: undefined },
  { route: 'quran', name: 'quran', icon: 'book-open' },
  { route: 'learn', name: 'learn', icon: 'help-circle' },
  { route: 'settings', name: 'settings', icon: 'settings' },
] as const;

const MIHRAB =
  'M4 22V12c0-5 5-6.5 8-10 3 3.5 8 5 8 10v10zM9 22v-7c0-2 2-3 3-4.5 1 1.5 3 2.5 3 4.5v7';

type TabButtonProps = (typeof TABS)[number] &
  Pick<BottomTabBarProps, 'navigation'> & { chosen: boolean };

const TabButton = memo(function TabButton({
  route,
  name,
  icon,
  chosen,
  navigation,
}: TabButtonProps) {
  const t = useT();
  const palette = usePalette();
  const tone = chosen ? 'accent' : 'muted';
  return (
    <Pressable
      key={route}
      role="tab"
      aria-selected={chosen}
      onPress={() => navigation.navigate(route)}
      className="min-w-14 grow items-center gap-0.5 pb-1.5 pt-2 active:opacity-60"
    >
      <View
        className={`h-8 w-12 items-center justify-center rounded-full ${chosen ? 'bg-wash' : 'bg-transparent'}`}
      >
        {icon ? (
          <Icon name={icon} size={22} tone={tone} />
        ) : (
          <Svg width={22} height={22} viewBox="0 0 24 24">
            <Path
              d={MIHRAB}
              fill="none"
              stroke={palette[tone]}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          </Svg>
        )}
      </View>
      {/* Five labels can't grow side by side; the system's tab bars fix theirs too. */}
      <Txt
        variant="custom"
        tone={tone}
        allowFontScaling={false}
        className={`text-[11px] ${chosen ? 'font-bold' : 'font-medium'}`}
      >
        {t(`common.tabs.${name}`)}
      </Txt>
    </Pressable>
  );
});

function TabStrip({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View className="bg-page">
      <View
        className="rounded-t-2xl border border-b-0 border-line bg-card"
        style={{ paddingBottom: Math.max(insets.bottom, 4) }}
      >
        <View role="tablist" className="w-full max-w-page flex-row self-center px-1">
          {TABS.map((tab) => (
            <TabButton
              key={tab.route}
              {...tab}
              chosen={state.routes[state.index]?.name === tab.route}
              navigation={navigation}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

export function MainTabs() {
  return (
    <Tabs
      tabBar={(props) => <TabStrip {...props} />}
      screenOptions={{ headerShown: false }}
      unstable_screenErrorBoundary={ScreenFailure}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
