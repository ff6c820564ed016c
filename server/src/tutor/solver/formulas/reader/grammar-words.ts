const MATERIALS = `metal, steel, iron, copper, alumin(um|ium), gold, silver, lead, brass, wood[en], glass, plastic, rubber, concrete, marble, cork, oak,
  acero, hierro, cobre, madera, aluminio, oro, 铁, 铜, 铝, 钢, लोहे, लकड़ी, धातु`;

/** Ways of moving. A text with two of them has two different speeds. */
export const GAITS = ['walking', 'running', 'swimming', 'riding'] as const;

const ARTICLES =
  'a, an, un, una, 一(个|辆|只|块|列|名|位|颗|架|艘|台|根|匹|条|盏|束|袋), 某, एक, किसी';

/** Words that never change a result, by their role in a sentence. */
// prettier-ignore
export const GRAMMAR_WORDS = {
  /** Begins a question. */
  ask: `what, what's, find, calculate, compute, determine, work out, solve for, convert, estimate, obtén, where, how (much|many|long|far|fast|high|tall|deep),
    how fast (is|was|will) it [be ](moving|going|travel[l]ing),
    convierte, cuánto[ tiempo] tarda[rá], cuál, qué, cuánt(o|a|os|as), dónde, halla[r], halle, calcula[r], calcule, determina[r], encuentra, 求[出], 计算`,
  /** Makes its whole clause a question. */
  askClause: '多少, 多大, 多远, 多长时间, 多久, 多高, 多深, 多快, क्या, कितना, कितनी, कितने, ज्ञात, निकाल(िए|ो|ें), बता(इए|ओ), गणना, = ?',
  /** May precede a unit that is itself the quantity asked for. */
  howMany: 'how many, to, into, cuánt(os|as), 多少, कितने',
  /** May precede the unit of the answer. */
  inUnit: 'in, in units of, en',
  /** Ends a clause. */
  condition: 'if, when, given[ that], assuming, si, cuando, sabiendo que, 如果, 若, 已知, 则, 那么, यदि, अगर, जब, तो',
  and: 'and, y, 和, 与, 及, और, तथा',
  article: ARTICLES,
  of: 'of, de, 的, का, की, के',
  /** May stand between the name of a quantity and its value. */
  link: 'of, is, was, are, =, equal to, equals, weigh[s|ing], de, es, era, igual a, pesa, 为, 是, 取, 等于, 大小',
  from: 'from, desde, 从, 由',
  to: 'to, hasta, 到, 至, 达到, 变为, बढ़कर, बढ़ाकर, घटकर, घटाकर',
  /** Stands between an initial and a final value. */
  range: 'to, a, hasta, 到, 至, 变为, से',
  by: 'by, en, 升高, 降低',
  initial: 'initial[ly], original[ly], start[s|ed|ing], inicial[mente], 初, 初始, 原来, प्रारंभिक, आरंभिक',
  final: 'final, new, resulting, reach[es|ed|ing], attains, becomes, nuev(o|a), alcanza[r], 末, 最终, अंतिम, नया, नई',
  magnitude: 'magnitude, módulo, 大小, परिमाण',
  after: 'after, later, después[ de], tras, al cabo de, 后, 经过, बाद',
  /** Everyday objects and materials. Others are recognized by their position in the sentence. */
  subject: `object, body, particle, item, sample, substance, piece, block, cube, box, crate, ball, rock, stone, brick, book, bag, suitcase, backpack,
    car, truck, bus, train, van, bike, bicycle, motorcycle, motorbike, scooter, plane, airplane, jet, boat, ship, cart, trolley, sled, wagon, vehicle,
    (base|foot|basket)ball, (tennis|soccer|golf|bowling) ball, puck, bullet, arrow, apple, coin, toy, person, man, woman, boy, girl, child, student, worker,
    runner, athlete, cyclist, sprinter, swimmer, driver, dog, cat, horse, cheetah, bird, crane, motor, engine, machine, pump, lamp, [light ]bulb, heater,
    kettle, toaster, appliance, device, fan, wire, rod, bar, cable, column, piston, hair[ ]dryer, microwave oven, oven, fridge, refrigerator, television, tv, computer, laptop, phone, charger,
    skier, skater, diver, player, climber, hiker, jogger, weightlifter, mechanic, farmer, teacher, shopper, lorry, tractor, aircraft, rocket, (shopping|toy|sports|race|racing) (cart|car),
    sack, bucket, bottle, package, parcel, barbell, wrench, [drag ]racer, chemist, scientist, technician, [lemon |orange ]juice, vinegar, milk, coffee, maceta, mercury, speaker, loudspeaker, mower, trunk, cabinet, log, canoe, ferry, taxi, tram, helicopter, drone, skateboard, skateboarder, snowboarder, lady, kid, gardener,
    corredora, nadador[a], jugador[a], conductor[a], obrero, autobus, furgoneta, lancha, mochila, silla, carrito, trineo, manzana, esfera, cubo, bomba, estufa, horno, aparato, foco, cable,
    (铝|铜|钢|金|银)块, 铁球, 钢球, 摩托车, 电动车, 动车, 滑块, 小孩, 男孩, 女孩, 桌子, 水泵, 电炉, 电风扇, 电阻丝, 电阻器, सवार, खिलाड़ी, महिला, बालक, ठेले, ठेला, बोरी, ईंट, गोले, ब्लॉक, नाव, हवाई जहाज, क्रेन, पंखा, इस्त्री, go-kart, subway, load, dumbbell, desk, chair, piano, sofa, hammer, pan, pot, snail, turtle, rabbit, lion, elephant, ${MATERIALS},
    objeto, cuerpo, partícula, muestra, sustancia, bloque, caja, pelota, balón, piedra, libro, coche, auto, automóvil, carro, camión, tren, autobús, moto,
    bicicleta, avión, persona, niñ(o|a), atleta, corredor, ciclista, grúa, máquina, bombilla, lámpara, alambre, barra, bala, maleta, saco, barco, vehículo, móvil, hombre, mujer, chic(o|a), estudiante, perro, calentador, plancha, pieza, trozo,
    物体, 物块, 物质, 木块, 铁块, 金属块, 箱子, 木箱, 小球, 球, 石块, 石头, 汽车, 小车, 火车, 卡车, 自行车, 飞机, 人, 运动员, 小明, 同学, 机器, 电动机, 起重机, 灯泡, 导线, 杆, 列车, 高铁, 轿车, 货车, 客车, 轮船, 子弹, 足球, 篮球, 铅球, 书, 书包, 重物, 货物, 苹果, 工人, 学生, 小(红|华|李|刚), 电灯, 小灯泡, 用电器, 电热水壶, 电热器, 发动机, 钢杆, 钢丝,
    वस्तु, पिंड, पदार्थ, गुटके, गेंद, पत्थर, डिब्बे, बक्से, कार, गाड़ी, बस, ट्रेन, रेलगाड़ी, ट्रक, साइकिल, व्यक्ति, लड़का, लड़की, धावक, मशीन, मोटर, बल्ब, हीटर, तार, छड़, वस्तुएँ, पिण्ड, गुटका, गोली, किताब, पुस्तक, बक्सा, डिब्बा, टुकड़े, आदमी, लड़के, बच्चे, छात्र, स्कूटर, जहाज, विमान, इंजन, पंप, लैंप`,
  /** May stand between a word of change and the size of the change: "diluted with 20 mL". */
  means: 'with, in, con, 了',
  auxiliary: 'do, does, did, will, would, can, must, should, has, take[s], accelerate[s]',
  gain: 'gain[s|ed], gana',
  requirement: 'need[s|ed], require[s|d], necesita[n], necesari(o|a), 需要, चाहिए, आवश्यक',
  immersion: 'in water',
  material: MATERIALS,
  walking: 'walk[s|ed|ing], camin(a|ar|ó), 步行, पैदल',
  running: 'run[s|ning], ran, jog[s|ged|ging], corr(e|er|ió), 跑, दौड़[ता|ती|ते|ने]',
  swimming: 'swim[s|ming], swam, nad(a|ar|ó), 游',
  riding: '(driv|rid|cycl)(e|es|ed|ing), drove, rode, 骑, 骑行',
  neutral: `the, this, that, which, whose, who, it, its, he, she, his, her, him, they, their, them, i, you, we, my, your, be, were, will, would, must, can,
    do, does, did, done, doing, has, have, having, with, at, on, for, over, during, there, take[s|n], took, need[s|ed], require[s|d], necessary,
    contain[s|ed|ing], present, exert[s|ed], produce[s|d], give[s], cause[s], get[s], gain[s|ed], possess[es], measure[s|d], use, using, please,
    value[ of], amount of, total, average, constant[ly], uniform[ly], steady, rate, answer, express, should, could, shall, due to, while, here, so that, in order to, (provid|receiv|achiev|obtain|creat|attain|acquir)(e|es|ed|s), stor(e|es|ed), hold[s], show[s], record[s|ed], shown, found to be, such, certain, particular,
    size, result, units, si units, correct, corresponding, associated, typical, old, tiny, huge, solid, orange, white, black, electric[al], eléctric(o|a), made, found, known, approximately, exactly, small, large, heavy, little, big, red, green, blue, yellow, violet,
    datos, hace, debe[n|rá], puede, posea, tenga, tenía, fue, ha, sea, será, emplea, recibe, obtiene, genera, provoca, logra, lleva, presenta, equivale, corresponde, ello, dich(o|a), ciert(o|a), cuy(os|as), encuentra[n], hallan, sabiendo, expresa, respuesta, resultado, mide, el, la, los, las, lo, le, al, del, su[s], se, este, esta, ese, esa, él, ella, cuy(o|a), con, por, para, sobre, durante, a través de, tiene[n], tendrá, hay, está[n], será, son, posee,
    tarda[rá], necesita[n], necesari(o|a), requiere, realiza[do], ejerce[n], produce, adquiere, experimenta, contiene[n], debe, usa, toma, valor, constante, uniformemente, media,
    着, 完, 一定[量|质量], 已, 试, 测得, 测出, 应, 应为, 可, 会, 就, 都, 正常, 过程, 这段, 整个, 平均, 恒定, 一段, 装有, 盛有, 达, 于, 里, 它的, 它们, 此时, 这, 这(辆|台|块|列|根), 大约, 约, 可以, 能, 获得, 得到, 完成, 放, 给, 其, 他, 她, 该, 这个, 此, 一, 以, 在, 内, 中, 上, 时, 处, 了, 有, 个, 做, 用, 把, 将, 使, 对, 被, 所, 受, 受到, 需要, 需, 要, 产生, 具有, 含有, 含, 请, 问, 共, 距, 离,
    है, हैं, था, थी, हो, होगा, होगी, होंगे, होता, होती, में, पर, को, ने, तक, द्वारा, के लिए, वाल(ा|ी|े), (उस|इस|जिस|उन)[का|की|के|में|े], वह, यह, रह(ा|ी|े), कर[ता|ती|ते|ने|ें|ो|ेगा|ेगी],
    (उस|इस)ने, उस, इस, जो, कि, जिससे, किए, की गई, हुआ, हुई, हुए, होने, दिया, दी, लिया, लेगा, लेगी, लेकर, लग(ती|ते|ेगी|े), सकता, सकती, पड़ेगा, पड़ेगी, मात्रा, कुल, नियत, स्थिर, परिकलन, परिकलित, उत्तर, उपस्थित, प्राप्त, लगा[ता|ती], रखती, करके, कीजिए, किया, गया, गई, जाता, जाती, जाए, लग(ेगा|ेंगे), लेत(ा|ी), चाहिए, आवश्यक, उत्पन्न, मान, एकसमान, दो, +, 's`,
};

export type GrammarId = keyof typeof GRAMMAR_WORDS;
