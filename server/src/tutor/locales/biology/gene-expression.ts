import type { Localized } from '../../learner';
import type { RuleText } from '../rule-text';

// prettier-ignore
export const EXPRESSION_LABELS = {
  codon: { en: 'Codon', es: 'Codón', zh: '密码子', hi: 'कोडॉन' },
  aminoAcid: { en: 'Amino acid', es: 'Aminoácido', zh: '氨基酸', hi: 'अमीनो अम्ल' },
  stop: { en: 'Stop', es: 'Fin', zh: '终止', hi: 'समापन' },
} satisfies Record<string, Localized>;

export const EXPRESSION_TEXT = {
  transcribeTemplate: {
    en: [
      'Pair each base',
      'We read this DNA as the template strand. A pairs with U, T with A, C with G, and G with C.',
      'mRNA is built against the template strand, and uses U in place of T. If yours is the coding strand, add those words to the problem.',
    ],
    es: [
      'Empareja cada base',
      'Leemos este ADN como cadena molde. A se empareja con U, T con A, C con G y G con C.',
      'El ARNm se forma sobre la cadena molde y usa U en vez de T. Si tu cadena es la codificante, dilo en el problema.',
    ],
    zh: [
      '按碱基互补配对',
      '把这条 DNA 看作模板链：A 配 U，T 配 A，C 配 G，G 配 C。',
      'mRNA 以模板链为模板合成，用 U 代替 T。如果给的是编码链，请在题目中写明。',
    ],
    hi: [
      'हर क्षारक का जोड़ा बनाएँ',
      'इस DNA को टेम्पलेट रज्जुक मानते हैं। A का जोड़ा U, T का A, C का G और G का C है।',
      'mRNA टेम्पलेट रज्जुक पर बनता है और उसमें T की जगह U होता है। आपका रज्जुक कोडिंग है, तो प्रश्न में लिख दें।',
    ],
  },
  transcribeCoding: {
    en: [
      'Replace T with U',
      'The mRNA matches the coding strand, with U in place of T.',
      'Both the coding strand and the mRNA pair with the template strand, so they read the same.',
    ],
    es: [
      'Cambia T por U',
      'El ARNm es igual a la cadena codificante, con U en vez de T.',
      'La cadena codificante y el ARNm se emparejan con la cadena molde, por eso se leen igual.',
    ],
    zh: [
      '把 T 换成 U',
      'mRNA 与编码链相同，只是用 U 代替 T。',
      '编码链和 mRNA 都与模板链互补，所以序列相同。',
    ],
    hi: [
      'T की जगह U लिखें',
      'mRNA कोडिंग रज्जुक जैसा ही है, बस T की जगह U है।',
      'कोडिंग रज्जुक और mRNA दोनों टेम्पलेट के पूरक हैं, इसलिए एक जैसे पढ़े जाते हैं।',
    ],
  },
  splitCodons: {
    en: [
      'Split the mRNA into codons',
      'We read the bases three at a time, from the first one.',
      'Each group of three bases, a codon, stands for one amino acid or for stop.',
    ],
    es: [
      'Divide el ARNm en codones',
      'Leemos las bases de tres en tres, desde la primera.',
      'Cada grupo de tres bases, un codón, indica un aminoácido o el final.',
    ],
    zh: [
      '把 mRNA 分成密码子',
      '从第一个碱基起，每三个一组来读。',
      '三个碱基组成一个密码子，对应一种氨基酸或终止信号。',
    ],
    hi: [
      'mRNA को कोडॉन में बाँटें',
      'पहले क्षारक से शुरू करके तीन-तीन क्षारक पढ़ते हैं।',
      'तीन क्षारकों का हर समूह, यानी कोडॉन, एक अमीनो अम्ल या समापन बताता है।',
    ],
  },
  translateCodon: {
    en: [
      'Look up {codon}',
      'In the codon table, {codon} stands for {aminoAcid}.',
      'Find the first base, then the second, then the third. The amino acid joins the end of the chain.',
    ],
    es: [
      'Busca {codon}',
      'En la tabla de codones, {codon} corresponde a {aminoAcid}.',
      'Busca la primera base, luego la segunda y la tercera. El aminoácido se une al final de la cadena.',
    ],
    zh: [
      '查 {codon}',
      '在密码子表中，{codon} 对应 {aminoAcid}。',
      '依次查第一、第二、第三个碱基。这个氨基酸接在肽链末端。',
    ],
    hi: [
      '{codon} देखें',
      'कोडॉन सारणी में {codon} का अर्थ {aminoAcid} है।',
      'पहला, फिर दूसरा, फिर तीसरा क्षारक खोजें। अमीनो अम्ल शृंखला के अंत में जुड़ता है।',
    ],
  },
  stopTranslation: {
    en: [
      'Look up {codon}',
      '{codon} is a stop codon, so the chain ends here.',
      'A stop codon adds no amino acid, and nothing after it is read.',
    ],
    es: [
      'Busca {codon}',
      '{codon} es un codón de parada, así que la cadena termina aquí.',
      'Un codón de parada no añade ningún aminoácido, y lo que sigue no se lee.',
    ],
    zh: [
      '查 {codon}',
      '{codon} 是终止密码子，肽链到此结束。',
      '终止密码子不对应氨基酸，它后面的序列不再翻译。',
    ],
    hi: [
      '{codon} देखें',
      '{codon} समापन कोडॉन है, इसलिए शृंखला यहीं खत्म होती है।',
      'समापन कोडॉन कोई अमीनो अम्ल नहीं जोड़ता, और उसके बाद कुछ नहीं पढ़ा जाता।',
    ],
  },
} satisfies Record<string, RuleText>;
