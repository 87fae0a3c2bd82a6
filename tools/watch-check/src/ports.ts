import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const APP = join(__dirname, '../../../apps/mobile');
const WEAR = join(APP, 'android/wear/src/main/java/app/fudemichi/wear');
const WATCH = join(APP, 'ios/FudemichiWatch');
const RUNNERS = join(__dirname, '../runners');

export type Command = [program: string, ...args: string[]];

/** Both commands are run in an empty folder. */
export interface Port {
  compile: Command;
  run: Command;
}

function swiftFilesIn(folder: string): string[] {
  return readdirSync(folder)
    .filter(name => name.endsWith('.swift'))
    .map(name => join(folder, name));
}

/** The study code imports no platform either, so it is compiled too, which checks its types. */
export const PORTS: Record<string, Port> = {
  kotlin: {
    compile: [
      'kotlinc',
      join(WEAR, 'judge'),
      join(WEAR, 'study'),
      join(RUNNERS, 'Main.kt'),
      '-include-runtime',
      '-d',
      'judge.jar',
    ],
    run: ['java', '-jar', 'judge.jar'],
  },
  swift: {
    compile: [
      'swiftc',
      ...swiftFilesIn(join(WATCH, 'Judge')),
      ...swiftFilesIn(join(WATCH, 'Study')),
      join(RUNNERS, 'main.swift'),
      '-whole-module-optimization',
      '-O',
      '-o',
      'judge',
    ],
    run: ['./judge'],
  },
};
