/** Builds the Android and iOS release bundles into build/, compiles them with hermesc, and checks their contents. */

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 5_000_000;
const HERMESC_BY_SYSTEM = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_SYSTEM[process.platform]}`;

function runCommand(command, commandArguments) {
    execFileSync(command, commandArguments, { stdio: 'inherit' });
}

function listDevelopmentSources(sourceMapPath) {
    const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
    return sources.filter((source) => /^(dev|e2e|test)\b/.test(path.relative('.', source)));
}

for (const platform of ['android', 'ios']) {
    const outputDirectory = `build/${platform}`;
    const bundlePath = `${outputDirectory}/index.bundle`;
    mkdirSync(outputDirectory, { recursive: true });
    runCommand('react-native', [
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        '--entry-file=index.js',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
        `--assets-dest=${outputDirectory}`
    ]);
    // With -output-source-map, debug information goes to the map instead of the bytecode, as in a store build.
    runCommand(HERMESC_PATH, [
        '-O',
        '-w',
        '-emit-binary',
        '-output-source-map',
        '-out',
        `${bundlePath}.hbc`,
        bundlePath
    ]);

    assert.deepEqual(listDevelopmentSources(`${bundlePath}.map`), [], `${bundlePath} contains development code`);
    const bundleBytes = statSync(bundlePath).size;
    assert.ok(
        bundleBytes < MAX_BUNDLE_BYTES,
        `${bundlePath} has ${bundleBytes} bytes; the limit is ${MAX_BUNDLE_BYTES}`
    );
    console.log(`${platform}: ${bundleBytes} bytes of JavaScript, ${statSync(`${bundlePath}.hbc`).size} of bytecode`);
}
