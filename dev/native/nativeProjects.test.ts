import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { codegenConfig, version } from '../../package.json';
import { parseShortcutLink } from '../../src/screens/shortcuts/parseShortcutLink';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const ANDROID_MAIN = 'android/app/src/main';

function readText(filePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
}

/** Returns the paths below `directory`, relative to it, that match `pattern`. */
function listPaths(directory: string, pattern: RegExp): string[] {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory), {
    recursive: true,
    encoding: 'utf8',
  }).filter(filePath => pattern.test(filePath));
}

/** Returns the first group of each match. */
function findAll(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), match => match[1]);
}

describe('the iOS project', () => {
  const project = readText('ios/Kithbook.xcodeproj/project.pbxproj');
  const infoPlist = readText('ios/Kithbook/Info.plist');

  function getObject(id: string): string {
    return findAll(project, new RegExp(`^\\t\\t${id} (.*)$`, 'gm'))[0];
  }

  /** Follows each entry of a build phase through its build file to the path of its file reference. */
  function getPhasePaths(phase: string): string[] {
    const [entries] = findAll(
      project,
      new RegExp(`isa = PBX${phase}BuildPhase;[^(]*\\(([^)]*)\\)`, 'g'),
    );
    return findAll(entries, /(\w{24}) \/\*/g)
      .flatMap(id => findAll(getObject(id), /fileRef = (\w+)/g))
      .flatMap(id => findAll(getObject(id), /path = "?([^";]+)/g))
      .sort();
  }

  test('compiles every source file', () => {
    const sourcePaths = listPaths('ios/Kithbook', /\.(swift|mm?)$/);

    expect(getPhasePaths('Sources')).toEqual(
      sourcePaths.map(sourcePath => `Kithbook/${sourcePath}`).sort(),
    );
  });

  test('bundles the label font, the images and the privacy manifest', () => {
    const resourcePaths = getPhasePaths('Resources').filter(resourcePath =>
      existsSync(path.join(PROJECT_DIRECTORY, 'ios', resourcePath)),
    );

    expect(resourcePaths.map(filePath => path.basename(filePath))).toEqual([
      'Inter_400Regular.ttf',
      'Images.xcassets',
      'PrivacyInfo.xcprivacy',
    ]);
  });

  test.each(Object.values(codegenConfig.ios.modulesProvider))(
    'implements the module %s',
    className => {
      expect(readText(`ios/Kithbook/Modules/${className}.mm`)).toContain(
        `@implementation ${className}`,
      );
    },
  );

  test('has the version of package.json', () => {
    expect(findAll(project, /MARKETING_VERSION = (.*);/g)).toEqual([
      version,
      version,
    ]);
  });

  test('allows no cleartext traffic', () => {
    expect(infoPlist).not.toMatch(/<key>NSAllows\w+<\/key>\s*<true\/>/);
  });

  test('declares no tracking', () => {
    expect(readText('ios/Kithbook/PrivacyInfo.xcprivacy')).toMatch(
      /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
    );
  });
});

describe('the Android project', () => {
  const manifest = readText(`${ANDROID_MAIN}/AndroidManifest.xml`);
  const sourcePaths = listPaths(ANDROID_MAIN, /\.kt$/);

  test.each(sourcePaths)('has %s in the directory of its package', filePath => {
    const source = readText(`${ANDROID_MAIN}/${filePath}`);
    const [packageName] = findAll(source, /^package (.*)$/gm);

    expect(path.dirname(filePath)).toBe(
      path.join('java', ...packageName.split('.')),
    );
  });

  test('declares every activity', () => {
    const classNames = findAll(manifest, /android:name="\.(?:\w+\.)?(\w+)"/g);

    expect(classNames.sort()).toEqual(
      sourcePaths
        .map(filePath => path.basename(filePath, '.kt'))
        .filter(name => /(Activity|Application)$/.test(name))
        .sort(),
    );
  });

  test('defines every resource that it refers to', () => {
    const texts = listPaths(ANDROID_MAIN, /\.(kt|xml)$/)
      // This file of the React Native template refers to AppCompat's resources.
      .filter(filePath => !filePath.includes('rn_edit_text_material'))
      .map(filePath => readText(`${ANDROID_MAIN}/${filePath}`))
      .join('\n');
    const definedNames = [
      ...listPaths(`${ANDROID_MAIN}/res`, /\.xml$/).map(filePath =>
        path.basename(filePath, '.xml'),
      ),
      ...findAll(texts, /(?:<\w+ name="|@\+id\/)(\w+)/g),
    ];
    const usedNames = findAll(texts, /(?:[">]@\w+\/|[^.\w]R\.\w+\.)(\w+)/g);

    expect(definedNames).toEqual(expect.arrayContaining(usedNames));
  });

  test('requests only the permissions that it uses', () => {
    expect(findAll(manifest, /android\.permission\.(\w+)" \/>/g)).toEqual([
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'READ_CONTACTS',
    ]);
  });
});

test.each([
  'ios/Kithbook/Info.plist',
  'ios/Kithbook/Shortcuts/ContactIntents.swift',
  `${ANDROID_MAIN}/res/xml/shortcuts.xml`,
  `${ANDROID_MAIN}/java/app/kithbook/shortcuts/ShortcutContact.kt`,
])('the app understands each link in %s', filePath => {
  const links = findAll(readText(filePath), /(kithbook:\/\/[^"<]+)/g);

  expect(links).not.toEqual([]);
  expect(links.map(parseShortcutLink)).not.toContain(null);
});
