import type { Messages } from './en';

export const zh: Messages = {
  footer: { privacy: '隐私政策', terms: '使用条款', support: '联系客服' },
  serverError: { title: '出了点问题', message: '请稍后再试。' },
  rateLimited: { title: '尝试次数过多', message: '请一小时后再试。' },
  unknownLink: {
    title: '找不到链接',
    message: '此链接不完整或已不存在。请打开 Chalkstep 发来的最新邮件。',
  },
  usedLinkTitle: '链接已使用',
  expiredLinkTitle: '链接已过期',

  confirmation: {
    mail: (firstName) => ({
      subject: `请确认${firstName}的 Chalkstep 档案`,
      paragraphs: [
        `您的 Chalkstep 账户中新增了${firstName}的档案。档案需经家长或监护人同意后才能使用。`,
        '我们会收集孩子的名字、年级和语言，孩子提交的题目和照片，课程与学习进度，以及关怀卡片的显示记录。录音只用于转成文字，绝不保存。',
        '这些信息仅用于辅导孩子并向您展示进度。我们的服务提供商可能为此处理题目、照片和录音。推荐视频来自 YouTube，显示视频时 YouTube 会收到设备信息。我们不出售数据，也不投放自己的广告。',
      ],
      buttonLabel: '查看并确认',
      notes: [
        '此链接只能使用一次，24 小时后失效。',
        '如果您不确认，我们不会再收集任何信息，并会在 30 天后删除该档案。',
      ],
    }),
    form: (firstName) => ({
      title: `确认${firstName}的档案`,
      message: '点一下，就可以开始学习了。',
    }),
    consent:
      '确认即表示您是孩子的家长或监护人，并同意 Chalkstep 按照《隐私政策》收集孩子的名字、年级、语言、题目、照片和学习进度。您可以随时删除档案以撤回同意。',
    buttonLabel: '确认档案',
    done: (firstName) => ({
      title: '档案已确认',
      message: `${firstName}现在可以打开 Chalkstep，点自己的名字并输入 PIN 码。`,
    }),
    usedMessage: '此档案已经确认，无需其他操作。',
    expiredMessage:
      '链接 24 小时内有效，且只有最新的链接可用。请在 Chalkstep 中点该档案，然后选择“重新发送”。',
    followUpMail: (firstName) => ({
      subject: `您已确认${firstName}的 Chalkstep 档案`,
      paragraphs: [
        `您昨天同意了${firstName}使用 Chalkstep。如果是您本人操作，则无需处理。`,
        '您可以随时撤回同意：在应用中打开家长面板并删除该档案，其中的题目、照片、课程和进度都会被清除。您也可以通过下方按钮删除整个账户。',
      ],
      buttonLabel: '申请删除账户',
      notes: ['如果不是您本人操作，请回复此邮件。每封邮件都由真人阅读和回复。'],
    }),
  },

  passwordReset: {
    mail: {
      subject: '重置您的 Chalkstep 密码',
      paragraphs: ['我们收到了重置您 Chalkstep 账户密码的请求。'],
      buttonLabel: '设置新密码',
      notes: [
        '此链接只能使用一次，1 小时后失效。',
        '如果这不是您的请求，请忽略此邮件，密码不会改变。',
      ],
    },
    form: { title: '设置新密码', message: '请至少使用 8 个字符。所有设备都会退出登录。' },
    fieldLabel: '新密码',
    fieldError: '请使用 8 到 128 个字符。',
    buttonLabel: '保存密码',
    done: { title: '密码已更改', message: '请打开 Chalkstep，用新密码登录。' },
    usedMessage: '已通过此链接更改过密码。请打开 Chalkstep 登录。',
    expiredMessage: '链接 1 小时内有效，且只有最新的链接可用。请在登录页面重新申请。',
  },

  accountDeletion: {
    requestForm: {
      title: '删除账户',
      message: '请输入您 Chalkstep 账户的邮箱，我们会发送确认链接。',
    },
    fieldLabel: '家长邮箱',
    fieldError: '请输入类似 name@example.com 的地址。',
    requestButtonLabel: '发送链接',
    requested: {
      title: '请查收邮件',
      message: '如果该邮箱注册过账户，链接很快就会送达。也请查看垃圾邮件和推广邮件。',
    },
    mail: {
      subject: '请确认删除您的 Chalkstep 账户',
      paragraphs: ['我们收到了删除您 Chalkstep 账户及全部数据的请求。'],
      buttonLabel: '查看并删除',
      notes: [
        '此链接只能使用一次，1 小时后失效。',
        '如果这不是您的请求，请忽略此邮件，任何内容都不会被删除。',
      ],
    },
    form: (email) => ({
      title: '删除全部内容？',
      message: `这会清除账户 ${email} 及其所有档案、照片、课程和学习路径，且无法撤销。`,
    }),
    storeNote: '删除账户不会取消订阅。请在 App Store 或 Google Play 中取消。',
    buttonLabel: '删除我的账户',
    done: { title: '账户已删除', message: '感谢您使用 Chalkstep 学习。' },
    usedMessage: '此请求已处理完毕。',
    expiredMessage: '链接 1 小时内有效，且只有最新的链接可用。未删除任何内容，您可以重新申请链接。',
  },
};
