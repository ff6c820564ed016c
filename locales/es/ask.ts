import type { Translation } from '../translation';

export const ask: Translation<'ask'> = {
  greeting: 'Hola, {{name}}',
  subtitle: '¿Qué resolvemos hoy?',
  offlineTitle: 'Necesita internet.',
  offlineMessage: 'Tu Historial y tu Ruta siguen disponibles.',
  problemLabel: 'Tu problema',
  problemPlaceholder: 'Escribe un problema',
  tooLong: 'Usa {{limit}} caracteres o menos.',
  solve: 'Resolver',
  tryOne: 'Prueba uno',
  freeSolvesLeft: 'Soluciones gratis para hoy: {{remaining}} de {{limit}}',
  edit: {
    title: 'Editar el problema',
    message: 'Cambia lo que Pip no entendió bien.',
  },
  limit: {
    title: 'Se acabaron las soluciones gratis de hoy',
    message:
      '¡Trabajaste mucho! Habrá más a las {{time}}, o un adulto puede desbloquearlas ahora. Tu problema se queda aquí.',
    askParent: 'Pedir a un adulto',
    later: 'Ahora no',
  },
  examples: {
    rounding: 'Redondea 4678 a la centena más cercana',
    percent: '¿Cuánto es el 15% de 80?',
    length: 'Convierte 5 km a m',
    temperature: 'Convierte 68 °F a °C',
    circleArea: 'Área de un círculo de radio 5 cm',
    determinant: 'Determinante de [[2, 1], [5, 3]]',
    speed: 'd = 120 km, t = 2 h, halla la velocidad',
    force: 'm = 5 kg, a = 4 m/s², halla F',
    molarMass: 'Masa molar de Ca(OH)2',
    balancing: 'Balancea H2 + O2 → H2O',
    current: 'V = 12 V, R = 4 Ω, halla I',
    resistors: 'Resistencia equivalente de 6 Ω y 3 Ω en paralelo',
    fromBinary: 'Convierte 101101 de binario a decimal',
    toBinary: 'Convierte 25 de decimal a binario',
  },
};
