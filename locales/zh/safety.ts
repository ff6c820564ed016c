import type { Translation } from '../translation';

export const safety: Translation<'safety'> = {
  call: '拨打 {{number}}',
  text: '发短信给 {{number}}',
  close: '关闭这张卡片',
  linkFailed: '这台设备打不开。请用任何一部电话拨打 {{number}} 或发短信。',
  helpLink: '想找人聊聊吗？',
  help: {
    title: '你随时都可以求助。',
    body: '如果你感到难过、害怕或不安全，请马上告诉你信任的大人，比如亲人、老师或学校的心理老师。',
    crisisLineNote:
      '你可以随时免费拨打 988。打电话时说“Chinese”，就可以请中文口译员帮忙；短信没有中文服务。',
    emergencyNote: '如果你不在美国或加拿大，请拨打当地的紧急电话。',
  },
};
