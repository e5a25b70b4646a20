import '../global.css';

import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppStack } from '@/components/navigation/AppStack';
import { AppProviders } from '@/providers/AppProviders';
import { deviceServices } from '@/src/core/infrastructure/services';

void preventAutoHideAsync();

export default function Root() {
  return (
    <AppProviders services={deviceServices}>
      <AppStack />
    </AppProviders>
  );
}
