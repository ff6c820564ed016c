import type { Config } from 'tailwindcss';

import rootConfig from '../tailwind.config';

export default {
  ...rootConfig,
  content: { relative: true, files: rootConfig.content.files.map((pattern) => `../${pattern}`) },
} satisfies Config;
