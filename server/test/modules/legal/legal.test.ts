import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '../../../src/tutor/learner';
import { getPageHeading } from '../../support/links';
import { buildTestApp } from '../../support/test-app';

describe.each(['privacy', 'terms'])('%s', (name) => {
  it('has the same structure, links and figures in every language', async () => {
    const { sendRequest } = await buildTestApp({ runsJobs: false });
    const outlines = await Promise.all(
      LANGUAGES.map(async (language) => {
        const { sections } = (
          await sendRequest('GET', `/legal/${name}?language=${language}`)
        ).json();
        return sections.map(({ paragraphs, links }) => ({
          numbers: paragraphs.map((paragraph) => paragraph.match(/\d+/g)),
          linkCount: links.length,
        }));
      }),
    );
    expect(outlines).toEqual(LANGUAGES.map(() => outlines[0]));
  });

  it('names the configured operator, as text', async () => {
    const environment = { OPERATOR_NAME: 'Smith & <Sons>' };
    const { sendRequest } = await buildTestApp({ environment, runsJobs: false });
    expect((await sendRequest('GET', `/${name}`)).body).toContain('Smith &amp; &lt;Sons&gt;');
  });
});

describe('page language', () => {
  it.each([
    ['/privacy', 'fr-FR,es-MX;q=0.8,en;q=0.5', 'Política de privacidad'],
    ['/privacy', 'fr', 'Privacy Policy'],
    ['/privacy?language=zh', 'es', '隐私政策'],
  ])('of %s with Accept-Language %s', async (url, acceptLanguage, expectedHeading) => {
    const { app } = await buildTestApp({ runsJobs: false });
    const response = await app.inject({ url, headers: { 'accept-language': acceptLanguage } });
    expect(getPageHeading(response)).toBe(expectedHeading);
  });
});
