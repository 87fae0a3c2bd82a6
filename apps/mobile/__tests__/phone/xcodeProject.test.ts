import { parse } from '@bacons/xcode/json';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { version } from '../../package.json';
import { fonts } from '../../src/theme/tokens';

const IOS = join(__dirname, '../../ios');
const read = path => readFileSync(join(IOS, path), 'utf8');
const missing = paths => paths.filter(path => !existsSync(join(IOS, path)));

const { objects, rootObject } = parse(read('Fudemichi.xcodeproj/project.pbxproj'));

/** Each file under a group, as its id and its path from ios/. Built products are left out. */
function filesUnder(id, folder) {
  const { path = '', children, sourceTree } = objects[id];
  if (sourceTree !== '<group>' || path === 'Pods') return [];
  return (
    children?.flatMap(child => filesUnder(child, join(folder, path))) ?? [[id, join(folder, path)]]
  );
}

const paths = new Map(filesUnder(objects[rootObject].mainGroup, ''));

function inTarget(name, phaseKind) {
  const target = Object.values(objects).find(object => object.productName === name);
  const phase = target.buildPhases.map(id => objects[id]).find(({ isa }) => isa === phaseKind);
  return phase.files.map(id => paths.get(objects[id].fileRef)).sort();
}

function onDisk(folder, pattern) {
  const names = readdirSync(join(IOS, folder), { recursive: true });
  return names
    .filter(name => pattern.test(name))
    .map(name => join(folder, name))
    .sort();
}

describe.each(['Fudemichi', 'FudemichiWatch'])('the %s target', target => {
  test('compiles every source in its folder, and no other', () => {
    expect(inTarget(target, 'PBXSourcesBuildPhase')).toEqual(onDisk(target, /\.(swift|mm?)$/));
  });

  test('ships every resource in its folder', () => {
    expect(inTarget(target, 'PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining(onDisk(target, /\.(xcassets|storyboard|xcprivacy)$/)),
    );
  });

  test('has every picture that its asset catalogue names', () => {
    const pictures = onDisk(target, /Contents\.json$/).flatMap(contents => {
      const { images = [] } = JSON.parse(read(contents));
      return images.map(({ filename }) => join(dirname(contents), filename));
    });

    expect(missing(pictures)).toEqual([]);
  });
});

test('the phone app ships the dictionary and the fonts', () => {
  expect(inTarget('Fudemichi', 'PBXResourcesBuildPhase')).toEqual(
    expect.arrayContaining([
      '../../../data/build/dictionary.sqlite',
      ...onDisk('../assets/fonts', /./),
    ]),
  );
});

test('every file that the project names exists', () => {
  expect(missing([...paths.values()])).toEqual([]);
});

test('every id in the project leads to an object', () => {
  const ids = JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g);

  expect(ids.filter(id => !objects[id])).toEqual([]);
});

test.each(Object.values(fonts))('the theme’s font %s is shipped and declared', font => {
  const shipped = inTarget('Fudemichi', 'PBXResourcesBuildPhase').map(path => basename(path));

  expect(shipped).toContain(`${font}.otf`);
  expect(read('Fudemichi/Info.plist')).toContain(`<string>${font}.otf</string>`);
});

test('the project has the version of the package', () => {
  expect(read('Project.xcconfig')).toContain(`MARKETING_VERSION = ${version}\n`);
});
