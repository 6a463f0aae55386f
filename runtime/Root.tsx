import { ExpoRoot } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { AppContext, type App } from '@/state/app';
import { CrashScreen } from '@/ui/chrome/CrashScreen';
import { loadFonts } from './fonts';

const routes = require.context('../app');

/** Holds the splash screen until storage and fonts are read, so that the first frame is the real one. */
export function Root({ openApp }: { openApp(): Promise<App> }) {
  const [app, setApp] = useState<App | 'opening' | 'failed'>('opening');
  const open = useCallback(
    () =>
      Promise.all([openApp(), loadFonts()]).then(
        ([opened]) => setApp(opened),
        (error) => {
          console.error(error);
          setApp('failed');
        },
      ),
    [openApp],
  );
  useEffect(() => void open(), [open]);
  useEffect(() => {
    if (app !== 'opening') hideSplash();
  }, [app]);

  if (app === 'opening') return null;
  if (app === 'failed') return <CrashScreen retry={open} />;
  return (
    <AppContext value={app}>
      <ExpoRoot context={routes} />
    </AppContext>
  );
}
