import '../global.css';

import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppStack } from '@/components/navigation/AppStack';
import { useIconFont } from '@/components/ui/Icon';
import { AppProviders } from '@/providers/AppProviders';
import { deviceServices } from '@/src/core/infrastructure/services';

export { StartFailure as ErrorBoundary } from '@/components/navigation/StartFailure';

void preventAutoHideAsync();

export default function Root() {
  // Loads beside the stored data. An icon drawn any sooner would be drawn twice.
  const iconsReady = useIconFont();
  return <AppProviders services={deviceServices}>{iconsReady && <AppStack />}</AppProviders>;
}
