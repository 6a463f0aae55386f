import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { createContext, runInContext } from 'node:vm';
import { transformFileSync } from '@babel/core';
import { build } from 'esbuild';
import { projectPath } from '@/server/platform/paths';

/** The source that the app hands to the extension, as the app's own Babel preset makes it. */
function layoutSource(name) {
  const { code } = transformFileSync(projectPath(`targets/ios/${name}.tsx`), {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', platform: 'ios' },
  });
  const exports = {};
  runInContext(code, createContext({ exports, require: () => ({}) }));
  return exports[name];
}

/** Builds the iOS extension's JavaScript runtime. What `render` gives is the tree that Swift would receive. */
export async function startIosRuntime() {
  await promisify(execFile)(
    process.execPath,
    [projectPath('node_modules/expo-widgets/scripts/build-bundle.mjs')],
    {
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const extension = createContext({});
  runInContext(
    readFileSync(projectPath('node_modules/expo-widgets/bundle/build/ExpoWidgets.bundle'), 'utf8'),
    extension,
  );
  const layouts = {};
  return function render(name, props, environment = {}) {
    extension.__expoWidgetLayout = layouts[name] ??= runInContext(`(${layoutSource(name)})`, extension);
    return JSON.parse(
      JSON.stringify(extension.__expoWidgetRender(JSON.parse(JSON.stringify(props)), environment)),
    );
  };
}

/** What `render` gives is the tree that Android's widget provider would receive. */
export async function startAndroidRuntime() {
  const contents = `export { androidWidget } from './targets/android/AndroidWidget';
    export { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: projectPath('') },
    bundle: true,
    write: false,
    format: 'cjs',
    jsx: 'automatic',
    external: ['react-native'],
    loader: { '.js': 'jsx' },
  });
  const module = {};
  // Building a tree never calls React Native, though the library looks up its native half on loading.
  const absent = { NativeModules: {}, Platform: { select: () => '' }, StyleSheet: { create: () => ({}) } };
  runInContext(outputFiles[0].text, createContext({ module, global: {}, require: () => absent }));
  const { androidWidget, buildWidgetTree } = module.exports;
  return (view, kind, scheme = 'light') =>
    structuredClone(buildWidgetTree(androidWidget(view, kind)[scheme]));
}

export const nodesOf = (tree) =>
  tree ? [tree, ...[tree.children ?? tree.props?.children].flat().flatMap(nodesOf)] : [];

export const textsOf = (tree) => nodesOf(tree).flatMap((node) => node.props?.text || []);
