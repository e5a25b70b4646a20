import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useT } from '@/providers/LanguageProvider';
import { useReminders } from '@/providers/RemindersProvider';
import { useServices } from '@/providers/ServicesProvider';

/** The app cannot tell whether the system holds reminders back, so it points to where to look. */
export function DeliveryHelp() {
  const t = useT();
  const { systemPages } = useServices().notifier;
  const { openSystemPage } = useReminders();
  if (systemPages.length === 0) return null;

  return (
    <Section icon="help-circle" title={t('reminders.help.title')}>
      <Card rows>
        {systemPages.map((page) => (
          <Row
            key={page}
            title={t(`reminders.help.${page}.title`)}
            detail={t(`reminders.help.${page}.text`)}
            accessibilityHint={t('reminders.openSettings')}
            trailing={<Icon name="external-link" tone="muted" />}
            onPress={() => openSystemPage(page)}
          />
        ))}
      </Card>
    </Section>
  );
}
