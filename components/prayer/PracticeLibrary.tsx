import { router } from 'expo-router';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { useRecord } from '@/hooks/useRecord';
import { dateText } from '@/lib/formats';
import { prayerName, rakahsText } from '@/lib/prayerNames';
import { useDeviceRegion } from '@/providers/DeviceProvider';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { prayerOptionsRecord, sessionsRecord } from '@/src/core/application/prayer/records';
import { findZone, wallClock } from '@/src/core/domain/calendar/zones';
import { optionsToLink } from '@/src/core/domain/prayer/options';
import { lastSession } from '@/src/core/domain/prayer/sessions';
import { TEMPLATE_IDS, type TemplateId } from '@/src/core/domain/prayer/templates';

const UTC = { name: 'UTC', offsetAt: () => 0 };
const PRAYER_ALONE = { mode: 'practice', wudu: false, qibla: false, iqama: false } as const;

export function PracticeLibrary() {
  const t = useT();
  const language = useLanguage();
  const zone = findZone(useDeviceRegion().zoneName ?? '') ?? UTC;
  const [sessions] = useRecord(sessionsRecord);
  const [options] = useRecord(prayerOptionsRecord);

  function lastPractised(prayer: TemplateId) {
    const session = lastSession(sessions, prayer);
    if (!session) return t('prayer.library.never');
    const { date } = wallClock(session.startedAt, zone);
    return t('prayer.library.last', { date: dateText(date, language, 'long') });
  }
  function practise(prayer: TemplateId) {
    const params = optionsToLink({ ...options, ...PRAYER_ALONE, prayer });
    router.navigate({ pathname: '/player', params });
  }

  return (
    <Screen title={t('prayer.library.title')}>
      <Txt tone="muted">{t('prayer.library.intro')}</Txt>
      <Card rows>
        {TEMPLATE_IDS.map((prayer) => (
          <Row
            key={prayer}
            title={`${prayerName(prayer, t)} · ${rakahsText(prayer, t)}`}
            detail={lastPractised(prayer)}
            onPress={() => practise(prayer)}
          />
        ))}
      </Card>
    </Screen>
  );
}
