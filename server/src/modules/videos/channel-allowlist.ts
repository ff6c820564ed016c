import { getGradeLevel, type Language, type Learner } from '../../tutor/learner';

export interface Channel {
  id: string;
  title: string;
  language: Language;
  /** Inclusive grade levels, as returned by `getGradeLevel`. */
  minLevel: number;
  maxLevel: number;
}

type ChannelRow = [id: string, title: string, language: Language, min: number, max: number];

// The ids come from public third-party listings. Compare each with `channels.list` before release.
const CHANNEL_ROWS: ChannelRow[] = [
  ['UC4a-Gbdw7vOaccHmFo40b9g', 'Khan Academy', 'en', 0, 14],
  ['UCg4BkaHyyE_4-RvEMJ2PTtA', 'Khan Academy India - English', 'en', 1, 14],
  ['UCPlwvN0w4qFSP1FllALB92w', 'Numberblocks', 'en', 0, 2],
  ['UCRFIPG2u1DxKLNuE3y2SjHA', 'SciShow Kids', 'en', 0, 5],
  ['UCONtPx56PSebXJOxbFv-2jQ', 'Crash Course Kids', 'en', 3, 6],
  ['UCBuMwlP7kHkNxdPAqtFSJTw', 'Math Antics', 'en', 2, 14],
  ['UCb2GCoLSBXjmI_Qj1vk-44g', 'Amoeba Sisters', 'en', 7, 14],
  ['UCEWpbFLzoYGPfuWUMFPSaoA', 'The Organic Chemistry Tutor', 'en', 7, 14],
  ['UCX6b17PVsYBQ0ip5gyeme-Q', 'CrashCourse', 'en', 9, 14],
  ['UCYO_jab_esuFRV4b17AJtAw', '3Blue1Brown', 'en', 9, 14],
  ['UC8butISFwT-Wl7EV0hUK0BQ', 'freeCodeCamp.org', 'en', 9, 14],
  ['UCEBb1b_L6zDS3xTUrIALZOw', 'MIT OpenCourseWare', 'en', 11, 14],
  ['UCgdHSFcXvkN6O3NXvif0-pA', 'MATLAB', 'en', 11, 14],
  ['UCGQO3uUEXBLwDjNSlWFVMVQ', 'KhanAcademyEspañol', 'es', 0, 14],
  ['UCanMxWvOoiwtjLYm08Bo8QQ', 'Matemáticas profe Alex', 'es', 3, 14],
  ['UCU0kWLAbhVGxXarmE3b8rHg', 'Khan Academy India', 'hi', 0, 14],
  ['UCSs4A6HYKmHA2MG_0z-F0xw', '李永乐老师', 'zh', 9, 14],
];

const CHANNELS: Channel[] = CHANNEL_ROWS.map(([id, title, language, minLevel, maxLevel]) => ({
  id,
  title,
  language,
  minLevel,
  maxLevel,
}));

export function getLanguageChannels(language: Language): Channel[] {
  return CHANNELS.filter((channel) => channel.language === language);
}

export function getLearnerChannels({ language, grade }: Learner): Channel[] {
  const level = getGradeLevel(grade);
  return getLanguageChannels(language).filter(
    (channel) => channel.minLevel <= level && level <= channel.maxLevel,
  );
}
