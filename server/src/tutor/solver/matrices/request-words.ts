import { escapePattern } from '../../escape-pattern';
import { CLASSROOM_WORDS, DESCRIPTIVE_WORDS } from '../core/descriptive-words';
import { CONNECTIVES, NEUTRAL_INSTRUCTIONS } from '../core/instructions';
import { createInstruction } from '../core/phrases';
import { compileClause } from '../core/request-text';

const WHETHER = '(?:whether|if)(?: or not)?';

/** Earlier clauses are taken first, since "dot product" contains "product". */
export const OPERATION_CLAUSES = {
  unitNormal: compileClause(
    'unit vector (?:that is )?(?:orthogonal|perpendicular|normal) to(?: both)?',
  ),
  normal: compileClause('(?<=a )vector (?:that is )?(?:orthogonal|perpendicular|normal) to both'),
  unitVector: compileClause(
    'unit vector(?: [a-z](?= in the| ;| +;))?|normali[sz]e|vector unitario',
    '单位向量',
    '(?:मात्रक|इकाई) सदिश',
  ),
  tripleProduct: compileClause(
    '(?:triple scalar|scalar triple) product|producto mixto',
    '混合积',
    'अदिश त्रिक गुणनफल',
  ),
  dotProduct: compileClause(
    String.raw`(?:dot|scalar|inner)(?: \((?:or )?(?:dot|scalar|inner)\))? products?`,
    'producto (?:punto|escalar)',
    '点积|点乘|数量积|内积',
    'अदिश गुणनफल|डॉट गुणनफल',
  ),
  crossProduct: compileClause(
    '(?:cross|vector) products?',
    'producto (?:cruz|vectorial)',
    '叉积|叉乘|向量积',
    'सदिश गुणनफल|क्रॉस गुणनफल',
  ),
  scalarProjection: compileClause(
    'scalar(?= and vector projections)|scalar projection|proyección escalar|数量投影|अदिश प्रक्षेप',
  ),
  projection: compileClause(
    '(?:vector |orthogonal )?projections?(?: vector)?|proyección|投影向量|सदिश प्रक्षेप',
  ),
  direction: compileClause(
    'direction angle|(?<=and (?:the |its )?)direction|direction(?= of)|ángulo de dirección|(?<=y (?:la )?)dirección|方向角|दिशा कोण',
  ),
  distance: compileClause(
    'distance between(?: (?:the )?vectors|(?= §m_\\d+ and §m_| [u-w] and [u-w]\\b))|distancia entre los vectores',
  ),
  cosine: compileClause('cosine of the angle(?: θ)? between|coseno del ángulo entre|夹角的余弦值?'),
  angle: compileClause(
    '(?:measure of the )?angles?(?: θ)? (?:between|formed by)|ángulo (?:entre|que forman)|夹角|के बीच का कोण',
  ),
  relation: compileClause(
    '(?:parallel, (?:orthogonal|perpendicular)|(?:orthogonal|perpendicular), parallel),? or neither',
  ),
  isOrthogonal: compileClause(
    'orthogonal|perpendicular|ortogonales|perpendiculares|是否垂直|लंबवत हैं',
  ),
  isParallel: compileClause('parallel|paralelos|是否平行|समांतर हैं'),
  parallelogramArea: compileClause(
    'area (?:of the parallelogram|del paralelogramo)|平行四边形的面积|समांतर चतुर्भुज का क्षेत्रफल',
  ),
  triangleArea: compileClause('area of the triangle (?:defined|determined|formed|spanned) by'),
  volume: compileClause(
    'volume of the parallelepiped|volumen del paralelepípedo|平行六面体的体积|समांतर षट्फलक का आयतन',
  ),
  magnitude: compileClause(
    'magnitudes?|modulus|lengths?|norms?|magnitud|módulo|norma|模长?|परिमाण',
  ),
  determinant: compileClause('determin(?:ants?|ate)|determinante|行列式|सारणिक'),
  areInverses: compileClause(
    String.raw`are inverses(?: of (?:each other|one another))?|(?<=(?:^|that |whether |if |or not )(?:matrix )?(?:[a-z]|§?m_\d+) )is (?:the|an) (?:multiplicative )?inverse of|(?<=^is \S+ )(?:the|an) inverse of|son inversas|互为逆矩阵`,
  ),
  areRowEquivalent: compileClause(
    'row[- ]equivalent|equivalentes por filas|是否行等价|पंक्ति[- ]तुल्य',
  ),
  isSingular: compileClause('(?<!non-?)singular|奇异|अव्युत्क्रमणीय'),
  isInvertible: compileClause(
    'invertible|non-?singular|(?:has|have) an inverse|是否可逆|व्युत्क्रमणीय',
  ),
  adjugate: compileClause('(?:classical )?adjoints?|adjugates?|adj|伴随矩阵|सहखंडज'),
  cofactors: compileClause(
    '(?<!(?:using|use|by|with) (?:the |its )?)(?:cofactor matrix|matrix of cofactors)',
  ),
  inverse: compileClause('(?:multiplicative )?inverses?|invert|inversa|逆矩阵|逆|व्युत्क्रम|प्रतिलोम'),
  transpose: compileClause('transpose|trans?puesta|traspuesta|转置|परिवर्त'),
  trace: compileClause('trace|traza|迹|अनुरेख'),
  entry: compileClause('entry'),
  pivots: compileClause('pivot (?:positions?|columns?)'),
  rank: compileClause('rank|rango|秩|जाति'),
  nullity: compileClause('nullity|nulidad|零度|शून्यता'),
  size: compileClause('dimensions?|size|order|dimensiones|tamaño|阶数|कोटि'),
  kind: compileClause(
    String.raw`(?:(?:upper(?:/| or )lower |upper |lower )?triangular|diagonal|(?:skew[- ])?symmetric)(?:,?(?: and/or| or| and)? (?:(?:upper |lower )?triangular|diagonal|(?:skew[- ])?symmetric|neither|none of these))+`,
  ),
  characteristicEquation: compileClause('characteristic equations?|ecuación característica'),
  characteristicPolynomial: compileClause(
    'characteristic polynomials?|polinomio característico|特征多项式|अभिलाक्षणिक बहुपद',
  ),
  multiplicities: compileClause(
    '(?:algebraic )?multiplicit(?:y|ies)(?: of (?:each|the) eigenvalues?)?',
  ),
  eigenvectors: compileClause(
    'eigen ?vectors?|(?:basis for (?:each|the) (?:corresponding )?)?eigenspaces?|vectores propios|autovectores|特征向量|आइगेन सदिश',
  ),
  eigenvalues: compileClause(
    '(?:real )?eigen ?values?|spectrum|(?:characteristic|latent) (?:roots|values)|valores propios|autovalores|特征值|(?:आइगेन|अभिलाक्षणिक)(?: मान|$)',
  ),
  form: compileClause(
    String.raw`(?<=(?:${WHETHER}|^is) [^.]*)in (?:reduced (?:row[- ])?|row[- ])echelon form(?:, row echelon form only,? or in neither of those forms)?`,
  ),
  reducedForm: compileClause(
    'rref|(?<!column[- ])(?:row[- ])?reduced (?:row[- ])?echelon form|forma escalonada reducida|行最简形',
  ),
  rowReduction: compileClause(
    'row[- ]reduc(?:e|tion)|gauss[- ]jordan(?: elimination| reduction)?',
    'reduce por filas|reducción por filas|行化简|पंक्ति समानयन',
  ),
  echelonForm: compileClause(
    '(?<!column[- ])(?:row[- ])?echelon form|(?<=to )(?:upper[- ])?triangular form|forma escalonada|行阶梯形|सोपानक रूप',
  ),
};

