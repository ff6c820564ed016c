import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const standInImports = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Production code must not import from dev/ or test/.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns: [standInImports, ...patterns] }] };
}

export default defineConfig(
  { ignores: ['dist', 'coverage', '.data'] },
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  { rules: { eqeqeq: 'error' } },
  {
    files: ['{src,dev,scripts,benchmarks}/**/*.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['src/**/*.ts'], rules: restrictImports() },
  {
    files: ['src/tutor/**/*.ts'],
    rules: restrictImports({
      group: ['**/db/**', '**/modules/**', '**/plugins/**', 'fastify', 'drizzle-orm', 'pg'],
      message: 'src/tutor must not depend on HTTP or the database.',
    }),
  },
  {
    files: ['src/{db,providers}/**/*.ts'],
    rules: restrictImports({
      group: ['**/modules/**', '**/plugins/**'],
      message: 'src/db and src/providers must not import routes, services or plugins.',
    }),
  },
);
