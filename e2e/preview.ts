import { accessSync, constants } from 'node:fs';
import path from 'node:path';

const PORT = 8090;
const BROWSER_COMMANDS = ['chromium', 'chromium-browser'];

function isExecutable(filePath) {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

function findChromium() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    BROWSER_COMMANDS.map((command) => path.join(directory, command)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(isExecutable);
  if (!executablePath) {
    throw new Error('chromium is not on PATH; set CHROMIUM_PATH to its executable');
  }
  return executablePath;
}

/** Serves dev/dist, unless PREVIEW_URL names a running `npm run dev`. */
export const previewConfig = {
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npx sirv dev/dist --single --quiet --port ${PORT}`,
        cwd: path.resolve(__dirname, '..'),
        port: PORT,
      },
};
