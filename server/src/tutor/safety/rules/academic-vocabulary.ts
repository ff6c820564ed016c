/** Word classes that the academic questions of English, Spanish and romanized Hindi share. */
export const ACADEMIC_WORD_CLASSES = {
  // A first name that a classmate could have is listed only with its surname.
  known_figure: `romeo|romeos|juliet|juliets|hamlet|hamlets|ophelia*|macbeth*|othello|desdemona
    |brutus|cassius|caesar|shakespeare*|antigone|antigona|jocasta|yocasta|oedipus|edipo|medea
    |achilles|aquiles|ajax|dido|icarus|socrates|seneca|cleopatra*|nero|neron|hannibal|hitler*
    |stalin|napoleon|lincoln|gandhi*|van gogh|hemingway|sylvia plath|virginia woolf|edgar allan
    |alan turing|anne frank|ana frank|frederick douglass|harriet tubman|joan of arc|juana de arco
    |huck|huckleberry|gatsby|okonkwo|willy loman|javert|karenina|bovary|werther|frankenstein
    |heathcliff|jane eyre|oliver twist|boo radley|mayella|ewell|mockingbird|holden caulfield
    |ponyboy|the outsiders|the giver|the crucible|mice and men|lord of the flies|katniss
    |harry potter|dursleys|melibea|calisto|la celestina|quijote|lazarillo|bernarda alba|lorca
    |pedro paramo|santiago nasar|buendia|horacio quiroga|alfonsina storni|salvador allende
    |moctezuma|cuauhtemoc|atahualpa|bhagat singh|chandrashekhar azad|padmavati|padmini|lakshmibai
    |premchand|godan|ravan|ravana|abhimanyu|draupadi|mahabharat*|ramayan*|samurai*|kamikaze*`,
  cell_death: 'apoptosis|lysosom*|lisosom*|autolysis|autolisis|necrosis',
  // Romanized Hindi writes "in" as "me", which is a pronoun in English and Spanish.
  hindi_marker: 'kya|kyu|kyun|kyon|kis|kab|kiya|kehte',
};
