export { TimesSettingsScreen as default } from '@/components/settings/TimesSettingsScreen';