export type Operation = keyof typeof OPERATION_CLAUSES;

export const ARITHMETIC_CLAUSES = {
  sum: compileClause('add|sums?|resultant|addition|suma|[之的]和|योग|जोड़िए'),
  difference: compileClause('subtract|differences?|subtraction|resta|diferencia'),
  product: compileClause(
    'multiply|products?|multiplications?|multiplica|producto|乘积|[之的]积|गुणनफल|गुणा',
  ),
};

export const EXPANSION_LINE =
  /(?:(?:by )?expanding )?(?:along|across|down|on|about) (?:the (first|second|third|fourth) (?:row|(column))|(?:row|(column)) ([1-4]))/i;

export const ROW_METHOD = compileClause(
  "gaussian elimination|gauss'?s? (?:method|elimination)|(?:elementary )?row (?:\\(?(?:and/or|and|or) column\\)? )?operations|elementary (?:row )?(?:transformations|operations)",
  'inversion algorithm|forward elimination|augment(?:ing)? (?:\\S+ |the matrix )?(?:with|by) the identity(?: matrix)?|(?:on )?\\[[A-Z] ?[|:] ?I\\]|método de gauss(?:-jordan)?',
);
export const DIAGONAL_METHOD = compileClause(
  "(?:rule of |regla de )?sarrus(?:'s?)?|permutation expansion|(?<=using |by |with )(?:the )?diagonals?(?: (?:method|rule))?(?! matri)",
);
export const ADJUGATE_METHOD = compileClause(
  '(?<=(?:using|use|by|with) )(?:(?:their|its|the) )?(?:determinants? and )?(?:adjoint|adjugate)s?(?: (?:method|formula))?',
);

