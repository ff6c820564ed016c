import { FUNCTION_WORDS, Lexicon } from '../core/lexicon';
import type { Quantity } from '../units/quantity';
import { markQuantities } from './marked-text';

export interface Force {
  magnitude: Quantity;
  /** Counterclockwise from the positive x-axis. */
  angleDegrees: number;
}

export interface ForceRequest {
  forces: Force[];
  asked: ('xComponent' | 'yComponent' | 'resultant' | 'direction')[];
}

const MAX_FORCE_COUNT = 4;
const FULL_TURN = 360;

const WORDS = new Lexicon({
  force: '#',
  angle: '°',
  xComponent: '(horizontal|x)( |-)component, componente (horizontal|x), 水平分(力|量), क्षैतिज घटक',
  yComponent: '(vertical|y)( |-)component, componente (vertical|y), 竖直分(力|量), ऊर्ध्वाधर घटक',
  components: `[horizontal and vertical |x and y |x- and y-|rectangular ]components, componentes[ x e y| horizontal y vertical], [水平和竖直]分(力|量),
    [क्षैतिज और ऊर्ध्वाधर ]घटक`,
  resultant: 'resultant, net force, resultante, fuerza neta, 合力, परिणामी',
  direction: 'direction, dirección, 和方向, दिशा',
  east: '[due ]east, [to the ]right, (al|hacia el) este, (a|hacia) la derecha, 向东, 向右, पूर्व',
  north: '[due ]north, up[ward|wards], (al|hacia el) norte, hacia arriba, 向北, 向上, उत्तर',
  west: '[due ]west, [to the ]left, (al|hacia el) oeste, (a|hacia) la izquierda, 向西, 向左, पश्चिम',
  south: '[due ]south, down[ward|wards], (al|hacia el) sur, hacia abajo, 向南, 向下, दक्षिण',
  perpendicular:
    'perpendicular[es], at right angles, en ángulo recto, [互相|相互]垂直, लंबवत, समकोण पर',
  aligned: 'in the same direction, en el mismo sentido, 方向相同, 同向, एक ही दिशा में',
  opposed:
    'in opposite directions, en sentidos (opuestos|contrarios), 方向相反, 反向, विपरीत दिशा[ओं] में',
  between: 'between them, to each other, apart, entre (sí|ellas), 夹角, के बीच',
  neutral: `${FUNCTION_WORDS}, force[s], magnitude, act[s|ing], applied, directed, at, angle, object, body, point, box, resolve, into,
    (above|to|with|from) the (horizontal|x-axis|positive x-axis), fuerza[s], módulo, ángulo, actúa[n], sobre, cuerpo, forma[n], descompón,
    la horizontal, 力, 两个, 大小, 与水平(方向|面), 成, 角, बल, बलों, परिमाण, कोण, पर, क्षैतिज से, की ओर`,
});

type Tag = NonNullable<ReturnType<typeof WORDS.readTags>>[number];

const COMPASS_ANGLES: Partial<Record<Tag, number>> = { east: 0, north: 90, west: 180, south: 270 };
const RELATIVE_ANGLES: Partial<Record<Tag, number>> = {
  aligned: 0,
  perpendicular: 90,
  opposed: 180,
};

/** Returns one angle for each force, or null when the text does not give exactly that. */
function readAngles(tags: Tag[], forceCount: number, writtenAngles: number[]): number[] | null {
  const relativeAngles = tags.flatMap((tag) => RELATIVE_ANGLES[tag] ?? []);
  const remaining = [...writtenAngles];
  const getAngles = (tag: Tag): number[] =>
    tag === 'angle' ? remaining.splice(0, 1) : [COMPASS_ANGLES[tag] ?? []].flat();
  const angles = tags.flatMap(getAngles);

  const isAngleBetween = tags.includes('between') && writtenAngles.length === 1;
  if (relativeAngles.length > 0 || isAngleBetween) {
    const [angle, ...otherAngles] = [...relativeAngles, ...angles];
    return forceCount === 2 && angle !== undefined && otherAngles.length === 0 ? [0, angle] : null;
  }
  const pattern = tags
    .map(
      (tag) => (tag === 'force' ? 'F' : '') + (tag === 'angle' || tag in COMPASS_ANGLES ? 'A' : ''),
    )
    .join('');
  return /^(?:(?:FA)+|(?:AF)+)$/.test(pattern) && !tags.includes('between') ? angles : null;
}

/** Reads a request for the components of one force, or for the resultant of several. */
export function readForces(text: string): ForceRequest | null {
  if (!/compon|resultant|net force|neta|分力|分量|合力|घटक|परिणामी/i.test(text)) return null;
  const marked = markQuantities(text);
  const tags = marked && WORDS.readTags(marked.remainder);
  if (!marked || !tags) return null;
  const magnitudes = marked.quantities['#'];
  const angles = readAngles(
    tags,
    magnitudes.length,
    marked.quantities['°'].map(({ value }) => value.valueOf()),
  );
  if (!angles || angles.some((angle) => angle > FULL_TURN) || magnitudes.length > MAX_FORCE_COUNT)
    return null;
  if (magnitudes.some(({ value }) => value.equals(0))) return null;

  const forces = magnitudes.map((magnitude, index) => ({
    magnitude,
    angleDegrees: angles[index] ?? 0,
  }));
  const components = (['xComponent', 'yComponent'] as const).filter(
    (tag) => tags.includes(tag) || tags.includes('components'),
  );
  const totals = (['resultant', 'direction'] as const).filter((tag) => tags.includes(tag));
  if (forces.length === 1)
    return components.length > 0 && totals.length === 0 ? { forces, asked: components } : null;
  // In "the resultant of 3 N and another force is 5 N", the resultant is not what is asked.
  const isResultantGiven =
    /(?:resultante?|net force|neta|合力)(?: force)? ?(?:is|es|为|是) ?#|(?:a|una) (?:resultante?|net force)/i.test(
      marked.remainder,
    );
  return totals[0] === 'resultant' && components.length === 0 && !isResultantGiven
    ? { forces, asked: totals }
    : null;
}
