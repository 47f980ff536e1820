// What can be checked of android/ and ios/ without their SDKs.
const {spawnSync} = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {XMLParser, XMLValidator} = require('fast-xml-parser');
const {name, displayName} = require('../app.json');
const {dependencies} = require('../package.json');

const inApp = (...parts) => path.join(__dirname, '..', ...parts);
const read = file => fs.readFileSync(inApp(file), 'utf8');
const filesIn = folder => fs.readdirSync(inApp(folder), {recursive: true});
const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);
const readXml = file =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(read(file));

const MAIN = 'android/app/src/main';
const IOS = 'ios/PhysioBooking';
const {manifest} = readXml(`${MAIN}/AndroidManifest.xml`);
const gradle = read('android/app/build.gradle');
const plist = read(`${IOS}/Info.plist`);
const xcode = read(`${IOS}.xcodeproj/project.pbxproj`);
const appDelegate = read(`${IOS}/AppDelegate.swift`);
const sceneDelegate = read(`${IOS}/SceneDelegate.swift`);
const activityCode = read(`${MAIN}/java/app/physiobooking/MainActivity.kt`);
const plistText = key =>
  plist.match(`<key>${key}</key>\\s*(?:<array>\\s*)?<string>(.*)<`)?.[1];

const libraries = Object.keys(dependencies)
  .filter(library => library !== 'react-native')
  .map(library => `../node_modules/${library}`)
  .filter(folder => fs.existsSync(inApp(folder, 'android')));

test('every XML file is well formed, and every resource that one names exists', () => {
  const android = filesIn(MAIN).map(file => `${MAIN}/${file}`);
  const xml = android.filter(file => file.endsWith('.xml'));
  const apple = [`${IOS}/Info.plist`, `${IOS}/PrivacyInfo.xcprivacy`];
  for (const file of [...xml, ...apple])
    expect([file, XMLValidator.validate(read(file))]).toEqual([file, true]);

  const named = [
    ...captures(xml.map(read).join(), /"@((?:drawable|mipmap|xml)\/\w+)"/g),
    ...captures(read('src/lib/push/index.ts'), /smallIcon: '(\w+)'/g).map(
      icon => `drawable/${icon}`,
    ),
    // AppCompat brings those that start with abc_.
  ].filter(resource => !resource.includes('/abc_'));
  const present = filesIn(`${MAIN}/res`).map(file =>
    file.replace(/-[\w-]+\//, '/').replace(/\.\w+$/, ''),
  );
  expect(present).toEqual(expect.arrayContaining(named));
});

test("both systems have the app's names, fonts and link", () => {
  expect(read(`${MAIN}/res/values/strings.xml`)).toContain(`>${displayName}<`);
  expect(plistText('CFBundleDisplayName')).toBe(displayName);
  expect(sceneDelegate).toContain(`withModuleName: "${name}"`);
  expect(activityCode).toContain(`= "${name}"`);

  const fonts = filesIn('src/assets/fonts').filter(file => /\.ttf$/.test(file));
  expect(captures(plist, /<string>(.*\.ttf)</g).sort()).toEqual(fonts);
  for (const font of fonts) expect(xcode).toContain(`${font} in Resources */,`);

  const {activity} = manifest.application;
  expect(activity.launchMode).toBe('singleTask');
  expect(activity['intent-filter']).toContainEqual(
    expect.objectContaining({data: {scheme: 'physiobooking'}}),
  );
  expect(plistText('CFBundleURLSchemes')).toBe('physiobooking');
});

test('on iOS the window belongs to a scene, which passes on links, warm and cold', () => {
  expect(plistText('UISceneDelegateClassName')).toBe(
    '$(PRODUCT_MODULE_NAME).SceneDelegate',
  );
  for (const file of filesIn(IOS).filter(it => it.endsWith('.swift')))
    expect(xcode).toContain(`${file} in Sources */,`);
  expect(appDelegate).not.toContain('UIWindow(');
  expect(sceneDelegate).toContain('UIWindow(windowScene:');
  expect(sceneDelegate).toMatch(/openURLContexts[^}]*RCTLinkingManager/);
  expect(sceneDelegate).toContain('properties["openingLink"] =');
  // react-native-blob-util shows the calendar file from the app delegate's window.
  expect(sceneDelegate).toContain('appDelegate.window = window');
});

test('iOS may wake the app for a refresh, and starts the JavaScript without a scene', () => {
  expect(plistText('UIBackgroundModes')).toBe('fetch');
  expect(plistText('BGTaskSchedulerPermittedIdentifiers')).toBe(
    'com.transistorsoft.fetch',
  );
  // The selector's parts, as React Native declares them and as Swift labels them.
  expect(
    read(
      '../node_modules/react-native/Libraries/AppDelegate/RCTRootViewFactory.h',
    ),
  ).toMatch(
    /initializeReactHostWithLaunchOptions:.*\s+bundleConfiguration:.*\s+devMenuConfiguration:/,
  );
  expect(appDelegate).toMatch(
    /initializeReactHost\(\s+launchOptions:.*\s+bundleConfiguration:.*\s+devMenuConfiguration:/,
  );
});

test("every pod's target is raised after React Native has raised its own", () => {
  const podfile = read('ios/Podfile');
  expect(podfile).toMatch(/pods_project\.targets[^]*min_ios_version_supported/);
  expect(podfile).toMatch(
    /react_native_post_install\([^)]*\)\s+raise_deployment_targets\(installer\)/,
  );
});

