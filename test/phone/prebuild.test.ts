import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { WIDGET_NAMES } from '@/core/widgets/payload';
import { runExpo } from '@/scripts/export-app';
import { projectPath } from '@/server/platform/paths';

describe('the native projects', () => {
  const project = mkdtempSync(join(tmpdir(), 'petrel-prebuild-'));
  const read = (path) => readFileSync(join(project, path), 'utf8');
  const keysOf = (plist) => read(plist).match(/(?<=<key>)[^<]+/g);

  beforeAll(async () => {
    for (const path of ['app.json', 'package.json', 'assets'])
      cpSync(projectPath(path), join(project, path), { recursive: true });
    symlinkSync(projectPath('node_modules'), join(project, 'node_modules'));
    await runExpo(project, ['prebuild', '--no-install']);
  }, 300_000);
  afterAll(() => rmSync(project, { recursive: true }));

  it('have a widget target with every widget and the Live Activity', () => {
    expect(read('ios/Petrel.xcodeproj/project.pbxproj')).toContain('app.petrel.weather.widgets');
    for (const name of [...Object.values(WIDGET_NAMES), 'WidgetLiveActivity']) {
      expect(read('ios/ExpoWidgetsTarget/index.swift')).toContain(`${name}()`);
    }
    expect(keysOf('ios/Petrel/Info.plist')).toContain('NSSupportsLiveActivities');
  });

  it('share one app group, and are entitled to push and time-sensitive alerts', () => {
    const app = 'ios/Petrel/Petrel.entitlements';
    expect(keysOf(app).sort()).toEqual([
      'aps-environment',
      'com.apple.developer.usernotifications.time-sensitive',
      'com.apple.security.application-groups',
    ]);
    for (const file of [app, 'ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements']) {
      expect(read(file)).toContain('<string>group.app.petrel.weather</string>');
    }
  });

  it('ask iOS for location while in use, and for nothing else', () => {
    // The development client adds the local network, and a build phase takes it out of a release.
    expect(keysOf('ios/Petrel/Info.plist').filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
    expect(read('ios/Petrel.xcodeproj/project.pbxproj')).toContain('Strip Local Network Keys');
    expect(read('ios/Petrel/Info.plist')).not.toContain('<string>location</string>');
  });

  it('ask Android only for what Petrel uses, and declare its widgets', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    const asked = manifest
      .match(/<uses-permission[^>]+/g)
      .filter((tag) => !tag.includes('tools:node="remove"'))
      .map((tag) => /permission\.(\w+)/.exec(tag)[1]);
    expect(asked).toEqual(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'VIBRATE']);
    expect(manifest.match(/(?<=\.widget\.)Petrel\w+/g)).toEqual([WIDGET_NAMES.small, WIDGET_NAMES.medium]);
    expect(manifest).toContain('@drawable/notification_icon');
  });
});

describe("Petrel's own native modules", () => {
  it.each([
    ['apple', ['StoreBillingModule']],
    ['android', ['app.petrel.billing.StoreBillingModule', 'app.petrel.ongoing.OngoingNotificationModule']],
  ])('are linked on %s', async (platform, modules) => {
    const { stdout } = await promisify(execFile)(projectPath('node_modules/.bin/expo-modules-autolinking'), [
      'resolve',
      '--platform',
      platform,
      '--json',
    ]);
    for (const name of modules) expect(stdout).toContain(`"${name}"`);
  });

  registerDynamicLanguage({ swift, kt: kotlin });
  const sources = readdirSync(projectPath('modules'), { recursive: true }).filter((file) =>
    /\.(swift|kt)$/.test(file),
  );

  it.each(sources)('%s is free of syntax errors', (file) => {
    const tree = parse(file.split('.').at(-1), readFileSync(projectPath(`modules/${file}`), 'utf8')).root();
    expect(tree.children().length).toBeGreaterThan(1);
    expect(tree.findAll({ rule: { kind: 'ERROR' } }).map((node) => node.text())).toEqual([]);
  });
});
