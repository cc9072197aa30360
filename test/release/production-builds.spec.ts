// Needs the output of `build`, `build:dev-web` and the app's `build:native`.
import assert from "node:assert/strict";
import { test } from "node:test";
import { ERROR_MESSAGES } from "@roundbook/domain/errors";
import { listMarkers, readFiles } from "./support/dev-markers.ts";

const BUILD_DIRECTORIES = {
  "web bundle": ["apps/mobile/dist"],
  "iOS bundle": ["apps/mobile/dist-native/_expo/static/js/ios"],
  "Android bundle": ["apps/mobile/dist-native/_expo/static/js/android"],
  "server build": ["apps/backend/dist", "packages/domain/dist"],
};

const markers = listMarkers("dev");

function readBuild(directories: string[]) {
  return directories.flatMap((directory) => readFiles(directory, /\.(js|hbc|html|json)$/)).join("");
}

function findMarkers(build: string) {
  return markers.filter((marker) => build.includes(marker));
}

test("the search finds the stand-ins in the export of the dev entry", () => {
  const foundMarkers = findMarkers(readBuild(["dev/mobile/dist"]));
  for (const expected of ["socketPushChannel", "getDevServerUrl"]) {
    assert.ok(foundMarkers.includes(expected), expected);
  }
});

for (const [buildName, directories] of Object.entries(BUILD_DIRECTORIES)) {
  test(`the ${buildName} holds nothing from dev/`, () => {
    const build = readBuild(directories);
    assert.ok(
      build.includes(ERROR_MESSAGES.company_not_found),
      "the build's strings are searchable",
    );
    assert.ok(build.includes("ERROR_MESSAGES"), "the build's exported names are searchable");
    assert.deepEqual(findMarkers(build), []);
  });
}

test("the server build imports no development or test tooling", () => {
  const toolingImports = readBuild(BUILD_DIRECTORIES["server build"]).match(
    /"(\.\.\/)+(dev|bench|test|testing)\/.*"/g,
  );
  assert.equal(toolingImports, null);
});
