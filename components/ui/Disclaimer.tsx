import { useT } from '@/providers/LanguageProvider';

import { Banner } from './Banner';

export function Disclaimer() {
  const t = useT();
  return <Banner title={t('common.disclaimer.title')} message={t('common.disclaimer.text')} />;
}
