import type { Translation } from '../translation';

export const auth: Translation<'auth'> = {
  tagline: '作业辅导，一小步一小步来。',
  createAccount: '创建账户',
  signIn: '登录',
  email: '家长邮箱',
  password: '密码',
  passwordHint: '至少 8 个字符。',
  emailInvalid: '请输入类似 sam@example.com 的邮箱。',
  passwordMissing: '请输入密码。',
  passwordTooShort: '请使用至少 8 个字符。',
  passwordTooLong: '请不要超过 {{maximum}} 个字符。',
  forgotPassword: '忘记密码？',
  noAds: '无广告',
  noChat: '无聊天',
  parentDashboard: '家长面板',
  agreement: '继续即表示你同意：',
  reset: {
    title: '重置密码',
    message: '我们会发一封邮件，你可以通过链接设置新密码。',
    send: '发送重置链接',
    sentTitle: '请查收邮件',
    sentMessage: '如果 {{email}} 已注册，链接很快就会送达。也请查看“垃圾邮件”和“推广”文件夹。',
    support: '联系客服',
  },
  gate: {
    title: '仅限家长',
    message: '请输入账户密码以继续。',
    password: '家长密码',
  },
  legal: {
    updatedOn: '更新于 {{date}}',
    linkApproval: '此链接将在 Chalkstep 之外打开。',
  },
};
