import type { Localized } from '../../learner';
import type { RuleText } from '../rule-text';

export const FEATURE_TEXT = {
  even: {
    en: [
      'Compare with the function',
      'The result equals {name}({variable}), so the function is even.',
      'Opposite inputs give the same output, so the graph is symmetric about the y-axis.',
    ],
    es: [
      'Compara con la función',
      'El resultado es igual a {name}({variable}), así que la función es par.',
      'Las entradas opuestas dan la misma salida, así que la gráfica es simétrica respecto al eje y.',
    ],
    zh: [
      '与原函数比较',
      '结果等于 {name}({variable})，所以它是偶函数。',
      '自变量互为相反数时函数值相同，图象关于 y 轴对称。',
    ],
    hi: [
      'फलन से तुलना करें',
      'परिणाम {name}({variable}) के बराबर है, इसलिए फलन सम है।',
      'विपरीत निवेश समान मान देते हैं, इसलिए आलेख y-अक्ष के सापेक्ष सममित है।',
    ],
  },
  odd: {
    en: [
      'Compare with the function',
      'The result equals −{name}({variable}), so the function is odd.',
      'Opposite inputs give opposite outputs, so the graph is symmetric about the origin.',
    ],
    es: [
      'Compara con la función',
      'El resultado es igual a −{name}({variable}), así que la función es impar.',
      'Las entradas opuestas dan salidas opuestas, así que la gráfica es simétrica respecto al origen.',
    ],
    zh: [
      '与原函数比较',
      '结果等于 −{name}({variable})，所以它是奇函数。',
      '自变量互为相反数时函数值也互为相反数，图象关于原点对称。',
    ],
    hi: [
      'फलन से तुलना करें',
      'परिणाम −{name}({variable}) के बराबर है, इसलिए फलन विषम है।',
      'विपरीत निवेश विपरीत मान देते हैं, इसलिए आलेख मूल बिंदु के सापेक्ष सममित है।',
    ],
  },
  neither: {
    en: [
      'Compare with the function',
      'The result is not {name}({variable}) and not −{name}({variable}), so the function is neither even nor odd.',
      'For either symmetry, every input and its opposite must both be in the domain and give matching outputs.',
    ],
    es: [
      'Compara con la función',
      'El resultado no es {name}({variable}) ni −{name}({variable}), así que la función no es par ni impar.',
      'Para cualquiera de las dos simetrías, cada entrada y su opuesta deben estar en el dominio y dar salidas correspondientes.',
    ],
    zh: [
      '与原函数比较',
      '结果既不是 {name}({variable}) 也不是 −{name}({variable})，所以它是非奇非偶函数。',
      '要有对称性，每个自变量和它的相反数都要在定义域内，而且函数值要对应。',
    ],
    hi: [
      'फलन से तुलना करें',
      'परिणाम न {name}({variable}) है, न −{name}({variable}), इसलिए फलन न सम है न विषम।',
      'किसी भी सममिति के लिए हर निवेश और उसका विपरीत, दोनों प्रांत में होने चाहिए और उनके मान मेल खाने चाहिए।',
    ],
  },
  verticalAsymptotes: {
    en: [
      'Find the vertical asymptotes',
      'After cancelling, the denominator is {denominator}. Each of its real zeros gives a vertical asymptote.',
      'Near such a zero the denominator is tiny and the numerator is not, so the values grow without limit.',
    ],
    es: [
      'Halla las asíntotas verticales',
      'Tras simplificar, el denominador es {denominator}. Cada cero real da una asíntota vertical.',
      'Cerca de ese cero el denominador es diminuto y el numerador no, así que los valores crecen sin límite.',
    ],
    zh: [
      '求垂直渐近线',
      '约分后分母是 {denominator}，它的每个实数零点对应一条垂直渐近线。',
      '在这些点附近分母趋于 0 而分子不是，所以函数值无限增大。',
    ],
    hi: [
      'ऊर्ध्वाधर अनंतस्पर्शी खोजें',
      'काटने के बाद हर {denominator} है। इसका हर वास्तविक शून्यक एक ऊर्ध्वाधर अनंतस्पर्शी देता है।',
      'ऐसे शून्यक के पास हर बहुत छोटा होता है पर अंश नहीं, इसलिए मान असीमित बढ़ते हैं।',
    ],
  },
  logarithmAsymptote: {
    en: [
      'Find the vertical asymptote',
      'A logarithm has a vertical asymptote where {argument} is 0.',
      'As its argument shrinks to 0, a logarithm grows in size without limit.',
    ],
    es: [
      'Halla la asíntota vertical',
      'Un logaritmo tiene una asíntota vertical donde {argument} vale 0.',
      'Cuando su argumento se acerca a 0, el logaritmo crece en valor absoluto sin límite.',
    ],
    zh: [
      '求垂直渐近线',
      '对数函数在 {argument} 等于 0 的地方有垂直渐近线。',
      '真数趋于 0 时，对数的绝对值无限增大。',
    ],
    hi: [
      'ऊर्ध्वाधर अनंतस्पर्शी खोजें',
      'लघुगणक की ऊर्ध्वाधर अनंतस्पर्शी वहाँ है जहाँ {argument} शून्य हो।',
      'संख्या 0 की ओर जाने पर लघुगणक का परिमाण असीमित बढ़ता है।',
    ],
  },
  holes: {
    en: [
      'Find the holes',
      'The numerator and denominator share the factor {factor}. Its zeros are holes, unless the reduced denominator is still 0 there.',
      'The function is undefined at a hole, and the reduced fraction gives the height that the graph approaches.',
    ],
    es: [
      'Halla los huecos',
      'El numerador y el denominador comparten el factor {factor}. Sus ceros son huecos, salvo que el denominador simplificado siga siendo 0.',
      'La función no está definida en un hueco, y la fracción simplificada da la altura a la que se acerca la gráfica.',
    ],
    zh: [
      '求可去间断点',
      '分子和分母的公因式是 {factor}。它的零点是可去间断点，除非约分后分母在那里仍是 0。',
      '函数在这些点没有定义，约分后的式子给出图象趋近的高度。',
    ],
    hi: [
      'छिद्र खोजें',
      'अंश और हर में गुणनखंड {factor} उभयनिष्ठ है। इसके शून्यक छिद्र हैं, यदि सरल किया हुआ हर वहाँ 0 न हो।',
      'छिद्र पर फलन परिभाषित नहीं होता, और सरल भिन्न वह ऊँचाई देती है जिसकी ओर आलेख जाता है।',
    ],
  },
  asymmetricDomain: {
    en: [
      'Check the domain',
      'The domain has an input whose opposite is not in it, so the function is neither even nor odd.',
      'For either symmetry, every input and its opposite must both be in the domain.',
    ],
    es: [
      'Revisa el dominio',
      'El dominio tiene una entrada cuya opuesta no está en él, así que la función no es par ni impar.',
      'Para cualquiera de las dos simetrías, cada entrada y su opuesta deben estar en el dominio.',
    ],
    zh: [
      '检查定义域',
      '定义域不关于原点对称，所以它是非奇非偶函数。',
      '要有对称性，每个自变量和它的相反数都要在定义域内。',
    ],
    hi: [
      'प्रांत जाँचें',
      'प्रांत में ऐसा निवेश है जिसका विपरीत प्रांत में नहीं है, इसलिए फलन न सम है न विषम।',
      'किसी भी सममिति के लिए हर निवेश और उसका विपरीत, दोनों प्रांत में होने चाहिए।',
    ],
  },
  noHoles: {
    en: [
      'Look for holes',
      'The numerator and denominator share no factor with a variable, so there are no holes.',
      'A hole comes from a factor that cancels.',
    ],
    es: [
      'Busca huecos',
      'El numerador y el denominador no comparten ningún factor con variable, así que no hay huecos.',
      'Un hueco viene de un factor que se cancela.',
    ],
    zh: [
      '看有没有可去间断点',
      '分子和分母没有含字母的公因式，所以没有可去间断点。',
      '可去间断点来自能约去的因式。',
    ],
    hi: [
      'छिद्र खोजें',
      'अंश और हर में चर वाला कोई उभयनिष्ठ गुणनखंड नहीं है, इसलिए कोई छिद्र नहीं है।',
      'छिद्र उस गुणनखंड से बनता है जो कट जाता है।',
    ],
  },
  compareDegrees: {
    en: [
      'Compare the degrees',
      'The numerator has degree {top} and the denominator has degree {bottom}. Dividing them gives the quotient {quotient}.',
      'Far from the origin the remainder fades, so the graph follows the quotient. A constant gives a horizontal asymptote, and a linear quotient gives a slant one.',
    ],
    es: [
      'Compara los grados',
      'El numerador tiene grado {top} y el denominador grado {bottom}. Al dividirlos, el cociente es {quotient}.',
      'Lejos del origen el resto se desvanece y la gráfica sigue al cociente. Una constante da una asíntota horizontal, y un cociente lineal da una oblicua.',
    ],
    zh: [
      '比较次数',
      '分子的次数是 {top}，分母的次数是 {bottom}，相除的商是 {quotient}。',
      '离原点很远时余式趋于 0，图象贴近商。商是常数就有水平渐近线，是一次式就有斜渐近线。',
    ],
    hi: [
      'घातों की तुलना करें',
      'अंश की घात {top} और हर की घात {bottom} है। भाग देने पर भागफल {quotient} मिलता है।',
      'मूल बिंदु से दूर शेषफल नगण्य हो जाता है और आलेख भागफल के साथ चलता है। अचर से क्षैतिज और रैखिक भागफल से तिर्यक अनंतस्पर्शी मिलती है।',
    ],
  },
  lookForCommonFactors: {
    en: [
      'Look for common factors',
      'We reduce the fraction first.',
      'A factor that cancels completely gives a hole and not an asymptote.',
    ],
    es: [
      'Busca factores comunes',
      'Primero simplificamos la fracción.',
      'Un factor que se cancela del todo da un hueco y no una asíntota.',
    ],
    zh: ['先找公因式', '先把分式约分。', '能完全约去的因式对应可去间断点，而不是渐近线。'],
    hi: [
      'उभयनिष्ठ गुणनखंड खोजें',
      'पहले भिन्न को सरल करते हैं।',
      'जो गुणनखंड पूरा कट जाता है, वह छिद्र देता है, अनंतस्पर्शी नहीं।',
    ],
  },
} satisfies Record<string, RuleText>;

