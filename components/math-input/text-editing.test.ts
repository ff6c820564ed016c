import { deleteBackward, insertKey } from './text-editing';

const plusKey = { id: 'plus', label: '+', prefix: '+', suffix: '' };
const rootKey = { id: 'squareRoot', label: '√', prefix: '√(', suffix: ')' };

describe('insertKey', () => {
  it('inserts at the cursor', () => {
    expect(insertKey('23', { start: 1, end: 1 }, plusKey)).toEqual({ text: '2+3', cursorIndex: 2 });
  });

  it('replaces the selection with an operator', () => {
    expect(insertKey('2--3', { start: 1, end: 3 }, plusKey).text).toBe('2+3');
  });

  it('leaves the cursor between a pair of brackets', () => {
    expect(insertKey('', { start: 0, end: 0 }, rootKey)).toEqual({ text: '√()', cursorIndex: 2 });
  });

  it('wraps a selection made right to left', () => {
    expect(insertKey('1+49', { start: 4, end: 2 }, rootKey).text).toBe('1+√(49)');
  });
});

describe('deleteBackward', () => {
  it('deletes a whole surrogate pair', () => {
    expect(deleteBackward('2𝑥', { start: 3, end: 3 })).toEqual({ text: '2', cursorIndex: 1 });
  });

  it('deletes only the selection', () => {
    expect(deleteBackward('1234', { start: 1, end: 3 })).toEqual({ text: '14', cursorIndex: 1 });
  });
});
