import { describe, expect, it } from 'vitest';
import { html } from '../../src/web/html';

describe('html', () => {
  it('escapes interpolated text', () => {
    expect(html`<p>${`<a href="x">O'Neil & co`}</p>`.markup).toBe(
      '<p>&lt;a href=&quot;x&quot;&gt;O&#39;Neil &amp; co</p>',
    );
  });

  it('keeps nested markup and drops absent values', () => {
    expect(html`<p>${[html`<b>1</b>`, null, undefined, false, 0]}</p>`.markup).toBe(
      '<p><b>1</b>0</p>',
    );
  });
});