export const FEATURE_WORDS = {
  domain: { en: 'Domain', es: 'Dominio', zh: '定义域', hi: 'प्रांत' },
  range: { en: 'Range', es: 'Rango', zh: '值域', hi: 'परिसर' },
  inverse: { en: 'Inverse', es: 'Inversa', zh: '反函数', hi: 'प्रतिलोम' },
  rangeOfInverse: {
    en: 'Domain of the function and range of the inverse',
    es: 'Dominio de la función y rango de la inversa',
    zh: '原函数的定义域（反函数的值域）',
    hi: 'फलन का प्रांत और प्रतिलोम का परिसर',
  },
  domainOfInverse: {
    en: 'Range of the function and domain of the inverse',
    es: 'Rango de la función y dominio de la inversa',
    zh: '原函数的值域（反函数的定义域）',
    hi: 'फलन का परिसर और प्रतिलोम का प्रांत',
  },
  parity: { en: 'Symmetry', es: 'Simetría', zh: '奇偶性', hi: 'सममिति' },
  even: { en: 'Even', es: 'Par', zh: '偶函数', hi: 'सम' },
  odd: { en: 'Odd', es: 'Impar', zh: '奇函数', hi: 'विषम' },
  neither: {
    en: 'Neither even nor odd',
    es: 'Ni par ni impar',
    zh: '非奇非偶函数',
    hi: 'न सम न विषम',
  },
  both: {
    en: 'Both even and odd',
    es: 'Par e impar a la vez',
    zh: '既是奇函数又是偶函数',
    hi: 'सम और विषम दोनों',
  },
  verticalAsymptotes: {
    en: 'Vertical asymptotes',
    es: 'Asíntotas verticales',
    zh: '垂直渐近线',
    hi: 'ऊर्ध्वाधर अनंतस्पर्शी',
  },
  horizontalAsymptote: {
    en: 'Horizontal asymptote',
    es: 'Asíntota horizontal',
    zh: '水平渐近线',
    hi: 'क्षैतिज अनंतस्पर्शी',
  },
  slantAsymptote: {
    en: 'Slant asymptote',
    es: 'Asíntota oblicua',
    zh: '斜渐近线',
    hi: 'तिर्यक अनंतस्पर्शी',
  },
  holes: { en: 'Holes', es: 'Huecos', zh: '可去间断点', hi: 'छिद्र' },
  none: { en: 'None', es: 'No hay', zh: '没有', hi: 'कोई नहीं' },
} satisfies Record<string, Localized>;