const INVERSE = String.raw`(?:(?:an?|the|its) )?(?:(?:matrix )?inverses?(?: matri(?:x|ces))?(?: method)?(?: of (?:[A-Z]|(?:an?|the) (?:[a-z]+ )?matrix))?|[A-Z]\^\(?-1\)?)`;
/** Asks for the inverse as well as for the solution. */
export const INVERSE_THEN_SOLUTION = compileClause(
  `${INVERSE}(?:,? and|\\.) (?:then )?(?:use (?:it|this|the inverse) to|hence)(?= solve)`,
);
/** Names the inverse as the way to solve an equation. */
export const INVERSE_METHOD = compileClause(
  `(?:by|using|use|with|via)(?: first)?(?: (?:computing|finding|using))? ${INVERSE}(?=,? (?:to )?solve|[.,;:]|$)`,
  INVERSE_THEN_SOLUTION.source,
  'by (?:matrix )?inversion',
);

/** Words that say how to work after "by" or "use". Elsewhere they could name another result. */
const MEANS_WORD = [
  'an?|the|first|and|or|of|with|along|on|any|its|for|from|this',
  String.raw`(?:theorem|example|section|formula|equation) \(?\d+(?:\.\d+)*\)?`,
  'introducing|creating|making|expanding|combining|inspection|zeros|cofactors?|minors|expansions?',
  'rows?(?![- ](?:reduc|echelon))|columns?|operations|arrow|basket-?weave|shortcut|(?:properties|property)(?: of determinants)?',
  String.raw`formulas?|methods?|techniques?|rules?|(?<=for (?:an? |the )?)\d ?[x×] ?\d (?:inverses?|determinants?|matri(?:x|ces))`,
].join('|');
const MEANS_CLAUSE = `(?:by|use|using|with)(?: (?:${MEANS_WORD})(?![a-z]))+(?<! (?:an?|the|of|and|or|for|on|its|first|along|row|column))(?=,? (?:to|find|calculate|compute|evaluate) |[.,;:]|$| §?m_)`;

