// Runs `expo prebuild` for both platforms on a copy of the project, and checks what it generates.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";

import { AndroidConfig, IOSConfig } from "expo/config-plugins";

import appJson from "../app.json";
import { ROOT_DIRECTORY } from "./paths";

const PROJECT_SOURCES = [
  "app.config.ts",
  "app.json",
  "assets",
  "modules",
  "package.json",
  "plugins",
  "targets",
];
const FONT_FILES = [
  "Montserrat_400Regular.ttf",
  "Montserrat_600SemiBold.ttf",
  "lucide.ttf",
];
const ANDROID_MAIN = "android/app/src/main";
const { bundleIdentifier } = appJson.expo.ios;

const projectDirectory = mkdtempSync(path.join(tmpdir(), "tended-prebuild-"));

function runInProject(command: string, ...args: string[]): string {
  return execFileSync(command, args, {
    cwd: projectDirectory,
    encoding: "utf8",
    env: { ...process.env, APPLE_TEAM_ID: "ABCDE12345" },
  });
}

function readProjectFile(file: string): string {
  return readFileSync(path.join(projectDirectory, file), "utf8");
}

function assertFileExists(file: string): void {
  assert.ok(
    existsSync(path.join(projectDirectory, file)),
    `${file} is missing`,
  );
}

/** Ignores the whitespace between XML tags. */
function assertFileContains(file: string, expected: string): void {
  const content = readProjectFile(file);
  assert.ok(
    content.replace(/>\s+</g, "><").includes(expected),
    `${file} lacks ${expected}`,
  );
}

function readBuildSettings(targetName: string): Record<string, string> {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
  return IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, {
    targetName,
  })!.buildSettings;
}

async function readAndroidManifest(): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, ANDROID_MAIN, "AndroidManifest.xml"),
  );
}

before(() => {
  for (const source of PROJECT_SOURCES) {
    cpSync(
      path.join(ROOT_DIRECTORY, source),
      path.join(projectDirectory, source),
      { recursive: true },
    );
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, "node_modules"),
    path.join(projectDirectory, "node_modules"),
  );
  runInProject("expo", "prebuild", "--no-install");
});

after(() => rmSync(projectDirectory, { recursive: true }));

test("the iOS app embeds the widget extension and the watch app", () => {
  const projectFile = "ios/Tended.xcodeproj/project.pbxproj";
  assertFileContains(
    projectFile,
    "TendedWidgets.appex in Embed Foundation Extensions",
  );
  assertFileContains(projectFile, "TendedWatch.app in Embed Watch Content");
});

test("the widget extension's identifier is the app's plus one component", () => {
  const settings = readBuildSettings("TendedWidgets");
  assert.equal(
    settings.PRODUCT_BUNDLE_IDENTIFIER,
    `${bundleIdentifier}.widgets`,
  );
});

test("the watch app is the iOS app's companion", () => {
  const settings = readBuildSettings("TendedWatch");
  assert.equal(settings.SDKROOT, "watchos");
  assert.equal(
    settings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier?.replaceAll('"', ""),
    bundleIdentifier,
  );
});

for (const targetName of ["Tended", "TendedWidgets"]) {
  test(`${targetName} has the app group and the keychain group`, () => {
    const { CODE_SIGN_ENTITLEMENTS } = readBuildSettings(targetName);
    const file = `ios/${CODE_SIGN_ENTITLEMENTS?.replaceAll('"', "")}`;
    assertFileContains(
      file,
      `<key>com.apple.security.application-groups</key><array><string>group.${bundleIdentifier}</string>`,
    );
    assertFileContains(
      file,
      `<key>keychain-access-groups</key><array><string>$(AppIdentifierPrefix)${bundleIdentifier}</string>`,
    );
  });
}

test("every target has the fonts that it declares", () => {
  for (const font of FONT_FILES) {
    assertFileContains("targets/widget/Info.plist", font);
    assertFileExists(`targets/widget/Generated/${font}`);
    assertFileContains("targets/watch/Info.plist", font);
    assertFileExists(`targets/watch/App/Generated/${font}`);
    assertFileExists(`${ANDROID_MAIN}/assets/fonts/${font}`);
  }
});

test("autolinking finds the widget bridge module", () => {
  const output = runInProject(
    "expo-modules-autolinking",
    ...["resolve", "--platform", "apple", "--json"],
  );
  assert.match(output, /"WidgetBridgeModule"/);
});

test("the iOS app declares only the expected permissions", () => {
  const infoPlist = readProjectFile("ios/Tended/Info.plist");
  assert.deepEqual(infoPlist.match(/NS\w+(?=UsageDescription)/g)?.sort(), [
    "NSCamera",
    // expo-dev-client adds this one, and removes it from a release build.
    "NSLocalNetwork",
    "NSPhotoLibrary",
  ]);
});

test("the Android app declares both widget receivers, unexported", async () => {
  const { receiver } = AndroidConfig.Manifest.getMainApplicationOrThrow(
    await readAndroidManifest(),
  );
  assert.deepEqual(
    receiver?.map(({ $ }) => [$["android:name"], $["android:exported"]]),
    [
      [".widget.QuickLog", "false"],
      [".widget.RecentActivity", "false"],
    ],
  );
});

for (const name of ["quicklog", "recentactivity"]) {
  test(`the Android widget ${name} updates every 30 minutes`, () => {
    assertFileContains(
      `${ANDROID_MAIN}/res/xml/widgetprovider_${name}.xml`,
      'android:updatePeriodMillis="1800000"',
    );
  });

  test(`the Android widget ${name} has a label in every language`, () => {
    for (const directory of ["values", "values-de", "values-es"]) {
      assertFileContains(
        `${ANDROID_MAIN}/res/${directory}/widget_strings.xml`,
        `<string name="widget_${name}_label">`,
      );
    }
  });
}

test("the Android widget library takes no request code from the clock", () => {
  const source = readFileSync(
    path.join(
      ROOT_DIRECTORY,
      "node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidget.java",
    ),
    "utf8",
  );

  assert.doesNotMatch(source, /currentTimeMillis/);
});

test("the Android app's own manifest requests only the expected permissions", async () => {
  const { manifest } = await readAndroidManifest();
  const permissions = manifest["uses-permission"]
    ?.filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  assert.deepEqual(permissions?.sort(), ["CAMERA", "INTERNET", "VIBRATE"]);
});

test("the iOS app has no remote push entitlement", () => {
  const entitlements = readProjectFile("ios/Tended/Tended.entitlements");

  assert.doesNotMatch(entitlements, /aps-environment/);
});
