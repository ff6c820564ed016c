import { expect, test } from '@playwright/test';

import { listLayoutFaults } from '../support/layout-faults';

const ELLIPSIS = 'width: 40px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis';

const FAULTY_PAGES = [
  { html: '', fault: 'blank: the screen has no text' },
  { html: `<p style="${ELLIPSIS}">uno dos tres</p>`, fault: 'truncated: "uno dos tres"' },
  {
    html: '<input style="width: 40px" placeholder="uno dos tres">',
    fault: 'truncated: "uno dos tres"',
  },
  { html: '<p style="height: 8px; overflow: hidden">uno</p>', fault: 'overflowing: "uno"' },
  { html: '<p style="width: 9px; background: gold">uno</p>', fault: 'overflowing: "uno"' },
  {
    html: '<p style="width: 40px; overflow-wrap: anywhere">matemáticas</p>',
    fault: 'split across lines: "matemáticas"',
  },
  {
    html: '<div>uno</div><div style="margin-top: -12px">dos</div>',
    fault: 'overlapping: "uno" and "dos"',
  },
  { html: '<p>tabs.history</p>', fault: 'untranslated: "tabs.history"' },
  { html: '<p>Next step</p>', fault: 'untranslated: "Next step"' },
  { html: '<p>Hola, {{name}}</p>', fault: 'untranslated: "Hola, {{name}}"' },
];

test('the layout check reports each kind of fault', async ({ page }) => {
  for (const { html, fault } of FAULTY_PAGES) {
    await page.setContent(html);
    expect.soft(await listLayoutFaults(page, 'es'), html).toEqual([fault]);
  }
});

test('the layout check accepts text that scrolls behind a footer', async ({ page }) => {
  await page.setContent(
    '<div style="height: 20px; overflow: auto">uno<br>dos</div><div>tres</div>',
  );

  expect(await listLayoutFaults(page, 'es')).toEqual([]);
});