/** Clauses that introduce the operands, name a method that is used anyway, or allow for no result. */
export const IGNORED_CLAUSE = compileClause(
  String.raw`(?<=^|[.,:] )(?:an? |the |\d )?(?:(?:row|column|and|diagonal|square) )*(?:matrix|matrices|vectors?)(?: (?:[a-z],?|and|an?|matrix|vectors?|(?:one|1) of its eigen(?:value|vector)s))* (?:is|are) (?:given|defined)(?: below)?`,
  String.raw`(?:^|given )(?:the )?(?:matrix|matrices|vectors?) [a-z](?: and [a-z])?(?=,)|for each pair of matrices [a-z] and [a-z]`,
  '(?:if|where|when) (?:it exists|they exist|possible|defined|it is defined)|si existe',
  'if not possible, explain why the operation cannot be performed|indicate if the operation is undefined',
  'or (?:state|show|explain|say) (?:that|why) (?:(?:it|the matrix) (?:is (?:not invertible|singular|undefined)|does not exist|has no inverse)|there is (?:none|no inverse)|none exists)',
  String.raw`(?:and )?(?:check|verify)(?: your answer)? (?:by showing )?that [A-Z^()1= -]+= ?(?:I|m_\d+)(?= *(?:[.,;]|$))`,
  String.raw`if (?:(?:it is )?not(?: possible)?|\S+ does not exist), (?:state|explain) why(?: not)?`,
  'doing the computations by hand|indicating the row operations you are using at each step',
  EXPANSION_LINE.source,
  String.raw`determinant notation(?= to)|use the formula(?= to)|det ?\([a-z]\) ?= ?(?=det)`,
  '(?:in|with|that has) the (?:same )?direction (?:of|as)|en la (?:misma )?dirección de',
  '(?:(?:a )?(?:cofactor|laplace) expansion|(?:expansion|expanding) by (?:minors|cofactors))|along any row or column(?: you choose)?',
  'function on a graphing utility|or state that the (?:indicated )?operation is undefined',
  MEANS_CLAUSE,
  ROW_METHOD.source,
  INVERSE_METHOD.source,
  String.raw`(?:where |and )?(?:I|m_\d+)(?:_n)? (?:is|denotes) (?:the|an?) (?:\d ?× ?\d )?(?:unit|identity) matrix(?: of order \d)?`,
  String.raw`(?:(?:such|given|assuming) that |where |with )?[a-z(][-+a-z()^\d ]{0,12} ?≠ ?0|in terms of [a-z](?:(?:, ?|,? and )[a-z])*`,
  '[a-zα-ω](?:(?:, ?|,? and )[a-zα-ω])* (?:is an?|are) (?:(?:non-?(?:zero|0)|real) )*(?:number|scalar|constant)s?',
  String.raw`(?<=[A-Z] (?:be|is) an? )(?:\d ?[x×] ?\d )?(?:invertible|non-?singular)(?= matrix)`,
  '(?:rotation|shear|reflection|permutation|elementary|real)(?= matri(?:x|ces) (?:§?m_|[A-Z]\\b))',
  '(?:along |across |about |on )?(?:the|an?|any) (?:(?:easiest|best|convenient|suitable|appropriate|most convenient) )?row or (?:a )?column(?: (?:that|which) [a-z ]*(?:easiest|simplest|zeros|least amount of computation))?|at each step',
  '(?:by |using |use )(?:computing |finding |calculating )?(?:their products?|(?:matrix )?multiplication|the definition|the quadratic formula|the row[- ](?:vector|column) rule)',
  'products? AB and BA(?= to (?:verify|show|determine|check))|(?<=^use |using |by )(?:the |a )?determinants?(?= to (?:decide|determine|find out|test))',
  String.raw`(?:the )?(?:\d ?[x×] ?\d )?inverse formula|(?:the )?formula for (?:the inverse of a )?2 ?[x×] ?2 (?:matri(?:x|ces)|inverses?)|(?:a )?formula for(?= [A-Z]\^)`,
  'if (?:an? |the )?[a-z]+ is (?:undefined|not defined|not possible|impossible),? (?:explain|state|say)(?: why(?: not)?| so)?',
  'in the (?:given order|order given)|of the members of the pair|(?:as a vector )?in coordinates|repeated according to(?= (?:their )?(?:algebraic )?multiplicit)',
  String.raw`\(?there (?:are|may be) (?:many|several) correct answers\.?\)?|but (?:do not|don't) (?:calculate|compute|find) (?:it|the inverse)|\b[2-6](?= (?:column |row )?(?:matrices|vectors))|\b[2-6]-(?=vector)`,
  ADJUGATE_METHOD.source,
  String.raw`or (?:state|write) ['"“]?(?:not defined|undefined)['"”]?|in [Rℝ]\^\(?\d\)?|(?<=between )each 2`,
  String.raw`^characteristic equation(?= to )|(?<=use |using )(?:the |a )?(?:determinant|(?:dot|cross) product|characteristic (?:equation|polynomial)|row-column rule|formula for the inverse of a 2 ?[x×] ?2 matrix)(?= to )`,
  '(?<=(?:of|the|an?) )(?:(?:upper |lower )?triangular|diagonal|symmetric|non-?singular|invertible)(?= matri(?:x|ces)(?:[.:]? §?m_| [A-Z]\\b| by ))',
  'linear combination(?= -?\\d)|expand(?= the determinant)|(?:along )?a row or column of your choice|use the formula ad ?- ?bc|euclidean(?= inner)|(?<=the )position(?= vectors)',
  '(?:and )?(?:verify|check) (?:your answer )?by multiplication|real or complex|(?<=eigenvalues )λ_?1(?:,| and) λ_?2',
  '(?:as|into) a (?:single (?:matrix|vector)|column vector)|1(?= (?:corresponding )?eigenvector)|matrix[- ](?:vector|matrix)(?= product)|(?:second|third|fourth)-order(?= determinant)|(?<=^|the |both )[23](?= eigenvalues)',
  '(?<=multiplication )by an? (?:elementary(?: reduction)?|diagonal|permutation) matrix|(?:by )?expanding(?= det| along| ;)',
  DIAGONAL_METHOD.source,
  '(?<=operations )between|(?:and )?(?:then )?check by multiplying(?: it)? out',
  '(?:and )?(?:show|verify|check) (?:that )?(?:this|it|the result|your answer) is (?:orthogonal|perpendicular) to (?:both )?[a-z] and [a-z]',
  'for (?:each|the given) eigen(?:value|vector)',
  '(?:in (?:both )?)?(?:degrees|radians)(?: and (?:degrees|radians))?|(?:rounded )?to the nearest degree|0°? ?≤ ?θ ?< ?(?:2π|360°)',
  '(?:in terms of|using) i(?:,| and) j(?:,? and k)?|(?:using )?standard unit vectors|in component form',
  '(?:coordinate|component) form (?:of|for)|evaluate the expression',
  String.raw`\b[2-6] ?(?:[x×]|by) ?[2-6](?= (?:matri|determ))`,
);

