/** Matches "Is 6/8 in lowest terms?" and "Decide whether ...", but not the request "Can you ...". */
export const YES_NO_QUESTION =
  /^(?:is|are|can)\b(?! you)|\b(?:whether|(?:determine|decide|state) if)\b/i;
