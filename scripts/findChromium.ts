import which from 'which';

/** The headless shell comes first, because it runs the browser tests in two thirds of the time. */
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Returns the browser's path, or exits with a message that says how to provide one. */
export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (executablePath) return executablePath;
  console.error(
    `Chromium was not found as ${commands.join(' or ')}. Install it, or set CHROMIUM_PATH to its executable.`,
  );
  return process.exit(1);
}
