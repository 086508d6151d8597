// Usage: tsx test/release/checkExport.ts <export directory with source maps>
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Literals that occur only in fakes and sample data. */
const DEVELOPMENT_STRINGS = ['injected by shouldFailToOpen', 'parkward-preview.db', 'CV-7K42-9QX'];

const exportDirectory = process.argv[2];
const readExportFile = (filePath: string) => readFileSync(path.join(exportDirectory, filePath));
const { fileMetadata } = JSON.parse(readExportFile('metadata.json').toString());

for (const platform of ['ios', 'android']) {
    const bundlePath = fileMetadata[platform].bundle;
    const bytecode = readExportFile(bundlePath);
    const { sources } = JSON.parse(readExportFile(`${bundlePath}.map`).toString());

    assert.equal(path.extname(bundlePath), '.hbc');
    assert.ok(sources.includes('/src/App.tsx'), `${bundlePath}.map lacks /src/App.tsx`);
    assert.deepEqual(
        sources.filter((source: string) => /^\/(dev|test|bench)\//.test(source)),
        [],
    );
    assert.deepEqual(
        DEVELOPMENT_STRINGS.filter((text) => bytecode.includes(text)),
        [],
    );
    console.log(`${platform}: ${bytecode.length} bytes of Hermes bytecode, no development code`);
}
