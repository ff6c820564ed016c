import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult, getStepTitles } from '../solver-helpers';

const LEARNER = { language: 'zh' } as const;

function expectValues(text: string, expected: string[]): void {
  expect(getAnswerValues(text, LEARNER)).toEqual(expected);
}

test.each([
  ['我是口算小明星！ 7×6=', ['42']],
  ['小猫钓鱼。 15-8=', ['7']],
  ['算一算，比一比。 12-5=', ['7']],
  ['一、直接写得数。（每题1分，共10分） 13-4=', ['9']],
  ['计算下面各题，能简算的要简算。 25×13×4', ['1300']],
  ['列竖式计算，带*的要验算。 456+378', ['834']],
  ['列式计算。 比360少75的数是多少？', ['285']],
  ['回答下列各题： 已知a=2，求3a的值．', ['6']],
  ['有理数的混合运算：-2^2+3', ['-1']],
])('skips the heading of %s', expectValues);

test.each([
  ['求下列函数的定义域：y=√(x-4)', ['x >= 4']],
  ['抛物线y=(x-3)^2+1的顶点坐标是____．', ['3', '1']],
  ['求曲线y=x^2在点(3,9)处的切线方程．', ['6*x - 9']],
  ['求过点(0,1)且与直线y=2x平行的直线方程．', ['2*x + 1']],
  ['用洛必达法则求下列极限：lim_(x->0) sin(3x)/x', ['3']],
  ['求点P(0,5)到直线3x+4y=0的距离．', ['4']],
  ['求-5的相反数的倒数', ['1/5']],
  ['求下列各数的平方根：49', ['7', '-7']],
  ['求下列各数的算术平方根：49', ['7']],
])('puts the noun of %s before its modifiers', expectValues);

test.each([
  ['把下面的百分数改写成小数。 12.5%', ['0.125']],
  ['将数字0.00042用科学记数法表示为____．', ['4.2*10^(-4)']],
  ['用四舍五入法对下列各数取近似数：2.718（精确到0.01）', ['2.72']],
  ['用“<”号把下列各数连接起来：2，-3，0', ['-3', '0', '2']],
  ['把2.718精确到0.1', ['2.7']],
  ['求下面各比的比值。 12:16', ['3/4']],
  ['用提取公因式法分解下列因式：2x^3-8x', ['2*x*(x - 2)*(x + 2)']],
])('reads the form that %s asks for', expectValues);

test.each([
  ['已知a=3，b=-2，则a^2-b的值为（ ）', ['11']],
  ['x为何值时，代数式3x-2与x+6的值相等？', ['4']],
  ['若2x-1与x-5互为相反数，则x=____．', ['2']],
  ['若分式(x^2-4)/(x+2)的值为0，则x的值为____．', ['2']],
  ['当k为何值时，2k+x的值为0？', ['-x/2']],
  ['x取哪些值时，2x-5的值大于3？', ['x > 4']],
  ['解下列方程（x>0）：x^2=16', ['4']],
  ['要使√(x-3)有意义，则x的取值范围是____．', ['x >= 3']],
])('reads the question in %s', expectValues);

test.each([
  ['48与12的和除以6，商是多少？', ['10']],
  ['被减数是82，减数是37，差是多少？', ['45']],
  ['1又1/2的4倍是多少？', ['6']],
  ['三加四再乘二等于几', ['14']],
  ['28比50少多少？', ['22']],
  ['24是6的几倍？', ['4']],
  ['计算 3x+1 减去 x-2', ['2*x + 3']],
  ['计算 x^2+3x+2 除以 x+1', ['x + 2']],
])('groups the operands of %s', expectValues);

test('shows the simplified expression before its value', () => {
  const { answer } = getSolution('化简求值：x(x+2)-x^2，其中x=4', LEARNER);
  expect(answer.text).toBe('2x; 8');
});

test('gives both derivatives that are asked for', () => {
  const { answer } = getSolution('求下列函数的一阶导数和二阶导数：y=x^4', LEARNER);
  expect(answer.text).toBe("y' = 4x³; y'' = 12x²");
});

test('takes out a shared factor as a shortcut', () => {
  expect(getStepTitles('简便计算：98×37+2×37', LEARNER)).toEqual(
    getStepTitles('Calculate using the distributive property: 98×37+2×37', LEARNER),
  );
});

test('says so when the steps use no shortcut', () => {
  const titles = getStepTitles('用简便方法计算。 13×17×3', { ...LEARNER, language: 'zh' });
  expect(titles.at(-1)).toBe('注意所用的方法');
});

test('uses the method that follows the equation in brackets', () => {
  expect(getStepTitles('按要求解下列方程：x^2-4x+3=0（公式法）', LEARNER)).toEqual(
    getStepTitles('Solve using the quadratic formula: x^2-4x+3=0', LEARNER),
  );
});

test.each([
  '计算：5除35',
  '2减去3的倒数是多少',
  '3与5的倒数的和是多少？',
  '只列式，不计算。 25×4',
  '先算加法，再算乘法。 3+4×5',
  '从左往右依次计算。 3+4×5',
  '说出运算顺序。 3+4×5',
  '下列计算正确的是：3+4',
  '小明把加号看成了减号。 9+4',
  '用去尾法保留一位小数：3.28',
  '求下列各数的立方根：√64',
  '若√(x-2)有意义，求y的取值范围．',
  '数据2，4，9的平均数与中位数的和是____．',
  '写出12的一个因数．',
  '写出不等式3x-1>8的一个解．',
  '一个数的平方根是4，求这个数．',
  '求方程x^2-5x+6=0的较大的根．',
  '求方程2x^2-3x+1=0的分数根．',
  '求方程2x=6的解的2倍．',
  '求曲线y=x^2在点(1,1)处的切线与x轴的交点．',
])('refuses %s, which has a word that changes the question', (text) => {
  expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
});
