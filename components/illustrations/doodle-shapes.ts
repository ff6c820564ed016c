/** Stroke outlines in a 24 by 24 box. */
export const DOODLE_SHAPES = {
  plus: 'M12 4.5v15M4.5 12.3l15-.6',
  divide: 'M4 12.2l16-.4M12 5.5v.4M12 18.1v.4',
  root: 'M2 13.5l3-1.5 4 8 4.5-15.5H22',
  pi: 'M3.5 8.5Q5 6 8 6h12.5M9 6q0 8-2.5 13M15.5 6v10q0 4 4 2.5',
  triangle: 'M4 20V4l17 16zM4 15h5v5',
  ring: 'M12 5a7 7 0 1 0 .1 0',
  sparkle: 'M12 3q1 8 9 9-8 1-9 9-1-8-9-9 8-1 9-9z',
  flask: 'M9 3h6M10 3v6L4.5 19q-.7 2 1.5 2h12q2.2 0 1.5-2L14 9V3M7 15h10',
} as const;

export type DoodleShape = keyof typeof DOODLE_SHAPES;
