export { OwnerLayout as default } from '@/navigation/owner-layout';
export { CrashScreen as ErrorBoundary } from '@/screens/crash-screen';

// A screen opened by a link has the tabs beneath it to go back to.
export const unstable_settings = { anchor: '(tabs)' };
