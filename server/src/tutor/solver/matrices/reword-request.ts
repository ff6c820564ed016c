import { NUMERAL_SOURCE } from '../core/number-list';

export const NAME = String.raw`(§?m_\d+|[a-z])`;

const PART_LABEL = /[ⓐ-ⓗ]|(?<=^|[\w:.,;] )\([a-h]\)(?= )|(?<=[:,;] |and )\(\d\)(?= )/g;
const PROJECTION_NOTATION = /(proj|comp)_\(?([a-z])\)? ?\(?([a-z])\)?(?![a-z])/gi;
const SUBTRACTION = new RegExp(
  String.raw`subtract (?:matrix )?${NAME} from (?:matrix )?${NAME}`,
  'i',
);
const NAMED_PRODUCT = /(?<=\b[a-z]|m_\d) (dot|cross) (?=[a-z]\b|m_\d)/g;
const CHARACTERISTIC_ROOTS =
  /(?:(?:values? of )?λ (?:for which|such that)|[Ff]or (?:which|what) (?:values? of )?λ is) det ?\(([A-Z]) ?- ?λ ?(?:I|m_\d+) ?\) ?= ?0/;
/** The period in "u.v". */
const PRODUCT_PERIOD = /(?<=\b[a-z])\.(?=[a-z]\b)/g;
const INVERSE_BESIDE_DETERMINANT = /(?<=\bdet ?\(?[A-Z]\)?,? and [a-z ]*)the inverse of ([A-Z])\b/;
const SQUARING = new RegExp(String.raw`^square (?:of )?the matrix ${NAME}$`, 'i');
const SCALING = new RegExp(
  String.raw`(?:multiply|scale) (?:the )?(?:matrix |vector )?${NAME} by (?:the (?:scalar|number) )?(${NUMERAL_SOURCE})(?![\d/])`,
  'i',
);

const WHETHER = String.raw`\b(?:whether|if)(?: or not)?`;
const IF_SO = String.raw`[.,;]?(?: and,?)? (?:if|when) (?:so|it (?:is|can|does)|they (?:are|can|do)|[a-z ]+ (?:is|are) (?:possible|defined|non-?(?:zero|0)))(?: be)?,?`;
const COMPUTE = '(?:find|compute|calculate|evaluate|perform|carry out)';

/** The result, or the step that shows that there is none, answers both parts of these requests. */
const RESULT_IF_DEFINED = new RegExp(
  String.raw`${WHETHER} (?<subject>[^.;]+?) (?:(?:is|are) (?:defined|possible)|can be (?:computed|calculated|formed|found|performed)|exists?|makes? sense)(?: for [^.;]+)?${IF_SO} ${COMPUTE}(?: (?:it|them|(?:the|that) (?:sum|product|addition|computation|operation|result)s?))?`,
  'i',
);
const INVERSE_IF_INVERTIBLE = new RegExp(
  String.raw`(?:${WHETHER}|show that) (?<subject>[^.;]+?) (?:is (?:invertible|non-?singular)|has an inverse)(?: by [a-z -]+)?(?:${IF_SO}|[.,;]|,? and,?) (?<method>(?:use|using) [a-z -]+ to )?${COMPUTE} (?:its inverse|the inverse|it|[A-Z]\^\(?-1\)?)`,
  'i',
);

const POLYNOMIAL_DEFINITION = /\b(?<name>[fgp])\(x\) ?= ?(?<body>[-+\dx^ ]*[\dx])/;
const CONSTANT_TERM = /(?<=^|[-+] ?)\d+(?= ?[-+]|$)/;

/** Rewrites f(A) as a sum of powers of A, in which the constant term is a multiple of I. */
function expandMatrixPolynomial(text: string): string {
  const { name, body } = POLYNOMIAL_DEFINITION.exec(text)?.groups ?? {};
  const call = new RegExp(String.raw`\b${name}\(([A-Z])\)`);
  if (!body || !call.test(text)) return text;
  return text
    .replace(POLYNOMIAL_DEFINITION, ';')
    .replace(call, (_match, operand: string) =>
      body.replace(CONSTANT_TERM, '$&I').replaceAll('x', operand),
    );
}

/** Rewrites the requests that are read before their literals: conditional ones and polynomials. */
export function rewordRequest(text: string): string {
  return expandMatrixPolynomial(text)
    .replace(RESULT_IF_DEFINED, '$<subject>')
    .replace(INVERSE_IF_INVERTIBLE, '$<method>; inverse of $<subject>');
}

/** Rewrites "proj_v u" and "tr(A)" in words, and scaling and subtraction in symbols. */
export function rewordOperations(text: string): string {
  return text
    .replace(PART_LABEL, ';')
    .replace(/angle,? (in (?:degrees|radians)),? between/i, '; $1 ; angle between')
    .replace(
      PROJECTION_NOTATION,
      (_match, kind: string, base: string, name: string) =>
        `${kind === 'comp' ? 'scalar ' : ''}projection of ${name} onto ${base}`,
    )
    .replace(/component of (\S+) (?:in the direction of|along) /i, 'scalar projection of $1 onto ')
    .replace(/; use a calculator if necessary to find the angle$/i, '; angle between')
    .replace(/\btr ?\((\w+)\)/gi, 'trace of $1')
    .replace(INVERSE_BESIDE_DETERMINANT, '$1^(-1)')
    .replace(NAMED_PRODUCT, (_match, name: string) => (name === 'dot' ? ' * ' : ' × '))
    .replace(SQUARING, '$1^2')
    .replace(CHARACTERISTIC_ROOTS, 'eigenvalues of $1')
    .replace(PRODUCT_PERIOD, '*')
    .replace(
      SCALING,
      (_match, name: string, factor: string) => `${factor} ${name.replace('§', '')}`,
    )
    .replace(SUBTRACTION, (_match, first: string, second: string) =>
      `${second} - ${first}`.replaceAll('§', ''),
    );
}
