import which from 'which';

export function findChromium(): string | undefined {
  const names = [process.env.CHROMIUM_BIN || [], 'chromium', 'chromium-browser', 'google-chrome'].flat();
  return names.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null);
}
