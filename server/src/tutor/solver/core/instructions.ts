import { createInstruction } from './phrases';

export const SOLVE = createInstruction(
  `solve, to solve, solving, solution, solutions, resuelve, resuelva, resolver, resolvamos, soluciona, solución,
   soluciones, 解, 求解, 解答, 解出, हल, सुलझाओ`,
);

export const SIMPLIFY = createInstruction(
  `simplify, to simplify, simplified, simplifying, simplifica, simplifique, simplificar, simplificado, 化简, 简化,
   सरल`,
);

export const EVALUATE = createInstruction(
  `evaluate, to evaluate, calculate, compute, work out, evalúa, evalúe, evaluar, calcula, calcule, calcular, 计算,
   算一算, 算一下, 口算, 求值, गणना, परिकलन`,
);

/** Verbs that ask for a result without naming its form. */
export const CALCULATE = createInstruction(
  `find, determine, what is, what's, whats, how much is, value, values, value of, exact value,
   exact value of, perform, performing, carry out, perform the indicated operation, complete,
   perform the indicated operations, perform the operation, perform the operations`,
);

/** Phrases that never change what is asked, so every method accepts them. */
const FILLER = createInstruction(
  `find, determine, give, get, what is, what's, whats, what are, what does, how much is, how do i,
   percent problem,
   to the equation, to each equation, to the following equation, to the given equation,
  
   your result, your results, your solution, your solutions, your final answer, solution to,
   solutions to, shown below, as shown, obtain, by hand, mentally, no calculator, analytically,
   carefully, all work, be sure to, make sure to, you must, justify each step,
   justify your answer, show work, show each step, show all your work, with steps, steps,
   how do you, how to, can you, could you, help me, help me with, help, i need, tell me, please, pls,
   hi, hello, hey, pip, thanks, thank you, the, each, this, these, following, below, given, exercise,
   exercises, problem, problems, question, in the following exercises, for the following exercises,
   in the following exercise, expression, expressions, equation, equations, answer, answers,
   your answer, your answers, result, results, value, values, value of, values of, exact value of,
   exact value, exactly, and, then, check, verify, check your work, check your answer, by checking,
   check your solution, show your work, show all work, show all steps, show your steps, show steps,
   step by step, if possible, if necessary, if needed, when necessary, as needed, where possible,
   without a calculator, without using a calculator, do not use a calculator, equal, equals, equal to,
   translate and, perform the indicated operation, perform the indicated operations,
   perform the operation, perform the operations, complete,
   halla, halle, hallar, encuentra, encuentre, encontrar, determina, obtén, cuál es, cuáles son,
   cuánto es, cuánto son, cuánto da, cuánto vale, qué es, por favor, ayúdame a, ayúdame con, hola,
   gracias, el, la, los, las, cada, esta, este, siguiente, siguientes, ecuación, ecuaciones, expresión,
   expresiones, ejercicio, ejercicios, en los siguientes ejercicios, operación, operaciones, realiza,
   efectúa, resultado, resultado de, respuesta, valor, valor de, y comprueba, y verifica, comprueba,
   verifica, paso a paso, si es posible,
   请, 请问, 帮我, 求, 求出, 下列, 下面, 各题, 各式, 方程, 算式, 式子, 的值, 的结果, 的解, 结果, 是多少,
   等于多少, 等于几, 是几, 得多少, 是什么, 并检验, 并验算, 检验, 验算, 呢, 谢谢,
   कृपया, कीजिए, कीजिये, करें, करो, करिए, कर दो, ज्ञात, निकालिए, निकालो, निकालें, बताइए, बताओ, बताएं,
   निम्नलिखित, निम्न, समीकरण, व्यंजक, प्रश्न, का मान, मान, को, क्या है, क्या होगा, क्या होगी, कितना है,
   कितनी है, कितना होता है, कितने होते हैं, कितना होगा, कितनी होगी, कितना हुआ, कितना, उत्तर, और, जाँच, जांच`,
);

export const NEUTRAL_INSTRUCTIONS = [SOLVE, SIMPLIFY, EVALUATE, FILLER];

/** Words that only join other phrases. They are neutral around a line, but templates see them. */
export const CONNECTIVES = createInstruction(
  `of, by, using, use, with, it, is, if, given that, write, express, leave, perform, as indicated,
   to find, to compute, to calculate, to determine, to obtain, si, 已知, 如果, 若, यदि, अगर, तो,
   de, del, usando, usa, utilizando, escribe,
   expresa, 用, 把, 将, 并, का, की, के, से, है, लिखिए, लिखो`,
);

export const ADD = createInstruction(
  `add, sum, sums, addition, suma, sume, sumar, 加法, जोड़िए, जोड़ो, योग, योगफल,
   additions, adding`,
);
const SUBTRACT = createInstruction(
  `subtract, difference, differences, subtraction, resta, reste, restar, diferencia, 减法, घटाइए, घटाओ, अंतर,
   subtractions, subtracting`,
);
export const MULTIPLY = createInstruction(
  `multiply, product, products, multiplication, multiplica, multiplique, multiplicar, producto, 乘法,
   multiplications, multiplying, mulitply, mutliply,
   गुणा, गुणनफल`,
);
export const DIVIDE = createInstruction(
  `divide, quotient, quotients, division, divida, dividir, cociente, 除法, भाग दीजिए, भागफल,
   divisions, dividing`,
);

/** "Add or subtract", "Find each product": the operators in the line already say this. */
export const OPERATION_INSTRUCTIONS = [ADD, SUBTRACT, MULTIPLY, DIVIDE, createInstruction('or')];

export const LOWEST_TERMS = createInstruction(
  `reduce, reduced, in lowest terms, to lowest terms, in simplest form, to simplest form,
   to lowest form, in lowest form, in reduced form, to simplest terms, in simplest terms,
   to its lowest terms, in its lowest terms,
   in simplified form, in its simplest form, reducir, en su mínima expresión, a su mínima expresión, 约分,
   最简形式, सरलतम रूप में`,
);