const FILLER_WORDS = createInstruction(
  `matrix, matrices, vector, vectors, multiple, predict, take, carry, list, one, bring, transform,
   convert, to, in, put, reduce, be, or, scalar, on, onto, along, square, augmented, an, state,
   show, decide, whether, whether or not, make note, associated, determined, spanned,
   adjacent sides, two, array, arrays, identify, report, pick, select, circle, algorithm, that solve,
   that solves, combine, sequence, system, systems, does, satisfies, satisfy, such that, scalars, column,
   row, matriz, vectores, por, son, sobre, 矩阵, 向量, 的, 设, 化为, 方向, 在, 上, 与, 和, 判断, आव्यूह, सदिश,
   तथा, पर`,
);

/** Common words that name another result or another operand in a request about matrices. */
const RESERVED_WORDS = createInstruction(
  `identity, identities, combination, linear, quadratic, cubic, polynomial, polynomials, function,
   functions, variable, variables, number, numbers, set, sets, part, pattern, patterns, same,
   different, unlike, again, further, next, previous, before, above, special, general, shortest,
   from, through, about, extra, property, properties, own`,
);
/** A word of two letters could be a product of two matrices. */
const COMMON_WORDS = [...DESCRIPTIVE_WORDS, ...CLASSROOM_WORDS].filter(
  (word) => !/^[a-z]{2}$/.test(word) && !RESERVED_WORDS.includes(word),
);

/** Words that may stand anywhere between the operands. A single letter may name an operand. */
export const FILLER_CLAUSE = compileClause(
  [...NEUTRAL_INSTRUCTIONS.flat(), ...CONNECTIVES, ...COMMON_WORDS, ...FILLER_WORDS]
    .filter((phrase) => !/^[a-z]?$/.test(phrase))
    .sort((first, second) => second.length - first.length)
    .map(escapePattern)
    .join('|'),
);
