import type { Area, MethodResult, Problem } from '../core/method';

/** Passes the result of every method of `area` through `transform`, which returns null to refuse it. */
export function mapResults(
  area: Area,
  transform: (result: MethodResult, problem: Problem) => MethodResult | null,
): Area {
  const applyTransform = (result: MethodResult | null, problem: Problem): MethodResult | null =>
    result && transform(result, problem);
  return {
    ...area,
    lineMethods: area.lineMethods.map((method) => ({
      ...method,
      solveLine: (problem) => applyTransform(method.solveLine(problem), problem),
    })),
    textMethods: area.textMethods.map(
      (method) => (problem) => applyTransform(method(problem), problem),
    ),
  };
}
