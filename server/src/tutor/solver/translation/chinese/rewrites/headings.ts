import type { Rewrite } from '../../glossary';
import { compilePattern, HAN } from './patterns';

/** Characters of praise, games and mascots. None names a number, an operation or a condition. */
const SLOGAN_CHARACTERS =
  `我你他她们咱谁家友伴童孩娃宝贝师生班校园堂场台站营室屋宫城堡国界地天空海洋河山林岛路桥门窗
  厅馆店市廊村快准棒好妙巧灵敏聪明慧智勇敢强牛酷优秀佳美乐趣欢喜爱开心细认真仔耐专静清楚审稳
  熟顺利功胜冠军王星神奇超级才华本领身手脑眼睛金火力气信赛闯冲关挑战拼搏练习训试考测验查展示
  显露争夺抢摘采捉钓送找帮助游戏玩跑跳飞爬登攀峰搬运载车船舟箭旗奖章杯礼物花草树果桃瓜莓菇蜜
  萝卜苹忙碌勤劳奋努拔踢球投篮滑梯秋滚雪吹泡放筝叶荷莲葵麦穗鹅燕蜻蜓蜗虫蟹豚鲸熊企刺猬蝌蚪恐
  龙妈爸爷奶哥姐弟妹哈嘿赞夸迹梦旅途航探险寻藏锁钥匙魔术擂筋注意惯态书洁规范踏实沉冷蘑兔猫狗
  猴鸡鸭鸟鱼虾蛙蚁蚂蜂蝶羊马虎鼠龟象鹿狐狸松青动医邮递员士官侦匠将兵达芒闪亮光彩红绿蓝春夏冬
  晨今课业学温故知新固基础风想思念看瞧写做题目答案照样仿例来吧啦呀哟哦喽很最又既更也都还就全
  能会行要请定可以肯当是的得了着起过儿子头啊始出发`.replace(/\s/g, '');

const ACTIVITY = '[想练试做看写赛算考]';
const NOT_COMPARED = '(?<![最更谁较])';

/** Words whose characters have a meaning in math when they stand apart. */
const SLOGAN_WORDS = [
  '数学|得数|结果|正确|直接|加油|自己|相信|先到|到家|(?<=看谁)先|生日|百花园|成功|完成?|把?口诀|补充完整|下列|下面|各题',
  `[计口]?算|${ACTIVITY}[一1]${ACTIVITY}|一[起定下显试展]|第一[名关]?(?![个步位])`,
  '比拼|比赛|比比(?=[谁看])|(?<=我[会能])比',
  '(?<=[算做又既都全最得])对(?![吗不错数])',
  `${NOT_COMPARED}小(?![数于的])(?=${HAN})`,
  `${NOT_COMPARED}大(?![小于约的])(?=${HAN})`,
].join('|');

const SLOGAN = `(?:${SLOGAN_WORDS}|[${SLOGAN_CHARACTERS}])`;
const CLAUSE_START = '(?<=^|[,.:;] ?)';
/** A clause that ends in 是, 的 or a bare question mark asks something: 计算正确的是. */
const CLAUSE_END = '(?<![是的])(?=[,.:;]|$)';

const NUMBER_KIND = '(?:有理数|实数|整数|分数|小数|整式|分式|多项式|二次根式|幂|\\d+以内数?|表内)';
const OPERATION =
  '(?:(?:加减乘除|加减|乘除|[加减乘除])法?(?:混合)?(?:运算|计算)?|(?:四则)?(?:混合)?(?:运算|计算))';

/** Workbooks head their exercises with slogans and titles, which no list of words can cover. */
export const HEADING_REWRITES: readonly Rewrite[] = [
  [/,?你[能会]都?(?:全对|[算做]对|行)吗\?/g, '.'],
  [compilePattern(`^${NUMBER_KIND}的?${OPERATION}(?=[:.])`), '计算'],
  // Beside a calculation with nothing to compare, 比一比 calls for a race.
  [/比[一1]比(?<=算.*|(?=.*[算看]))(?!.*(?:_ ?[\d(-]|[和与]))/g, ''],
  [compilePattern(`${CLAUSE_START}(?=${HAN}*算)${SLOGAN}{2,20}${CLAUSE_END}`), '计算'],
  [compilePattern(`${CLAUSE_START}${SLOGAN}{2,20}${CLAUSE_END}`), ''],
  [
    compilePattern(
      `${CLAUSE_START}${SLOGAN}{0,12}(?:[用列]?竖式|笔算)${SLOGAN}{0,12}${CLAUSE_END}`,
    ),
    '笔算',
  ],
];
