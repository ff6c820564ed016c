import type { Translation } from '../translation';

export const paywall: Translation<'paywall'> = {
  title: 'Chalkstep Familia',
  subtitle: 'Ayuda para cada tarde de tarea.',
  benefits: {
    unlimited: 'Soluciones ilimitadas, en vez de 3 al día',
    family: 'Un plan para todos tus perfiles',
    cancel: 'Cancela cuando quieras en la tienda',
  },
  singlePeriod: {
    day: 'Diario',
    week: 'Semanal',
    month: 'Mensual',
    year: 'Anual',
  },
  multiplePeriods: {
    day: 'Cada {{periodCount}} días',
    week: 'Cada {{periodCount}} semanas',
    month: 'Cada {{periodCount}} meses',
    year: 'Cada {{periodCount}} años',
  },
  subscribe: 'Suscribirme',
  renewalTerms:
    'Se cobra ahora a tu cuenta de la tienda, y de nuevo cada periodo hasta que canceles al menos 24 horas antes de la renovación.',
  restore: 'Restaurar compras',
  manage: 'Gestionar suscripción',
  plansUnavailable: 'No se cargaron los precios de la tienda.',
  storeFailed: 'La tienda no pudo completarlo. Inténtalo de nuevo.',
  notices: {
    pending: 'La tienda espera el pago o la aprobación. Vuelve a esta pantalla cuando esté listo.',
    cancelled: 'Compra cancelada. No se te cobró nada.',
    inactive: 'No hay una suscripción activa en esta cuenta de la tienda.',
  },
  activeTitle: 'Tu suscripción está activa',
  activeMessage: 'Toda tu familia tiene soluciones ilimitadas. ¡Gracias!',
  renewsOn: 'Se renueva el {{date}}',
  endsOn: 'Termina el {{date}}',
};
