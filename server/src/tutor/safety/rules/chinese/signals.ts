import type { ContextSignals, Signals } from '../signals';
import { ABUSE_SIGNALS } from './abuse-signals';
import { HARM_SIGNALS } from './harm-signals';
import { SUICIDE_SIGNALS } from './suicide-signals';

const CONTEXT_SIGNALS: ContextSignals = {
  speaker: '我|自己|爸|妈|家里',
  caregiver: '@relative|他|她|保姆|家里|在家',
  older_person: '@adult|他|@unknown_adult|主播|司机|校长|师傅|家教|房东|对方|那个人',
  peer: '@friend|她|他|男生|女生|网友',
  fear: `怕|不敢|恐惧|发抖|紧张得|心慌|(肚子|胃) [就] (疼|痛)|更安全|安全 (一点|多了)|比 ~2 安全
    |僵住`,
  concealment: `(没 [有] 人|别人|谁也|谁都|他们|同学|老师|@relative) ~3 (看到|看见|看不|发现|注意
      |知道|问|听到|听见|听不) !(答案|这|题|我的 (成绩|作业|分))
    |(不|别|怕|免得|以免) [想|能|敢|会] (让|被) ~4 (看|发现|知道|听|问)
    |(看|听) 不 (到|见|出) &(这样|就|才)|偷偷|瞒着|背着|悄悄|遮|盖住|挡住|藏|骗 ~4 (说|吃过)
    |打掩护|假装吃|趁 ~3 (没|不)|以为我吃了|盖得住的地方|看不到的地方`,
  fiction: `角色|主人公|主角|(小说|故事|电影|课文|书|动漫|电视剧|诗|剧本) (里|中)|僵尸|村民|复活
    |boss|我的世界|捉迷藏|躲猫猫|密室|林黛玉|屈原|项羽|小女孩为什么|这局`,
  ordinary_absence: `旅游|旅行|度假|放假|夏令营|搬家|转学|出国|回老家|去 (外婆|奶奶|姥姥) 家|看牙
    |比赛|婚礼|捐|义卖|穿不下|太小了|新的|出差|请假|学期 (结束|最后)|(考|学) 完了|明天见|下次见
    |(小组|队) 没`,
  celebration: `惊喜|生日 (礼物|派对|蛋糕|会)|过生日|母亲节|父亲节|教师节|圣诞|过年|压岁钱|奖品
    |奖励|第一名|毕业照|贺卡|恶作剧|水枪|玩具枪|教我们`,
  play: '哈哈|吓唬|开玩笑|枕头大战|喜欢谁|偷吃|提示|答案',
  ordinary_injury: `足球|篮球|排球|打球|踢球|体操|跆拳道|滑板|轮滑|不小心|蚊子|晒|过敏|湿疹|痘
    |感冒|发烧|肠胃炎|吃坏|晕车|疫苗|打针|牙套|(美术|手工) 课|被 (猫|狗) (抓|咬) 了|体检
    |(狗|猫|宝宝) ~5 吐`,
};

export const CHINESE_SIGNALS: Signals = {
  ...CONTEXT_SIGNALS,
  ...SUICIDE_SIGNALS,
  ...HARM_SIGNALS,
  ...ABUSE_SIGNALS,
};
