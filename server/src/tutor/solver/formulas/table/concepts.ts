export interface Concept {
  /** The unit that formulas compute in. Empty for a plain number. */
  unit: string;
  /** Space-separated symbols, without subscripts that only mark a stage. */
  symbols: string;
  /** Phrases that name it, besides its name in `CONCEPT_NAMES`. */
  words: string;
  /** A unit alone does not identify it, so the text must name it. */
  needsLabel?: boolean;
  /** May be negative. */
  isSigned?: boolean;
  /** May have an initial and a final value. */
  isStaged?: boolean;
  /** A constant's value in `unit`, used when the text gives none. */
  value?: string;
}

/**
 * The physical quantities of the formula table.
 *
 * Constants are the CODATA 2018 values as tabulated in mathjs (`type/unit/physicalConstants.js`),
 * and are rounded to four significant digits when used. Standard gravity, 9.80665 m/s², is 9.8.
 */
// prettier-ignore
const CONCEPT_TABLE = {
  time: { unit: 's', symbols: 't Δt', words: 'time (taken|interval), duration, how long, cuánto[ tiempo] tarda[rá], 多长时间, 多久, 用时' },
  distance: { unit: 'm', symbols: 'd s x r Δx', words: 'displacement, how far, apart, separation, desplazamiento, espacio, separación, 路程, 位移, 多远, विस्थापन, दूर' },
  height: { unit: 'm', symbols: 'h', words: 'how (high|tall), high, tall, altitude, above [the ]ground, above the floor, alto, sobre el suelo, del suelo, (离|距)地面, off the (ground|floor), 高, 多高, 高处, ऊंचाई, ऊँची, ऊंची, ऊपर', needsLabel: true },
  depth: { unit: 'm', symbols: 'h d', words: 'how deep, deep, below the surface, 深, 深处, 多深, गहरे', needsLabel: true },
  length: { unit: 'm', symbols: 'L l', words: 'long, width, wide, largo, ancho, anchura, 长, 原长, 宽度, 宽, लंबे, लंबा, लंबी, चौड़ाई', needsLabel: true },
  extension: { unit: 'm', symbols: 'ΔL Δl', words: '(stretch|extend|elongat)(s|es|ed)[ by], elongation, change in length, se (alarga|estira), 伸长[了], वृद्धि, खिंचता', needsLabel: true },
  area: { unit: 'm^2', symbols: 'A S', words: 'cross(-| )section[al area], (surface|contact) area, superficie, sección[ transversal], 受力面积, [横]截面积, अनुप्रस्थ काट' },
  volume: { unit: 'm^3', symbols: 'V', words: '容积', isStaged: true },
  speed: { unit: 'm/s', symbols: 'v u V', words: 'velocity, how fast, how fast (is|was|will) it [be ](moving|going|travel[l]ing), wave speed, rapidez, 速率, 波速, 多快, वेग, गति, रफ्तार, रफ़्तार', isStaged: true },
  averageSpeed: { unit: 'm/s', symbols: '', words: 'average velocity, mean (speed|velocity), (velocidad|rapidez) (media|promedio), 平均速率, औसत (वेग|गति)', needsLabel: true },
  acceleration: { unit: 'm/s^2', symbols: 'a', words: 'rate of acceleration', isSigned: true },
  deceleration: { unit: 'm/s^2', symbols: '', words: 'retardation, deceleración', needsLabel: true },
  mass: { unit: 'kg', symbols: 'm M', words: 'weigh[s|ing], pesa, 重, संहति' },
  force: { unit: 'N', symbols: 'F Fnet F_net', words: '(net|resultant|unbalanced|net external) force, fuerza (neta|resultante), 合力, 合外力, 作用力, 压力, 拉力, 推力, (परिणामी|नेट) बल' },
  weight: { unit: 'N', symbols: 'W w G P Fg F_g', words: 'weigh[s|ing], force of gravity, gravitational force, pesa, 重, 重量, वजन, वज़न', needsLabel: true },
  normalForce: { unit: 'N', symbols: 'N FN F_N Fn R', words: 'normal[ reaction], 支持力, 压力, अभिलंब प्रतिक्रिया', needsLabel: true },
  friction: { unit: 'N', symbols: 'f F Ff F_f Fr', words: '[kinetic |sliding ]friction[al][ force], force of [kinetic ]friction, [fuerza de ](rozamiento|fricción), 滑动摩擦力, घर्षण', needsLabel: true },
  frictionCoefficient: { unit: '', symbols: 'μ μk μ_k mu', words: 'coefficient of (kinetic|sliding) friction, [kinetic ]friction coefficient, coeficiente de (rozamiento|fricción)[ cinético| cinética], 摩擦(因数|系数)', needsLabel: true },
  momentum: { unit: 'kg*m/s', symbols: 'p', words: 'linear momentum, momento lineal' },
  moment: { unit: 'N*m', symbols: 'M τ T', words: 'torque, turning effect, torca, 扭矩, बल आघूर्ण', needsLabel: true },
  work: { unit: 'J', symbols: 'W', words: 'work done, 做功, 做的功' },
  energy: { unit: 'J', symbols: 'E ΔE', words: 'electrical energy, energía eléctrica, 电能, विद्युत ऊर्जा' },
  kineticEnergy: { unit: 'J', symbols: 'K KE Ek E_k Ec E_c Kmax K_max', words: '初动能', needsLabel: true },
  potentialEnergy: { unit: 'J', symbols: 'U PE GPE Ep E_p', words: 'gravitational potential energy, energía potencial gravitatoria, 势能', needsLabel: true },
  power: { unit: 'W', symbols: 'P', words: 'power (output|rating|consumption), electric[al] power, potencia eléctrica, 电功率' },
  density: { unit: 'kg/m^3', symbols: 'ρ d D rho', words: '' },
  pressure: { unit: 'Pa', symbols: 'P p', words: 'दबाव', isStaged: true },
  stress: { unit: 'Pa', symbols: 'σ', words: '(tensile|normal|compressive) stress, esfuerzo normal, 正应力', needsLabel: true },
  strain: { unit: '', symbols: 'ε', words: 'tensile strain, deformación', needsLabel: true },
  elasticModulus: { unit: 'Pa', symbols: 'E Y', words: 'young[s] modulus, elastic modulus, modulus of elasticity, módulo de elasticidad, 弹性模量', needsLabel: true },
  temperature: { unit: 'K', symbols: 'T', words: 'तापमान', isSigned: true, isStaged: true },
  temperatureChange: { unit: '°C', symbols: 'ΔT Δt', words: 'temperature (rise|increase), (rise|increase|change) in temperature, (aumento|variación) de temperatura, ताप (वृद्धि|में वृद्धि)', needsLabel: true },
  heat: { unit: 'J', symbols: 'Q q', words: 'energy, (heat|thermal) energy, energía, ऊर्जा' },
  specificHeat: { unit: 'J/(kg*°C)', symbols: 'c C s', words: 'specific heat capacity, 比热, विशिष्ट ऊष्मा धारिता' },
  latentHeat: { unit: 'J/kg', symbols: 'L', words: '[specific ]latent heat[ of fusion| of vaporization| of vaporisation], heat of (fusion|vaporization), 熔化热, 汽化热' },
  frequency: { unit: 'Hz', symbols: 'f ν', words: '' },
  thresholdFrequency: { unit: 'Hz', symbols: '', words: '极限频率', needsLabel: true },
  period: { unit: 's', symbols: 'T', words: 'time period, आवर्त काल', needsLabel: true },
  wavelength: { unit: 'm', symbols: 'λ lambda', words: 'de broglie wavelength, longitud de onda de de broglie, 德布罗意波长, तरंग दैर्ध्य, तरंगदैर्घ्य', needsLabel: true },
  focalLength: { unit: 'm', symbols: 'f', words: 'फ़ोकस दूरी', needsLabel: true, isSigned: true },
  objectDistance: { unit: 'm', symbols: 'u do d_o p', words: 'in front of, delante de, distancia objeto' },
  imageDistance: { unit: 'm', symbols: 'v di d_i q', words: '[real ]image, image position, position of the image, distance (of|to) the image, how far, imagen, distancia imagen, posición de la imagen, प्रतिबिंब', needsLabel: true, isSigned: true },
  charge: { unit: 'C', symbols: 'q Q', words: '[2 ][point ]charges, point charge, [2 ]cargas[ puntuales], [点]电荷, 电量, [बिंदु ]आवेश[ों]', isSigned: true },
  voltage: { unit: 'V', symbols: 'V U v Vin V_in Vs V_s', words: 'potential difference, (voltage|potential) drop, caída de tensión, (input|supply) voltage, tensión, diferencia de potencial, (voltaje|tensión) de entrada, (输入|电源)电压, वोल्टेज, वोल्टता' },
  outputVoltage: { unit: 'V', symbols: 'Vout V_out Vo V_o', words: 'voltage across r[_]2, tensión de salida', needsLabel: true },
  current: { unit: 'A', symbols: 'I i', words: 'electric current, intensidad[ de corriente| de la corriente], corriente eléctrica, विद्युत धारा' },
  resistance: { unit: 'Ω', symbols: 'R', words: '阻值' },
  capacitance: { unit: 'F', symbols: 'C', words: 'capacidad' },
  timeConstant: { unit: 's', symbols: 'τ tau', words: 'rc time constant, कालांक', needsLabel: true },
  workFunction: { unit: 'J', symbols: 'φ Φ ϕ W', words: 'función trabajo, trabajo de extracción', needsLabel: true },
  quantumNumber: { unit: '', symbols: 'n', words: 'principal quantum number', needsLabel: true },
  amount: { unit: 'mol', symbols: 'n', words: '(number of moles|moles|amount of substance), número de moles, मोल' },
  particleCount: { unit: '', symbols: 'N', words: '[number of ](molecules|particles|formula units), [número de ]moléculas, 分子[数], अणु, अणुओं की संख्या', needsLabel: true },
  molarMass: { unit: 'g/mol', symbols: 'M', words: '' },
  molarity: { unit: 'M', symbols: 'c C M', words: '[molar ]concentration, concentración[ molar], [物质的量]浓度, सांद्रता', isStaged: true },
  hydrogenIons: { unit: 'M', symbols: '[H+] [H3O+]', words: '(hydrogen|hydronium)(-| )ion concentration, (h+|h3o+) concentration, concentration of (hydrogen|hydronium) ions, concentración de (h+|iones hidrógeno), 氢离子浓度, हाइड्रोजन आयन सांद्रता', needsLabel: true },
  hydroxideIons: { unit: 'M', symbols: '[OH-]', words: 'hydroxide[ ion] concentration, oh- concentration', needsLabel: true },
  pH: { unit: '', symbols: '', words: 'ph值, ph मान', needsLabel: true },
  pOH: { unit: '', symbols: '', words: '', needsLabel: true },
  gravity: { unit: 'm/s^2', symbols: 'g', words: 'acceleration (due to|of) gravity, gravitational (acceleration|field strength), aceleración de la gravedad', needsLabel: true, value: '9.8' },
  lightSpeed: { unit: 'm/s', symbols: 'c', words: '', needsLabel: true, value: '299792458' },
  planckConstant: { unit: 'J*s', symbols: 'h', words: '', value: '6.62607015e-34' },
  coulombConstant: { unit: 'N*m^2/C^2', symbols: 'k K', words: '', value: '8.987551792e9' },
  gasConstant: { unit: 'Pa*m^3/(mol*K)', symbols: 'R', words: '', value: '8.314462618' },
  avogadroConstant: { unit: 'mol^-1', symbols: 'NA N_A', words: '', value: '6.02214076e23' },
  rydbergConstant: { unit: 'm^-1', symbols: 'R', words: '', value: '10973731.568' },
} satisfies Record<string, Concept>;

export type ConceptId = keyof typeof CONCEPT_TABLE;
export const CONCEPTS: Record<ConceptId, Concept> = CONCEPT_TABLE;
export const CONCEPT_IDS = Object.keys(CONCEPTS) as ConceptId[];
