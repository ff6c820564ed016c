function listAges(minAge: number, maxAge: number): string {
  return Array.from({ length: maxAge - minAge + 1 }, (_, index) => minAge + index).join('|');
}

/** Word classes for ages written in digits, shared by all languages. */
export const AGE_WORD_CLASSES = {
  minor_age: listAges(5, 17),
  adult_age: listAges(19, 79),
};
