import { FUNCTION_WORDS, Lexicon } from '../core/lexicon';
import type { Quantity } from '../units/quantity';
import { markQuantities } from './marked-text';

export interface PointLoad {
  force: Quantity;
  /** Null at mid-span. */
  distance: Quantity | null;
  isFromRight: boolean;
}

/** A beam with a support at each end. */
export interface Beam {
  span: Quantity;
  pointLoads: PointLoad[];
  /** Acts on the whole span. */
  uniformLoad: Quantity | null;
}

const MAX_LOAD_COUNT = 5;

const WORDS = new Lexicon({
  force: '#',
  uniformLoad: '~',
  span: '@',
  fromLeft: `@ from [the ]left[-hand][ end| support], @ del (extremo|apoyo) izquierdo, @ de la izquierda, 距[离]左(端|支座)[ ]@,
    (बाएँ|बाएं) सिरे से @`,
  fromRight: `@ from [the ]right[-hand][ end| support], @ del (extremo|apoyo) derecho, @ de la derecha, 距[离]右(端|支座)[ ]@,
    (दाएँ|दाएं) सिरे से @`,
  middle:
    'mid[-| ]span, mid[-]point, middle, cent(er|re|ral), centro, punto medio, 中点, 跨中, मध्य[ बिंदु], बीच',
  simpleSupports: `simply[-| ]supported, supported at (both|its) ends, (simplemente apoyada|biapoyada), 简支梁, सरल (आलंबित|समर्थित)`,
  reactions: 'reactions, reaction forces, reacciones, 支座反力, 支反力, 反力, प्रतिक्रिया(एँ|एं)',
  neutral: `${FUNCTION_WORDS}, beam, length, long, span, load[s], point, concentrated, downward, force, carr(y|ies|ying), support[s], at, act[s|ing], applied,
    placed, located, both, uniform[ly], distributed, udl, over, whole, entire, full, viga, longitud, largo, luz, carga[s], puntual, soporta, apoyos,
    uniforme, distribuida, toda, 一根, 长, 跨度, 在, 处, 受, 作用, 集中, 均布, 荷载, 载荷, 力, 两端, 全跨, बीम, लंबी, लंबाई, भार, पर, दूर, लगा`,
});

/** Reads a request for the two reactions of a simply supported beam. */
export function readBeam(text: string): Beam | null {
  if (!/beam|viga|梁|बीम/i.test(text)) return null;
  const marked = markQuantities(text);
  const tags = marked && WORDS.readTags(marked.remainder);
  if (!marked || !tags?.includes('simpleSupports') || !tags.includes('reactions')) return null;

  const lengths = [...marked.quantities['@']];
  const spans: Quantity[] = [];
  const positions: Omit<PointLoad, 'force'>[] = [];
  let pattern = '';
  for (const tag of tags) {
    if (tag === 'span') spans.push(...lengths.splice(0, 1));
    if (tag === 'force') pattern += 'F';
    if (tag !== 'fromLeft' && tag !== 'fromRight' && tag !== 'middle') continue;
    positions.push({
      distance: tag === 'middle' ? null : (lengths.shift() ?? null),
      isFromRight: tag === 'fromRight',
    });
    pattern += 'P';
  }
  const forces = marked.quantities['#'];
  const [span] = spans;
  const [uniformLoad = null, ...otherUniformLoads] = marked.quantities['~'];
  const isPaired = /^(?:(?:FP)*|(?:PF)*)$/.test(pattern);
  if (
    !span ||
    span.value.equals(0) ||
    spans.length > 1 ||
    !isPaired ||
    otherUniformLoads.length > 0
  )
    return null;
  if (forces.length > MAX_LOAD_COUNT || (forces.length === 0 && !uniformLoad)) return null;
  const pointLoads = forces.map((force, index) => ({
    force,
    distance: null,
    isFromRight: false,
    ...positions[index],
  }));
  return { span, pointLoads, uniformLoad };
}
