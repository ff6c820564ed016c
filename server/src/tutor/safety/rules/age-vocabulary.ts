/** Word classes for ages written in digits, shared by all languages. */
export const AGE_WORD_CLASSES = {
  minor_age: '5|6|7|8|9|10|11|12|13|14|15|16|17',
  adult_age: '!(1|2|3|4|@minor_age|18) #',
};
