import type { RuleText } from '../rule-text';

export const INDETERMINATE_TEXT = {
  indeterminate: {
    en: [
      'Try the direct approach',
      'As {variable} approaches {target}, we get the form {form}. That does not tell us the limit yet, so we need more work.',
      'This is an indeterminate form. The limit depends on how fast the top and the bottom change compared with each other.',
    ],
    es: [
      'Prueba directamente',
      'Cuando {variable} tiende a {target}, sale la forma {form}. Eso aún no nos dice el límite, así que hay que seguir.',
      'Es una indeterminación. El límite depende de la rapidez con que cambian numerador y denominador.',
    ],
    zh: [
      '先直接试一试',
      '{variable} 趋于 {target} 时得到 {form} 型，还不能确定极限，需要变形。',
      '这是未定式，极限取决于分子、分母变化的相对快慢。',
    ],
    hi: [
      'पहले सीधे आज़माएँ',
      '{variable} के {target} की ओर जाने पर {form} रूप मिलता है। इससे सीमा पता नहीं चलती, इसलिए आगे काम करना होगा।',
      'यह अनिर्धार्य रूप है। सीमा इस पर निर्भर है कि अंश और हर कितनी तेज़ी से बदलते हैं।',
    ],
  },
  pairWithAngle: {
    en: [
      'Pair each function with its angle',
      'We write each sine or tangent in a ratio with its own angle, and adjust the rest to keep the value.',
      'The standard limit needs exactly the same expression in the angle and in the other half of the fraction.',
    ],
    es: [
      'Empareja cada función con su ángulo',
      'Escribimos cada seno o tangente en una razón con su ángulo y ajustamos el resto para conservar el valor.',
      'El límite notable exige la misma expresión en el ángulo y en la otra parte de la fracción.',
    ],
    zh: [
      '凑出重要极限',
      '把每个正弦或正切与它的角配成比，再调整其余部分使值不变。',
      '重要极限要求角与分式的另一部分完全相同。',
    ],
    hi: [
      'हर फलन को उसके कोण से जोड़ें',
      'हर sin या tan को उसके कोण के अनुपात में लिखते हैं और बाकी भाग से मान बराबर रखते हैं।',
      'मानक सीमा के लिए कोण और भिन्न का दूसरा भाग बिल्कुल एक जैसे होने चाहिए।',
    ],
  },
  useSineLimit: {
    en: [
      'Use the standard trigonometric limit',
      'As an angle shrinks to 0, the ratio of its sine or tangent to the angle approaches 1.',
      'For a tiny angle in radians, the sine, the tangent and the arc are almost the same length.',
    ],
    es: [
      'Usa el límite trigonométrico notable',
      'Cuando un ángulo tiende a 0, la razón entre su seno o su tangente y el ángulo tiende a 1.',
      'En un ángulo muy pequeño en radianes, el seno, la tangente y el arco miden casi lo mismo.',
    ],
    zh: [
      '用重要极限',
      '角趋于 0 时，它的正弦或正切与角之比趋于 1。',
      '弧度很小时，正弦、正切和弧长几乎相等。',
    ],
    hi: [
      'मानक त्रिकोणमितीय सीमा लगाएँ',
      'कोण 0 की ओर जाए तो उसके sin या tan और कोण का अनुपात 1 की ओर जाता है।',
      'रेडियन में बहुत छोटे कोण के sin, tan और चाप लगभग बराबर होते हैं।',
    ],
  },
  lHopital: {
    en: [
      "Use L'Hôpital's rule",
      'The form is {form}, so we may differentiate the top and the bottom separately.',
      'The rule compares how fast the two parts change. It holds only for 0/0 and ∞/∞, and it is not the quotient rule.',
    ],
    es: [
      "Usa la regla de L'Hôpital",
      'La forma es {form}, así que podemos derivar numerador y denominador por separado.',
      'La regla compara la rapidez de cambio de las dos partes. Solo vale para 0/0 e ∞/∞, y no es la regla del cociente.',
    ],
    zh: [
      '洛必达法则',
      '这是 {form} 型，可以对分子、分母分别求导。',
      '这个法则比较两者变化的快慢，只适用于 0/0 和 ∞/∞ 型，与除法法则不同。',
    ],
    hi: [
      'लोपिटल नियम लगाएँ',
      'रूप {form} है, इसलिए अंश और हर का अलग-अलग अवकलन कर सकते हैं।',
      'यह नियम दोनों के बदलने की दर की तुलना करता है। यह केवल 0/0 और ∞/∞ पर लगता है और भागफल नियम नहीं है।',
    ],
  },
  differentiateSides: {
    en: [
      'Differentiate the top and bottom',
      "The top's derivative is {top}, and the bottom's is {bottom}.",
      'Use the usual derivative rules on each part by itself, then try the limit again.',
    ],
    es: [
      'Deriva arriba y abajo',
      'La derivada del numerador es {top}, y la del denominador, {bottom}.',
      'Aplica las reglas de derivación a cada parte y vuelve a intentar el límite.',
    ],
    zh: [
      '分别求导',
      '分子的导数是 {top}，分母的导数是 {bottom}。',
      '对两部分各自求导，然后再求极限。',
    ],
    hi: [
      'अंश और हर का अवकलन करें',
      'अंश का अवकलज {top} है और हर का {bottom}।',
      'हर भाग पर अवकलन के नियम लगाओ, फिर सीमा दोबारा आज़माओ।',
    ],
  },
  rewriteAsQuotient: {
    en: [
      'Turn the product into a quotient',
      'One factor shrinks to 0 while another grows without bound. We move one to the denominator as its reciprocal.',
      "0 · ∞ is indeterminate. As a quotient it becomes 0/0 or ∞/∞, where L'Hôpital's rule applies.",
    ],
    es: [
      'Convierte el producto en cociente',
      'Un factor tiende a 0 y otro crece sin límite. Pasamos uno al denominador como su inverso.',
      "0 · ∞ es una indeterminación. Como cociente queda 0/0 o ∞/∞, y ahí sirve la regla de L'Hôpital.",
    ],
    zh: [
      '把积化成商',
      '一个因式趋于 0，另一个趋于无穷。把其中一个取倒数放到分母。',
      '0 · ∞ 是未定式，化成 0/0 或 ∞/∞ 型后就能用洛必达法则。',
    ],
    hi: [
      'गुणनफल को भागफल बनाएँ',
      'एक गुणनखंड 0 की ओर जाता है और दूसरा असीम बढ़ता है। एक को व्युत्क्रम बनाकर हर में रखते हैं।',
      '0 · ∞ अनिर्धार्य है। भागफल बनने पर यह 0/0 या ∞/∞ हो जाता है, जहाँ लोपिटल नियम लगता है।',
    ],
  },
  extractDominantTerm: {
    en: [
      'Factor out one term',
      'The form is ∞ − ∞, so we factor out {dominant} and compare the other terms with it.',
      'Two quantities that both grow can have any difference. Their ratio shows which one grows faster.',
    ],
    es: [
      'Saca un término como factor',
      'La forma es ∞ − ∞, así que sacamos {dominant} como factor y comparamos con él los demás términos.',
      'Dos cantidades que crecen pueden tener cualquier diferencia. Su cociente muestra cuál crece más rápido.',
    ],
    zh: [
      '提出一项',
      '这是 ∞ − ∞ 型，提出 {dominant}，再把其他项与它比较。',
      '两个都无限增大的量，差可以是任何值。看它们的比值才知道谁增长得快。',
    ],
    hi: [
      'एक पद बाहर निकालें',
      'रूप ∞ − ∞ है, इसलिए {dominant} को बाहर निकालकर बाकी पदों की उससे तुलना करते हैं।',
      'दो बढ़ती राशियों का अंतर कुछ भी हो सकता है। उनका अनुपात बताता है कि कौन तेज़ी से बढ़ती है।',
    ],
  },
  divideByDominantTerm: {
    en: [
      'Divide by the fastest term',
      'We divide the top and the bottom by {dominant}, the largest term of the denominator.',
      'The value stays the same, and each term now has a limit of its own.',
    ],
    es: [
      'Divide entre el término dominante',
      'Dividimos el numerador y el denominador entre {dominant}, el mayor término del denominador.',
      'El valor no cambia, y ahora cada término tiene su propio límite.',
    ],
    zh: [
      '除以增长最快的项',
      '把分子和分母都除以分母中最大的项 {dominant}。',
      '式子的值不变，而现在每一项都可以单独求极限。',
    ],
    hi: [
      'सबसे तेज़ पद से भाग दें',
      'अंश और हर को हर के सबसे बड़े पद {dominant} से भाग देते हैं।',
      'मान वही रहता है, और अब हर पद की अपनी सीमा निकाली जा सकती है।',
    ],
  },
} satisfies Record<string, RuleText>;
