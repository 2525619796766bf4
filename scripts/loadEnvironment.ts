import {existsSync} from 'node:fs';
import path from 'node:path';

export const rootDirectory = path.resolve(__dirname, '..');

/** Fills `process.env` from `.env`, then `.env.example`; a value that is already set wins. */
export function loadEnvironment(): void {
  ['.env', '.env.example']
    .map(fileName => path.join(rootDirectory, fileName))
    .filter(filePath => existsSync(filePath))
    .forEach(filePath => process.loadEnvFile(filePath));
}