test("Android's activity keeps a new link, and drops one that it is given again", () => {
  expect(activityCode).toMatch(/onNewIntent\(.*\{\s+setIntent\(intent\)/);
  expect(activityCode).toMatch(
    /LAUNCHED_FROM_HISTORY[^]*savedInstanceState != null[^]*intent\.data = null[^]*super\.onCreate/,
  );
});

test('the names of what libraries leave in the cache are still theirs', () => {
  const swept = read('src/lib/leftovers/index.ts');
  const SOURCES = {
    rn_image_picker_lib_temp_:
      'react-native-image-picker/android/src/main/java/com/imagepicker/Utils.java',
    'rnfb-form-tmp':
      'react-native-blob-util/android/src/main/java/com/ReactNativeBlobUtil/ReactNativeBlobUtilBody.java',
    thumbnails:
      'react-native-create-thumbnail/android/src/main/java/com/createthumbnail/CreateThumbnailModule.java',
  };
  for (const [prefix, file] of Object.entries(SOURCES)) {
    expect(swept).toContain(`'${prefix}'`);
    expect(read(`../node_modules/${file}`)).toContain(`${prefix}"`);
  }
});

test('Hermes is the version whose cache of offsets `check:hermes` has tried', () => {
  expect(
    read('../node_modules/react-native/sdks/.hermesv1version').trim(),
  ).toBe('hermes-v250829098.0.17');
});

test("Android's permissions, with those that libraries merge in, are the ones that the app needs", () => {
  const own = manifest['uses-permission'];
  const merged = libraries
    .map(folder => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter(file => fs.existsSync(inApp(file)))
    .flatMap(file => readXml(file).manifest['uses-permission'] ?? []);
  const granted = new Set([...own, ...merged].map(entry => entry.name));
  for (const entry of own)
    if (entry.node === 'remove') granted.delete(entry.name);
  expect([...granted].map(full => full.split('.').pop()).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'DOWNLOAD_WITHOUT_NOTIFICATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'WAKE_LOCK',
  ]);
});

test('each iOS permission handler has its usage text', () => {
  const [handlers] = captures(read('ios/Podfile'), /setup_permissions(.*)/g);
  for (const handler of captures(handlers, /'(\w+)'/g))
    expect(plistText(`NS${handler}UsageDescription`)).toMatch(/\w.*\.$/);
  // With this key, the geolocation library asks to follow the user always.
  expect(plistText('NSLocationAlwaysUsageDescription')).toBeUndefined();
});

test("health data stays out of both systems' backups and transfers", () => {
  const {allowBackup, dataExtractionRules} = manifest.application;
  expect(allowBackup).toBe('false');
  const rules = readXml(`${MAIN}/res/${dataExtractionRules.slice(1)}.xml`);
  for (const way of ['cloud-backup', 'device-transfer']) {
    const {exclude} = rules['data-extraction-rules'][way];
    expect(exclude.map(rule => rule.domain)).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
    );
  }
  expect(appDelegate).toMatch(/-> Bool \{\s+keepDataOutOfBackups\(\)/);
});

test('a release has no debug key and no plain HTTP, and stops without an https server', () => {
  expect(gradle).not.toMatch(/signingConfigs\.debug|debug\.keystore/);
  // React Native's Gradle plugin makes this false in a release.
  expect(manifest.application.usesCleartextTraffic).toBe(
    '${usesCleartextTraffic}',
  );
  expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);

  for (const build of [gradle, xcode])
    expect(build).toContain('scripts/check-release.mjs');
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'physio-'));
  const exitCodes = ['', 'http://a.test', 'https://a.test'].map(serverUrl => {
    const file = path.join(folder, 'app.json');
    fs.writeFileSync(file, JSON.stringify({serverUrl}));
    const script = inApp('scripts/check-release.mjs');
    return spawnSync(process.execPath, [script, file]).status;
  });
  fs.rmSync(folder, {recursive: true});
  expect(exitCodes).toEqual([1, 1, 0]);
});

test('each iOS module provider that a library declares is implemented', () => {
  const broken = libraries.flatMap(folder => {
    const {codegenConfig} = JSON.parse(read(`${folder}/package.json`));
    const providers = Object.values(codegenConfig?.ios?.modulesProvider ?? {});
    if (providers.length === 0) return [];
    const sources = filesIn(folder)
      .filter(file => file.endsWith('.mm'))
      .map(file => read(`${folder}/${file}`))
      .filter(source => source.includes('getTurboModule:'));
    return providers.filter(
      provider =>
        !sources.some(source => source.match(`@implementation ${provider}\\b`)),
    );
  });
  expect(broken).toEqual([]);
});
