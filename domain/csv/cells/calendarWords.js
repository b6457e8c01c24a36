// English, German, French and Polish, without accents. Polish dates also use Roman numerals.
const MONTH_WORDS = [
  'jan january januar janner janv janvier sty styczen stycznia i',
  'feb february februar fev fevr fevrier lut luty lutego ii',
  'mar march marz maerz mrz mars marzec marca iii',
  'apr april avr avril kwi kwiecien kwietnia iv',
  'may mai maj maja v',
  'jun june juni juin cze czerwiec czerwca vi',
  'jul july juli juil juill juillet lip lipiec lipca vii',
  'aug august aou aout sie sierpien sierpnia viii',
  'sep sept september septembre wrz wrzesien wrzesnia ix',
  'oct october okt oktober octobre paz pazdziernik pazdziernika x',
  'nov november novembre lis listopad listopada xi',
  'dec december dez dezember decembre gru grudzien grudnia xii',
];

const WEEKDAY_WORDS = new Set(
  `monday tuesday wednesday thursday friday saturday sunday mon tue tues wed thu thur thurs fri sat
   sun montag dienstag mittwoch donnerstag freitag samstag sonntag mo di mi do fr sa so lundi mardi
   mercredi jeudi vendredi samedi dimanche lun mar mer jeu ven sam dim poniedzialek wtorek sroda
   czwartek piatek sobota niedziela pon wt sr czw pt sob niedz`.split(/\s+/),
);

const MONTHS_BY_WORD = new Map(
  MONTH_WORDS.flatMap((words, index) => words.split(' ').map((word) => [word, index + 1])),
);

/** Returns the month, 1 to 12, that the text key `word` names, or NaN. */
export const parseMonthWord = (word) => MONTHS_BY_WORD.get(word) ?? NaN;

export const isWeekdayWord = (word) => WEEKDAY_WORDS.has(word);
