import Constants from 'expo-constants';
import { Link } from 'expo-router';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Txt } from '@/components/ui/Txt';
import { useT } from '@/providers/LanguageProvider';
import { CREDITS } from '@/src/data/credits';

export function AboutScreen() {
  const t = useT();
  return (
    <Screen title={t('settings.about.title')}>
      <Card>
        <Txt variant="heading">{`${t('common.appName')} ${Constants.expoConfig?.version ?? ''}`}</Txt>
        <Txt>{t('settings.about.free')}</Txt>
        <Txt variant="small" tone="muted">
          {t('settings.about.authorship')}
        </Txt>
      </Card>
      <Section icon="award" title={t('settings.about.note')}>
        <Card rows>
          {CREDITS.map(({ id, source, links }) => (
            <View key={id} className="gap-0.5 px-4 py-3">
              <Txt className="font-medium">{t(`settings.about.credits.${id}.what`)}</Txt>
              <Txt variant="small">{source}</Txt>
              <Txt variant="small" tone="muted">
                {t(`settings.about.credits.${id}.terms`)}
              </Txt>
              {links.map((link) => (
                <Link key={link} href={`https://${link}`} target="_blank" asChild>
                  <Pressable className="min-h-11 justify-center active:opacity-60">
                    <Txt variant="small" tone="accent" className="underline">
                      {/* Lets a line end after a slash. */}
                      {link.replace(/\//g, '/\u200b')}
                    </Txt>
                  </Pressable>
                </Link>
              ))}
            </View>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
