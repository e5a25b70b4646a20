import type { Translate } from '@/locales/translator';
import { TEMPLATES, type TemplateId } from '@/src/core/domain/prayer/templates';

export function prayerName(id: TemplateId, t: Translate) {
  if (id === 'witr1' || id === 'witr3') return t('prayer.names.witr');
  return id === 'shafa' ? t('prayer.names.shafa') : t(`common.times.${id}`);
}

export const rakahsText = (id: TemplateId, t: Translate) =>
  t('prayer.rakahs', { count: TEMPLATES[id].rakahs });
