import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const EXPORT_DIRECTORY = 'dist/native/_expo/static/js';

export interface NativeBundle {
  platform: string;
  bytecode: Buffer;
  /** The path of every bundled module, from the project's root. */
  sourcePaths: string[];
}

/** Reads the iOS and Android bundles that `npm run export:native` wrote. */
export function readNativeBundles(): NativeBundle[] {
  return ['ios', 'android'].map((platform) => {
    const directory = join(EXPORT_DIRECTORY, platform);
    const name = readdirSync(directory).find((fileName) => fileName.endsWith('.hbc'));
    if (!name) throw new Error(`No .hbc file in directory=${directory}`);
    const path = join(directory, name);
    const { sources } = JSON.parse(readFileSync(`${path}.map`, 'utf8')) as { sources: string[] };
    return { platform, bytecode: readFileSync(path), sourcePaths: sources };
  });
}
