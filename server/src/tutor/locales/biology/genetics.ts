import type { RuleText } from '../rule-text';

export const GENETICS_TEXT = {
  listGametes: {
    en: [
      "List each parent's gametes",
      '{first} can pass on {firstGametes}. {second} can pass on {secondGametes}.',
      'A gamete carries one allele of each gene, and each choice is equally likely. We take the genes to be independent.',
    ],
    es: [
      'Anota los gametos de cada progenitor',
      '{first} puede transmitir {firstGametes}. {second} puede transmitir {secondGametes}.',
      'Un gameto lleva un alelo de cada gen, y cada opción es igual de probable. Suponemos genes independientes.',
    ],
    zh: [
      '写出亲本的配子',
      '{first} 可以产生 {firstGametes}，{second} 可以产生 {secondGametes}。',
      '配子含有每对基因中的一个，各种可能性相等。这里认为基因独立遗传。',
    ],
    hi: [
      'दोनों जनकों के युग्मक लिखें',
      '{first} से {firstGametes} मिल सकते हैं। {second} से {secondGametes} मिल सकते हैं।',
      'युग्मक में हर जीन का एक एलील होता है, और हर विकल्प की संभावना बराबर है। जीनों को स्वतंत्र मानते हैं।',
    ],
  },
  fillSquare: {
    en: [
      'Fill in the square',
      'Each box joins the gamete above it with the gamete beside it.',
      'Every box is one equally likely offspring. The capital letter, the dominant allele, is written first.',
    ],
    es: [
      'Completa el cuadro',
      'Cada casilla une el gameto de arriba con el del lado.',
      'Cada casilla es un descendiente igual de probable. La mayúscula, el alelo dominante, va primero.',
    ],
    zh: [
      '填写棋盘格',
      '每一格由上方的配子和旁边的配子组合而成。',
      '每一格出现的可能性相等。大写字母表示显性基因，写在前面。',
    ],
    hi: [
      'वर्ग भरें',
      'हर खाने में ऊपर का युग्मक और बगल का युग्मक मिलते हैं।',
      'हर खाना बराबर संभावना वाली एक संतान है। बड़ा अक्षर, यानी प्रभावी एलील, पहले लिखते हैं।',
    ],
  },
  countMatches: {
    en: [
      'Count the matching boxes',
      'Matching boxes: {count} out of {total}, which is {percent}%.',
      'All boxes are equally likely, so the probability is the share of boxes that match.',
    ],
    es: [
      'Cuenta las casillas que coinciden',
      'Casillas que coinciden: {count} de {total}, es decir, {percent}%.',
      'Todas las casillas son igual de probables, así que la probabilidad es la parte que coincide.',
    ],
    zh: [
      '数出符合的格子',
      '{total} 格中有 {count} 格符合，即 {percent}%。',
      '每格的可能性相等，所以概率就是符合的格子所占的比例。',
    ],
    hi: [
      'मेल खाते खाने गिनें',
      '{total} में से {count} खाने मेल खाते हैं, यानी {percent}%।',
      'सभी खानों की संभावना बराबर है, इसलिए प्रायिकता मेल खाते खानों का हिस्सा है।',
    ],
  },
  countGenotypes: {
    en: [
      'Count each genotype',
      'We count how many of the {total} boxes hold each set of letters.',
      'A genotype is the set of alleles that an offspring carries.',
    ],
    es: [
      'Cuenta cada genotipo',
      'Contamos cuántas de las {total} casillas tienen cada combinación de letras.',
      'El genotipo es el conjunto de alelos que lleva un descendiente.',
    ],
    zh: [
      '数出各种基因型',
      '数一数 {total} 格中每种字母组合各有几格。',
      '基因型是后代所带基因的组合。',
    ],
    hi: [
      'हर जीनप्ररूप गिनें',
      'गिनते हैं कि {total} खानों में अक्षरों का हर मेल कितनी बार है।',
      'जीनप्ररूप संतान में मौजूद एलीलों का समूह है।',
    ],
  },
  countPhenotypes: {
    en: [
      'Count each phenotype',
      'We sort the {total} boxes by the traits they show. A blank stands for either allele.',
      'One dominant allele is enough to show the dominant trait. The recessive trait needs two recessive alleles.',
    ],
    es: [
      'Cuenta cada fenotipo',
      'Agrupamos las {total} casillas por los rasgos que muestran. El guion vale por cualquier alelo.',
      'Un alelo dominante basta para mostrar el rasgo dominante. El recesivo necesita dos alelos recesivos.',
    ],
    zh: [
      '数出各种表现型',
      '把 {total} 格按性状分类，横线表示任意一个基因。',
      '有一个显性基因就表现显性性状，两个都是隐性基因才表现隐性性状。',
    ],
    hi: [
      'हर लक्षणप्ररूप गिनें',
      '{total} खानों को उनके लक्षणों के अनुसार बाँटते हैं। खाली जगह का अर्थ कोई भी एलील है।',
      'प्रभावी लक्षण के लिए एक प्रभावी एलील काफ़ी है। अप्रभावी लक्षण के लिए दोनों अप्रभावी चाहिए।',
    ],
  },
  writeRatio: {
    en: [
      'Write the ratio',
      'These counts, in lowest terms, are the expected ratio.',
      'The ratio is what we expect over many offspring. A small family can differ by chance.',
    ],
    es: [
      'Escribe la proporción',
      'Estas cuentas, simplificadas, son la proporción esperada.',
      'Es lo que esperamos con muchos descendientes. Una familia pequeña puede variar por azar.',
    ],
    zh: [
      '写出比例',
      '把这些个数化简，就是理论比例。',
      '这是后代很多时的比例，数量少时会有偶然的偏差。',
    ],
    hi: [
      'अनुपात लिखें',
      'सरलतम रूप में ये गिनतियाँ ही अपेक्षित अनुपात हैं।',
      'यह अनुपात बहुत सी संतानों में दिखता है। छोटे परिवार में संयोग से अलग हो सकता है।',
    ],
  },
} satisfies Record<string, RuleText>;
