export { OwnerLayout as default } from '@/navigation/owner-layout';

// A screen opened by a link has the tabs beneath it to go back to.
export const unstable_settings = { anchor: '(tabs)' };
