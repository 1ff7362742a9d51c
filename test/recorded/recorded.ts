import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

function locate(...parts) {
  const folder = process.env.RECORDED_DIR;
  if (!folder) throw new Error('Set RECORDED_DIR to a folder of recorded replies.');
  return path.resolve(folder, ...parts);
}

export const listRecorded = (service) => readdirSync(locate(service));
export const readRecorded = (...parts) => readFileSync(locate(...parts), 'utf8');
export const readExpected = () => JSON.parse(readRecorded('expected.json'));
