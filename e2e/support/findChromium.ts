import which from 'which';

export function findChromium(): string {
  const command = process.env.CHROMIUM_PATH ?? 'chromium';
  const executablePath = which.sync(command, {nothrow: true});
  if (executablePath === null) {
    console.error(
      `Chromium was not found at "${command}": install it, or set CHROMIUM_PATH.`,
    );
    process.exit(1);
  }
  return executablePath;
}
