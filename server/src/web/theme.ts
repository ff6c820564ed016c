import { Html } from './html';

export const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F8F8FC',
  border: '#E5E7EB',
  foreground: '#0F0F14',
  muted: '#5B6270',
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  primaryText: '#4F46E5',
  primaryTint: '#EFEEFD',
  success: '#047857',
  successTint: '#E7F8F1',
  warning: '#92400E',
  warningTint: '#FEF3DC',
  error: '#B91C1C',
  onError: '#FFFFFF',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#0F0F14',
  surface: '#1A1A24',
  border: '#2D2D3D',
  foreground: '#F0F0FF',
  muted: '#9CA3AF',
  primary: '#5B54EE',
  onPrimary: '#FFFFFF',
  primaryText: '#A5B4FC',
  primaryTint: '#232145',
  success: '#34D399',
  successTint: '#102A23',
  warning: '#FBBF24',
  warningTint: '#2E2410',
  error: '#F87171',
  onError: '#0F0F14',
};

export const FONT_FAMILY = 'Inter, system-ui, -apple-system, Roboto, Helvetica, Arial, sans-serif';

function formatCustomProperties(colors: typeof LIGHT_COLORS): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

export const STYLESHEET = new Html(`
:root { color-scheme: light dark; ${formatCustomProperties(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${formatCustomProperties(DARK_COLORS)} } }
* { box-sizing: border-box; margin: 0; }
body { display: flex; flex-direction: column; min-height: 100vh; padding: 24px 16px; gap: 32px;
  background: var(--background); color: var(--foreground); font: 16px/1.55 ${FONT_FAMILY};
  overflow-wrap: anywhere; }
:lang(hi) { line-height: 1.75; }
header { text-align: center; font-size: 20px; font-weight: 800; color: var(--primaryText); }
main { display: grid; gap: 16px; width: 100%; max-width: 420px; margin: auto; text-align: center; }
main.document { max-width: 680px; margin-top: 0; text-align: start; }
h1 { font-size: 28px; line-height: 1.25; font-weight: 800; }
h2 { font-size: 20px; line-height: 1.3; }
a { color: var(--primaryText); font-weight: 600; }
section, form { display: grid; gap: 12px; text-align: start; }
section { margin-top: 12px; }
.muted, footer { color: var(--muted); }
.card { padding: 16px; border: 1px solid var(--border); border-radius: 16px; text-align: start;
  background: var(--surface); font-size: 15px; }
.illustration { position: relative; display: grid; place-items: center; width: 156px; height: 156px;
  margin: 0 auto 8px; border-radius: 50%; background: var(--primaryTint); }
.avatar { width: 116px; height: 116px; }
.badge { position: absolute; right: 0; bottom: 0; width: 48px; height: 48px; padding: 8px;
  border: 4px solid var(--background); border-radius: 50%; fill: none; stroke: currentColor;
  stroke-width: 2.5; stroke-linecap: round; stroke-linejoin: round; }
.success { color: var(--success); background: var(--successTint); }
.warning { color: var(--warning); background: var(--warningTint); }
label { font-size: 14px; font-weight: 700; }
input, button { width: 100%; min-height: 54px; padding: 8px 16px; border-radius: 16px; font: inherit; }
input { border: 1px solid var(--muted); background: var(--background); color: inherit; }
input[aria-invalid='true'] { border-color: var(--error); }
button { border: 0; background: var(--primary); color: var(--onPrimary); font-size: 17px;
  font-weight: 700; cursor: pointer; }
button:active { opacity: 0.85; }
button.destructive { background: var(--error); color: var(--onError); }
:focus-visible { outline: 3px solid var(--primaryText); outline-offset: 2px; }
.error { color: var(--error); font-size: 14px; }
footer { display: flex; flex-wrap: wrap; justify-content: center; column-gap: 20px; font-size: 14px; }
footer a { padding: 12px 0; }
`);
