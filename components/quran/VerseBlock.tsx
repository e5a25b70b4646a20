import { memo } from 'react';
import { Platform, TouchableWithoutFeedback, View, type TextProps } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Txt } from '@/components/ui/Txt';
import { useQuranTranslation } from '@/hooks/useQuranTranslation';
import { useVerseBookmark } from '@/hooks/useVerseBookmark';
import { useT } from '@/providers/LanguageProvider';
import { verseReference, withPausesJoined, type VerseText } from '@/src/core/domain/quran/verses';

interface Props {
  verse: VerseText;
  reciting: boolean;
  onActions(verse: VerseText): void;
}

const spokenIn = (language: string) =>
  (Platform.OS === 'web' ? { lang: language } : { accessibilityLanguage: language }) as TextProps;

function Mark({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={icon} size={16} tone="accent" />
    </View>
  );
}

/** Its height depends on its text alone, so a bookmark or the recitation moves nothing. */
export const VerseBlock = memo(function VerseBlock({ verse, reciting, onActions }: Props) {
  const t = useT();
  const { language } = useQuranTranslation();
  const bookmark = useVerseBookmark(verse);
  const reference = verseReference(verse);
  const showActions = () => onActions(verse);
  return (
    // Screen readers and keyboards reach the same actions through the button.
    <TouchableWithoutFeedback
      accessible={false}
      focusable={false}
      // On web the list's own scrolling would cancel the press, and Pressable cannot refuse that.
      rejectResponderTermination={Platform.OS === 'web'}
      onLongPress={showActions}
    >
      <View
        testID={`verse-${reference}`}
        className={`select-none border-b border-line px-4 pb-5 ${reciting ? 'bg-wash' : 'bg-page'}`}
      >
        <View className="flex-row items-center gap-2">
          <Txt variant="label" tone="accent" figures>
            {reference}
          </Txt>
          {bookmark && <Mark icon="bookmark" label={t('quran.verse.bookmarked')} />}
          {reciting && <Mark icon="volume-2" label={t('quran.verse.reciting')} />}
          <IconButton
            icon="more-horizontal"
            tone="muted"
            label={t('quran.verse.actions', { verse: reference })}
            className="-mr-2 ml-auto"
            onPress={showActions}
          />
        </View>
        <ArabicText size={30} className="pt-2">
          {withPausesJoined(verse.arabic)}
        </ArabicText>
        <Txt variant="custom" className="pt-3 text-lg" {...spokenIn(language)}>
          {verse.translation}
        </Txt>
      </View>
    </TouchableWithoutFeedback>
  );
});
