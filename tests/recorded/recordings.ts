import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const recording = (path: string) => readFileSync(join(process.env.RECORDINGS_DIR, path));

export const openMeteoRecording = (name: string) =>
  JSON.parse(recording(`open-meteo/${name}.json`).toString());
