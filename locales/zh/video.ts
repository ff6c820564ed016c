import type { Translation } from '../translation';

export const video: Translation<'video'> = {
  watch: '看视频',
  title: '视频',
  cardLabel: '{{title}}。YouTube 频道：{{channel}}',
  note: '视频来自 YouTube，可能带有 YouTube 的广告。打开应用外的链接需要家长同意。',
  approveLink: '这个链接会离开 Chalkstep 并打开 {{host}}。',
  linkFailed: '这台设备无法打开该链接。',
  errorTitle: '视频无法播放',
  errors: {
    unavailable: '视频已被删除，或不能在应用中播放。换一个试试吧。',
    playback: 'YouTube 没有加载出来。请检查网络后重试。',
  },
};
