import type { Translation } from '../translation';

export const support: Translation<'support'> = {
  title: '客服',
  heading: '由真人为你解答',
  note: '每一封客服邮件都由真人阅读并回复，没有机器人，也没有套话。',
  compose: '给我们写信',
  subject: 'Chalkstep 客服（版本 {{version}}）',
  copy: '复制邮箱地址',
  copied: '已复制',
  noMailApp: '此设备未设置邮件应用。请复制地址，用任意邮箱写信。',
  privacyTip: '请不要在邮件中写密码或 PIN 码。',
};
