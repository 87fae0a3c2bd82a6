import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Command, Port } from './ports';
import type { Vector } from './vectors';

function outputOf([program, ...args]: Command, cwd: string, input = ''): string {
  const options = { cwd, input, encoding: 'utf8', maxBuffer: Infinity } as const;
  const { error, status, stdout, stderr } = spawnSync(program, args, options);
  if (error && 'code' in error && error.code === 'ENOENT') {
    throw new Error(`could not find ${program} on PATH`);
  }
  if (status !== 0) throw new Error(`${program} failed\n${stderr || error}`);
  return stdout;
}

/** Compiles a port and plays it the vectors. Throws at its first departure from them. */
export function checkPort(port: Port, vectors: Vector[]): void {
  const folder = mkdtempSync(join(tmpdir(), 'watch-check-'));
  try {
    outputOf(port.compile, folder);
    const commands = vectors.map(({ command }) => `${command}\n`).join('');
    const states = outputOf(port.run, folder, commands).split(/\r?\n/);
    vectors.forEach(({ literal, command, state }, i) => {
      if (states[i] === state) return;
      throw new Error(
        `differs in ${literal}\nafter: ${command}\nphone: ${state}\nwatch: ${states[i]}`,
      );
    });
  } finally {
    rmSync(folder, { recursive: true });
  }
}
