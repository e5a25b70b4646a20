import type { PropsWithChildren } from 'react';

import type { Services } from '@/src/core/infrastructure/services';

import { DeviceProvider } from './DeviceProvider';
import { DownloadsProvider } from './DownloadsProvider';
import { LanguageProvider } from './LanguageProvider';
import { PaletteProvider } from './PaletteProvider';
import { PlaceProvider } from './PlaceProvider';
import { RemindersProvider } from './RemindersProvider';
import { ServicesProvider } from './ServicesProvider';
import { StoreProvider } from './StoreProvider';
import { TimesProvider } from './TimesProvider';
import { ToastProvider } from './ToastProvider';

const OUTERMOST_FIRST = [
  DeviceProvider,
  StoreProvider,
  LanguageProvider,
  PaletteProvider,
  ToastProvider,
  PlaceProvider,
  TimesProvider,
  RemindersProvider,
  DownloadsProvider,
];

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <ServicesProvider value={services}>
      {OUTERMOST_FIRST.reduceRight(
        (inner, Provider) => (
          <Provider>{inner}</Provider>
        ),
        children,
      )}
    </ServicesProvider>
  );
}
