import { memo } from 'react';
import { View } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { Card } from '@/components/ui/Card';
import { Txt } from '@/components/ui/Txt';
import { linesOf } from '@/lib/phraseLines';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { BASMALA, type PhraseKey } from '@/src/core/domain/prayer/phrases';
import type { Voice } from '@/src/core/domain/prayer/steps';

interface Props {
  phrase: PhraseKey;
  /** Given for an ayah, which is highlighted among the others. */
  voice?: Voice;
}

export const PhraseCard = memo(function PhraseCard({ phrase, voice }: Props) {
  const t = useT();
  const script = useLanguage() === 'ru' ? 'cyrillic' : 'latin';
  return (
    <>
      <Card rows aria-current>
        {linesOf(phrase).map((line, i) => (
          <View key={i} className={`gap-1 px-3 pb-3 pt-1 ${voice ? 'bg-wash' : 'bg-card'}`}>
            <ArabicText testID="arabic" size={26} centred>
              {line.arabic}
            </ArabicText>
            <Txt variant="strong" tone="accent" className="text-center">
              {line[script]}
            </Txt>
            <Txt variant="small" tone="muted" className="text-center">
              {t(`prayer.meanings.${line.meaning}`)}
            </Txt>
          </View>
        ))}
      </Card>
      {phrase === BASMALA && voice === 'aloud' && (
        <Txt variant="caption" tone="muted" className="text-center">
          {t('prayer.player.basmalaNote')}
        </Txt>
      )}
    </>
  );
});
