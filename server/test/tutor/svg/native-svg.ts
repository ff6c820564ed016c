import { expect } from 'vitest';

const ELEMENTS = 'svg g path rect circle text'.split(' ');
const ATTRIBUTES =
  `xmlns width height viewBox d x y rx cx cy r fill fill-opacity stroke stroke-width
  stroke-dasharray stroke-linecap stroke-linejoin font-size font-family font-weight font-style
  text-anchor`.split(/\s+/);
const ROOT = /^<svg xmlns="[^"]+" width="[\d.]+" height="[\d.]+" viewBox="[-\d. ]+"/;

export function getSize(svg) {
  const [, width, height] = /width="([\d.]+)" height="([\d.]+)"/.exec(svg);
  return { width: Number(width), height: Number(height) };
}

/** Returns each `name` element as its attributes, with its content under `text`. */
export function listElements(svg, name) {
  const pattern = new RegExp(`<${name}((?: [\\w-]+="[^"]*")*)(?:/>|>(.*?)</${name}>)`, 'g');
  return [...svg.matchAll(pattern)].map(([, attributes, text]) => ({
    ...Object.fromEntries(
      [...attributes.matchAll(/([\w-]+)="([^"]*)"/g)].map((match) => match.slice(1)),
    ),
    text,
  }));
}

export function listTexts(svg) {
  return listElements(svg, 'text').map(({ text }) => text);
}

/** Checks that `svg` uses only what react-native-svg draws the same way on iOS and Android. */
export function expectNativeSvg(svg) {
  const markup = svg.replace(/<!\[CDATA\[.*?\]\]>/gs, '');
  const tags = markup.match(/<[^>]*>/g).join('');
  const findAll = (pattern) => [...tags.matchAll(pattern)].map(([, match]) => match);

  expect(markup).toMatch(ROOT);
  expect(markup).not.toContain('&');
  expect(findAll(/<(svg)/g)).toHaveLength(1);
  expect(findAll(/<\/?([^\s/>]+)/g).filter((name) => !ELEMENTS.includes(name))).toEqual([]);
  expect(findAll(/ ([\w:-]+)=/g).filter((name) => !ATTRIBUTES.includes(name))).toEqual([]);
  expect(
    findAll(/ (?:fill|stroke)="([^"]*)"/g).filter(
      (color) => !/^(none|currentColor|var\(--\w+\))$/.test(color),
    ),
  ).toEqual([]);
  expect(tags).not.toMatch(/NaN|Infinity|undefined| (?:width|height|r)="-/);
}
