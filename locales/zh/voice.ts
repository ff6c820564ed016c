import type { Translation } from '../translation';

export const voice: Translation<'voice'> = {
  holdToTalk: '按住说话',
  sayProblem: '把题目大声说出来。',
  startLabel: '开始录音',
  stopLabel: '停止并发送',
  cancelLabel: '取消录音',
  slideToCancel: '左滑取消',
  releaseToCancel: '松手取消',
  transcribing: 'Pip 正在记下来…',
  tooShort: '说话时一直按住，说完再松手。',
  denied: 'Pip 需要麦克风才能听到你。请在“设置”中开启，或改为打字。',
  unavailable: '这里还不能和 Pip 说话，你可以打字。',
  recorderFailed: '麦克风没有正常工作。请再试一次，或改为打字。',
};
