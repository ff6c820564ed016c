import type { Translation } from '../translation';

export const paywall: Translation<'paywall'> = {
  // U+2060 (word joiner) prevents a line break inside 家庭版.
  title: 'Chalkstep 家\u2060庭\u2060版',
  subtitle: '每天的作业都有人陪。',
  benefits: {
    unlimited: '不限次数解题，不再每天只有 3 次',
    family: '一份订阅，所有档案通用',
    cancel: '可随时在应用商店取消',
  },
  singlePeriod: {
    day: '每天',
    week: '每周',
    month: '每月',
    year: '每年',
  },
  multiplePeriods: {
    day: '每 {{periodCount}} 天',
    week: '每 {{periodCount}} 周',
    month: '每 {{periodCount}} 个月',
    year: '每 {{periodCount}} 年',
  },
  subscribe: '订阅',
  renewalTerms:
    '费用将立即从你的商店账户扣除，之后每个周期自动续费，除非在续订前至少 24 小时取消。',
  restore: '恢复购买',
  manage: '管理订阅',
  plansUnavailable: '未能加载应用商店的价格。',
  storeFailed: '应用商店未能完成操作，请重试。',
  notices: {
    pending: '应用商店正在等待付款或批准。完成后请回到此页面。',
    cancelled: '已取消购买，没有扣款。',
    inactive: '此商店账户下没有有效的订阅。',
  },
  activeTitle: '订阅成功',
  activeMessage: '全家都可以不限次数解题。谢谢你！',
  renewsOn: '将于 {{date}} 续订',
  endsOn: '将于 {{date}} 到期',
};
