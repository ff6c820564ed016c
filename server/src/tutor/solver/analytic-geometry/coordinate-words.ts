import { METHOD_CHOICE } from '../equations/prose/general-words';

/** The words of requests about points, lines and conics. */
export const REQUEST_WORDS = {
  filler: `read off, in space, reduce, drawn, (use|using) rise over run, interval joining, pythagorean theorem, pythagoras['][ theorem], on the axes, equivalent to, (that|which) is equivalent to, line, lines, straight, linear, point, points, pair[s], ordered pair[s], (2|3) (points|lines|given points|linear functions), segment, line segment, coordinate[s],
    the graph, its graph, a graph, their graphs, graphs, graph of, by plotting points, (slope|distance|midpoint|point-slope|vertex) formula,
    [rectangular |cartesian ]coordinate (system|plane|grid), cartesian plane, plane, grid, 
    simplest radical form, irrational answers, decimal approximation, approximate, based, or, and/or, located, lies, situated, graphing, (an|the) equation[s] (is|are) in slope-intercept form,
    each set of information, for y, in terms of x, whose equation is, with[ the] equation, (has|having)[ the] equation, from the equation, of (the|each|this)[ given| following] equation[s],
    each equation, given equation[s], following equation[s], given by, (with|using) integer coefficients, complet(e|ing) the square[s], in (each|either) case, in each part, label, unit[s],
    the endpoints and the midpoint, if (it|they) (do|does) not exist, (write|state) dne, (and |)where it occurs, (use|using) the discriminant, intercept method, properties of the standard form,
    lie, change, y-value for which, given point-slope equation, is[ given| written] in (point-slope|standard|general) form, given[ the] (standard|general) form, from (standard|general|point-slope|slope-intercept) form to,
    given (the equation of a|the equation of an|a|an) (circle|ellipse|hyperbola|parabola|line) in (standard|general) form, ordered pair solutions, corresponding (x|y)-values, graphed, plotted, appear[s], determined by, formed by, described by, with the axes, axes, set of axes, gradient-intercept method, slope-intercept method, table[ of values],
    (as|in) [an ]ordered pair[s], (reduced|simplified|improper) fraction[s], whole numbers, (exact|decimal) (value|form)[s], surd form, (given|specified) (information|properties|characteristics|conditions), [the ]final form,
    recta[s], punto[s], segmento, la gráfica, extremos, 直线, 点, 两点, 线段, 坐标, 图象, 图像, रेखा, बिंदु, बिंदुओं, वाले, वाली, जिसकी, जिसका`,
  methodChoice: METHOD_CHOICE,
  extremumInput: 'x-value (for|at) which',
  /** Names a function, where `parabola` alone can also name a conic. */
  quadratic: 'quadratic[s]',
  otherCurve:
    'curve, polynomial, rational, exponential, logarithmic, radical, (absolute value|square root) (function|equation|graph)[s]',
  through: `through, pass, passes, passing, go, goes, going, contain, contains, containing, between, from, join[s], joining, connect[s], connecting, intersecting it, [1 ]end[ ]point[s], un extremo, 一个端点, एक सिरा,
    (point|also) on the (circle|graph|line|parabola), pasa, entre, 经过, 过, 之间, 间, गुज़रने, गुजरने, जाने, बीच`,
  origin: 'origin, origen, 原点, मूल बिंदु',
  xAxis: 'x-axis, eje x, x轴, x-अक्ष',
  yAxis: 'y-axis, eje y, y轴, y-अक्ष',
  slope:
    'slope[s], steepness, slope and[ the] intercept, gradient[s], rate of change, pendiente[s], 斜率, ढाल, ढलान, प्रवणता',
  rise: 'rise[s], elevación, 竖直变化, ऊँचाई में बदलाव',
  run: 'run[s], avance, 水平变化, क्षैतिज बदलाव',
  equation:
    'equation[s], [to ](find|determine|write) the line, linear function, formula for, ecuación, 方程, 解析式, 表达式, समीकरण',
  intercepts: `intercepts, (cross|crosses|cut|cuts|meet|meets|intersect|intersects) the[ coordinate] axes, (each|all) intercept, (x|y)[-] and (x|y)( |-)intercept[s], x-and y-intercept[s], (horizontal and vertical|vertical and horizontal) intercepts,
    cortes con los ejes, 与坐标轴的交点, अंतःखंड`,
  xIntercept:
    'x( |-)intercept[s], (cross|crosses|cut|cuts|meet|meets|intersect|intersects) the x-axis, horizontal intercept[s], intercept (on|with) the x-axis, corte con el eje x, 与x轴的交点, x-अंतःखंड',
  yIntercept:
    'y( |-)intercept[s], slope and[ the] intercept, (cross|crosses|cut|cuts|meet|meets|intersect|intersects) the y-axis, and the y-axis at, vertical intercept[s], intercept (on|with) the y-axis, initial value, ordenada al origen, corte con el eje y, 与y轴的交点, 截距, y-अंतःखंड',
  anyPoint:
    'and[ name| give| find| identify| state] (a|1|one|any) point[ that lies| which lies] on',
  zeros: '[real ]zeros',
  parallel: 'parallel, the same (slope|gradient) as, paralela[s], 平行, 平行于, समांतर',
  perpendicular:
    '[nor ]perpendicular, at (a right angle|right angles), perpendiculares, 垂直, 垂直于, लंब, लंबवत',
  bisector: '(perpendicular|right) bisector, mediatriz, 垂直平分线, लंब समद्विभाजक',
  whether:
    'whether, (determine|tell|decide) if, (are|is) (the|each pair of) lines, decide, tell, classify, neither, si son, 是否',
  horizontal: 'horizontal, (0|zero) slope, slope (is |of |)zero',
  vertical: 'vertical, (undefined|no) slope, (slope |m )[is |that is ]undefined, undefined',
  direction: 'increasing[ or decreasing], decreasing, rises or falls, falls',
  collinear: 'collinear, on (the same|a|1)[ straight] line, colineales, 共线, संरेख',
  distance: '[perpendicular |shortest ]distance, how far[ apart], length, distancia, 距离, दूरी',
  midpoint:
    'midpoint, halfway, mid-point[s], midpoints, punto medio, 中点, मध्यबिंदु, मध्य-बिंदु, मध्य बिंदु',
  otherEndpoint: '(other|missing) end[ ]point, otro extremo, 另一个端点, दूसरा सिरा',
  quadrant:
    'quadrant[s], if the point is on an axis, name the axis, or axis, cuadrante, 象限, 第几象限, 哪个象限, चतुर्थांश, किस चतुर्थांश',
  completePair: `complete (the|each)[ given| following] (ordered pair|point|solution)[s], missing (coordinate|value)[s], (a|the) solution (of|to) the equation with the given coordinate,
    coordenada que falta, 所缺的坐标, लुप्त निर्देशांक`,
  xValues: 'set of x-values, given x-values',
  yValues: 'set of y-values, given y-values',
  someSolutions:
    '(2|3)[ ordered pair| ordered-pair| different] solutions, 3 ordered pairs that are solutions, 3 soluciones, 三组解, 3 हल',
  slopeInterceptForm:
    '(slope|gradient)( |-)intercept[ form], form y( = |=)mx( + |+)b, y( = |=)mx( + |+)b form, forma pendiente-ordenada, 斜截式',
  pointSlopeForm: 'point( |-)slope[ form], forma punto-pendiente, 点斜式',
  standardForm:
    'standard (form|equation), forma estándar, ecuación (canónica|ordinaria), 标准方程, 标准形式, मानक रूप',
  generalForm:
    'general[ linear] form, general equation, (forma|ecuación) general, 一般式, व्यापक रूप',
  vertexForm: 'vertex form, forma de vértice, 顶点式, शीर्ष रूप',
  parabola: 'parabola[s], quadratic[s], parábola, 抛物线, 二次函数, परवलय',
  vertex: '[1 ]vertex, vertices, turning point, vértice[s], 顶点, शीर्ष',
  opening: `open[s] (up|upward[s]) or (down|downward[s]), which way[s][ it| the parabola| the graph] opens, direction[ the parabola| the graph| it] opens, direction of opening,
    abre hacia arriba o hacia abajo, 开口方向, किस ओर खुलता`,
  minimum: 'minimum[ value], valor mínimo, 最小值, न्यूनतम मान',
  maximum: 'maximum[ value], valor máximo, 最大值, अधिकतम मान',
  extremum:
    '(maximum or[ a] minimum|minimum or[ a] maximum)[ value| y-value], valor máximo o mínimo, 最值',
  axis: '[equation (of|for) the ](axis|line) of symmetry, eje de simetría, 对称轴, सममिति अक्ष',
  domain: 'domain, dominio, 定义域, प्रांत',
  range: 'range, rango, 值域, परिसर',
  circle: 'circle[s], circunferencia, 圆, वृत्त',
  ellipse: 'ellipse[s], elipse, 椭圆, दीर्घवृत्त',
  hyperbola: 'hyperbola[s], hipérbola, 双曲线, अतिपरवलय',
  conic: 'conic[s][ section[s]], type of (graph|conic[ section]), cónica, 圆锥曲线, शांकव',
  center: 'center, centre, centered, centred, centro, 圆心, 中心, केंद्र',
  radius: 'radius, radio, 半径, त्रिज्या',
  diameter: 'diameter, diámetro, 直径, व्यास',
  focus: '[1 ]focus, foci, foco[s], 焦点, नाभि, नाभियाँ',
  directrix: '[equation of the ]directrix, directriz, 准线, नियता',
  coVertex:
    '[1 ]co[-]vertex, co[-]vertices, (end[ ]points|1 end) of[ the][ vertical| horizontal] (minor|conjugate) axis',
  majorAxisEnds: 'end[ ]points of[ the] major axis',
  axisEnds: 'end[ ]points of the major and minor axes',
  majorLength:
    '(major|transverse) axis[ of][ length], length of[ the| its] (major|transverse) axis',
  minorLength: '(minor|conjugate) axis[ of][ length], length of[ the| its] (minor|conjugate) axis',
  axisLines: 'lines which contain the (transverse and conjugate|major and minor) axes',
  asymptotes: '[equations of[ the] ]asymptotes, asíntotas, 渐近线, 渐近线方程, अनंतस्पर्शी',
  eccentricity: 'eccentricity, excentricidad, 离心率, उत्केंद्रता',
  plot: 'graph, plot, sketch, draw, grafica, dibuja, 画出, आलेख खींचिए, आलेख बनाइए',
};
