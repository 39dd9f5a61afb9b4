import { groupBy } from '../../collections/groupBy';

/** Each word with its abbreviations and English translations, as `tokenizeAddress` spells them. */
type AbbreviationTable = Record<string, string>;

const STREET_TYPES: AbbreviationTable = {
  rua: 'r street',
  avenida: 'av ave avd avda aven avenue',
  travessa: 'tv trav trv tr',
  praca: 'pc pca pr prc square',
  praceta: 'pct pcta prct',
  largo: 'lg lgo lrg',
  calcada: 'cc calc cal cda',
  calcadinha: 'ccnh',
  estrada: 'estr est',
  alameda: 'al alam',
  azinhaga: 'az azinh',
  beco: 'bc',
  escadinhas: 'esc escad escnh',
  rotunda: 'rot',
  patio: 'pto',
  caminho: 'cam',
  impasse: 'imp',
  passeio: 'pass',
};

const TITLES: AbbreviationTable = {
  doutor: 'dr dout',
  doutora: 'dra dr',
  engenheiro: 'eng engo',
  engenheira: 'enga eng',
  professor: 'prof',
  professora: 'profa prof',
  arquiteto: 'arq arqt arqto arquitecto',
  dom: 'd',
  dona: 'd dna',
  padre: 'pe',
  frei: 'fr',
  general: 'gen gal',
  almirante: 'alm almte alte',
  marechal: 'mal mar',
  brigadeiro: 'brig',
  coronel: 'cel cor',
  comandante: 'cmdt cmdte cmte cte com',
  major: 'maj',
  capitao: 'cap',
  tenente: 'ten',
  sargento: 'sarg sgt',
  conselheiro: 'cons',
  presidente: 'pres',
  cardeal: 'card',
  ator: 'actor',
  atriz: 'actriz',
};

const OTHER_WORDS: AbbreviationTable = {
  sao: 's',
  santo: 'sto st s',
  santa: 'sta st s',
  nossa: 'n nsa',
  senhor: 'sr',
  senhora: 'sra sr s',
  marques: 'marq mq',
  visconde: 'visc',
  duque: 'dq',
  bairro: 'br bo',
  quinta: 'qta qt',
  urbanizacao: 'urb',
  jardim: 'jd jard garden',
  parque: 'pq park',
  campo: 'cpo',
  hospital: 'hosp',
  primeiro: '1 1o',
  aeroporto: 'airport',
  castelo: 'castle',
  elevador: 'lift elevator',
  estacao: 'station',
  estadio: 'stadium',
  igreja: 'church',
  mercado: 'market',
  miradouro: 'viewpoint',
  mosteiro: 'monastery',
  museu: 'museum',
  palacio: 'palace',
  torre: 'tower',
  universidade: 'univ university',
};

/** The numerals of kings and popes in street names. */
const ROMAN_NUMERALS: AbbreviationTable = {
  ii: '2',
  iii: '3',
  iv: '4',
  vi: '6',
  vii: '7',
  xii: '12',
  xxi: '21',
  xxiii: '23',
};

/** The word at index `i` spells `i + 1`. */
export const NUMBER_WORDS = splitWords(`um dois tres quatro cinco seis sete oito nove dez onze doze
  treze catorze quinze dezasseis dezassete dezoito dezanove vinte`);

export const STOP_WORDS = new Set(splitWords('de da do das dos d e a o as os ao aos'));
const STREET_TYPE_WORDS = listWords(STREET_TYPES);
const TITLE_WORDS = listWords(TITLES);

/** Words that describe a floor or a door. */
export const UNIT_WORDS = new Set(
  splitWords(`andar piso rc cv cave subcave sobreloja loja lj esq esqo esquerdo esquerda dto dta dt
    drt drto dir direito direita frente frt fte ft tras traseiras apartamento apart apto apt ap
    porta sala bloco bl fracao fraccao primeiro segundo terceiro quarto quinto sexto setimo oitavo
    escritorio floor flat apartment unit suite room left right`),
);

const ABBREVIATION_PAIRS = [
  ...[STREET_TYPES, TITLES, OTHER_WORDS].flatMap(listPairs),
  ...NUMBER_WORDS.map((word, index) => ({ word, abbreviation: String(index + 1) })),
  ...listPairs(ROMAN_NUMERALS),
];
const PAIRS_BY_WORD = groupBy(ABBREVIATION_PAIRS, ({ word }) => word);
const PAIRS_BY_ABBREVIATION = groupBy(ABBREVIATION_PAIRS, ({ abbreviation }) => abbreviation);

export type WordClass = 'stopWord' | 'streetType' | 'title' | 'keyword';

/** The last word always identifies a name, as in "Rua A" or "Rua do Capitão". */
export function classifyWord(word: string, isLast: boolean): WordClass {
  if (isLast) return 'keyword';
  if (STOP_WORDS.has(word)) return 'stopWord';
  if (STREET_TYPE_WORDS.has(word)) return 'streetType';
  return TITLE_WORDS.has(word) ? 'title' : 'keyword';
}

/** True for "Rua A" and "Alameda", which are whole names and also begin thousands of others. */
export function isGenericName(tokens: string[]): boolean {
  return tokens.every((token) => STOP_WORDS.has(token) || STREET_TYPE_WORDS.has(token));
}

/** The words that `token` abbreviates, most common first. */
export function expandAbbreviation(token: string): string[] {
  return PAIRS_BY_ABBREVIATION.get(token)?.map(({ word }) => word) ?? [];
}

/** The other spellings of `token`. Map data has abbreviations too, so this works both ways. */
export function listSynonyms(token: string): string[] {
  const expansions = expandAbbreviation(token);
  const pairs = [token, ...expansions].flatMap((word) => PAIRS_BY_WORD.get(word) ?? []);
  return [...expansions, ...pairs.map(({ abbreviation }) => abbreviation)];
}

function splitWords(text: string): string[] {
  return text.split(/\s+/);
}

function listPairs(table: AbbreviationTable) {
  return Object.entries(table).flatMap(([word, abbreviations]) =>
    splitWords(abbreviations).map((abbreviation) => ({ word, abbreviation })),
  );
}

function listWords(table: AbbreviationTable): Set<string> {
  return new Set(listPairs(table).flatMap(({ word, abbreviation }) => [word, abbreviation]));
}
