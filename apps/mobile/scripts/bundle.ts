/** Makes the iOS and Android release bundles in dist/, and compiles them as a store build does. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';

const APP = join(__dirname, '..');
const REACT_NATIVE = dirname(require.resolve('react-native/package.json'));
const HERMES = dirname(require.resolve('hermes-compiler/package.json', { paths: [REACT_NATIVE] }));

const HERMESC_BY_MACHINE: Record<string, string | undefined> = {
  'darwin arm64': 'osx-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'linux x64': 'linux64-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};

function run(command: string, ...commandArguments: string[]): void {
  execFileSync(command, commandArguments, { cwd: APP, stdio: 'inherit' });
}

function sizeOf(file: string): string {
  return `${(statSync(file).size / 1e6).toFixed(1)} MB`;
}

function bundle(platform: string): string {
  const folder = join(APP, 'dist', platform);
  const script = join(folder, 'main.js');
  mkdirSync(folder, { recursive: true });
  run(
    process.execPath,
    join(REACT_NATIVE, 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
    `--assets-dest=${folder}`,
  );
  return script;
}

function refuseStandIns(script: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${script}.map`, 'utf8'));
  const standIns = sources.filter(source => /^(dev|test)[\\/]/.test(relative(APP, source)));
  if (standIns.length > 0) throw new Error(`A release must not hold ${standIns.join(', ')}`);
}

/** Says how large the bytecode is, or why there is none. */
function compile(script: string): string {
  const machine = `${process.platform} ${process.arch}`;
  const hermesc = HERMESC_BY_MACHINE[machine];
  if (!hermesc) return `not compiled, as there is no hermesc for ${machine}`;

  const bytecode = join(dirname(script), 'main.hbc');
  run(join(HERMES, 'hermesc', hermesc), '-emit-binary', '-O', '-w', '-out', bytecode, script);
  return `${sizeOf(bytecode)} of bytecode`;
}

// In turn, since the two runs share NativeWind's cache of styles.
const sizes = ['ios', 'android'].map(platform => {
  const script = bundle(platform);
  refuseStandIns(script);
  return `${platform}: ${sizeOf(script)} of JavaScript, ${compile(script)}`;
});
console.log(sizes.join('\n'));
