import { expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['Find the simple interest on $1,200 at 5% for 3 years', ['180']],
  ['Find the simple interest on $600 at 8% for 9 months', ['36']],
  ['Find the simple interest and the total amount if P = $400, r = 5%, t = 2 years', ['40', '440']],
  ['Find the principal if $90 interest was earned in 3 years at 6%', ['500']],
  ['Find the rate if a principal of $2,000 earned $300 interest in 5 years', ['3']],
  ['How long will it take $800 to earn $96 simple interest at 3%?', ['4']],
  [
    'Mia invests $500 at 4% compounded quarterly. What will the account be worth in 6 years?',
    ['634.87'],
  ],
  ['Find the compound interest on $1,000 at 10% for 2 years', ['210']],
  ['Find the amount if $700 is invested at 3% compounded continuously for 10 years', ['944.90']],
  ['Calcula el interés simple de 500 euros al 4% anual durante 3 años', ['60']],
  ['本金2000元，年利率3%，存2年，求利息', ['120']],
  ['₹5000 पर 8% वार्षिक दर से 3 वर्ष का साधारण ब्याज ज्ञात कीजिए', ['1200']],
])('solves the interest problem: %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ values: expected, verification: 'verified' });
});

test.each([
  [
    'Find the sales tax and the total cost of a $35 purchase if the tax rate is 7.25%',
    ['2.54', '37.54'],
  ],
  ['Calculate a 15% tip on a $48 bill', ['7.2']],
  [
    'Omar bought a beach towel on sale at 30% off. The original price was $20. Find the sale price.',
    ['14'],
  ],
  ['The original price was $80. The sale price is $60. Find the discount rate.', ['25']],
  ['Find the commission on a $9,000 sale at 4%', ['360']],
  ['Un artículo cuesta $80 y tiene un descuento del 25%. Calcula el precio final.', ['60']],
  ['一件商品原价200元，降价15%，求现价', ['170']],
  ['एक वस्तु का अंकित मूल्य ₹800 है और छूट 10% है। विक्रय मूल्य ज्ञात कीजिए', ['720']],
])('solves the price problem: %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ values: expected, verification: 'verified' });
});

test.each([
  'Find the simple interest on $500 at 2% per month for 3 years',
  'Find the balance of $500 at 4% interest after 3 years',
  'Leo deposits $100 monthly at 4% compounded monthly. What will the account be worth in 5 years?',
  'Find the interest per year on $500 at 6% for 3 years',
  'Find the present value of $1000 at 5% compounded monthly for 3 years',
  'A sum amounts to $1100 in 2 years at 5% simple interest. Find the interest.',
  'The bill was $53 with tax of 6%. Find the tax.',
  'A discounted shirt costs $30. The discount was 25%. Find the discount.',
  'Sam earned $300 at a commission rate of 5%. Find the commission.',
  'A meal costs $53 including 6% tax. Find the tax.',
  'The sale price is $30 with a 25% discount. Find the discount.',
  'Ana paid $30 for a hat at a 25% discount. Find the discount.',
  'A coat costs $90 with a 20% discount and 5% tax. Find the total.',
  'A coat costs $90. The discount is 20%. Find the sale price of 2 coats.',
])('does not guess at: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('refuses a question about goods that have no given price', () => {
  const text = 'A shirt costs $40. It is 20% off. Find the sale price of a dozen.';
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('refuses a markup that is a percent of the selling price', () => {
  const text = 'A shirt costs $40. The markup is 20% of the selling price. Find the selling price.';
  expect(getSolveResult(text).status).toBe('unsupported');
});
