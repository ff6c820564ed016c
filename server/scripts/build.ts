/**
 * Compiles src/ to dist/ file by file. The tree is unchanged, so worker files and data files are
 * found relative to `import.meta.url` exactly as in development.
 */
import { cp, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { build, type Plugin } from 'esbuild';

const sourceDirectory = path.resolve(import.meta.dirname, '../src');
const outputDirectory = path.resolve(import.meta.dirname, '../dist');

/** Node's ES module loader needs the extensions and `index` names that the source omits. */
const explicitImportPaths: Plugin = {
  name: 'explicit-import-paths',
  setup(pluginBuild) {
    pluginBuild.onResolve(
      { filter: /^\./ },
      async ({ path: specifier, resolveDir, kind, pluginData }) => {
        if (pluginData?.isNested) return undefined;
        const resolved = await pluginBuild.resolve(specifier, {
          resolveDir,
          kind,
          pluginData: { isNested: true },
        });
        if (!resolved.path.endsWith('.ts')) return resolved;
        const relativePath = path.relative(resolveDir, resolved.path).replaceAll(path.sep, '/');
        return { path: `./${relativePath.replace(/\.ts$/, '.js')}`, external: true };
      },
    );
  },
};

const sourcePaths = await readdir(sourceDirectory, { recursive: true });
await rm(outputDirectory, { recursive: true, force: true });
await cp(sourceDirectory, outputDirectory, {
  recursive: true,
  filter: (source) => !source.endsWith('.ts'),
});
await build({
  entryPoints: sourcePaths
    .filter((sourcePath) => sourcePath.endsWith('.ts') && !sourcePath.endsWith('.d.ts'))
    .map((sourcePath) => path.join(sourceDirectory, sourcePath)),
  outbase: sourceDirectory,
  outdir: outputDirectory,
  bundle: true,
  packages: 'external',
  plugins: [explicitImportPaths],
  platform: 'node',
  target: 'node20',
  format: 'esm',
  charset: 'utf8',
  sourcemap: true,
  logLevel: 'warning',
});
