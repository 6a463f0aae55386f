export { AppFrame as default } from '@/ui/chrome/AppFrame';
export { CrashScreen as ErrorBoundary } from '@/ui/chrome/CrashScreen';
