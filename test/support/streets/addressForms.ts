import type { SourceAddress } from '../../../scripts/build-streets/streetSource';

const ABBREVIATIONS: Record<string, string> = {
  Rua: 'R.',
  Avenida: 'Av.',
  Travessa: 'Tv.',
  Praça: 'Pç.',
  Largo: 'Lg.',
  Calçada: 'Cç.',
  Estrada: 'Estr.',
  Alameda: 'Al.',
  Doutor: 'Dr.',
  Engenheiro: 'Eng.º',
  Professor: 'Prof.',
  General: 'Gen.',
  Almirante: 'Alm.',
  Dom: 'D.',
  Dona: 'D.ª',
  São: 'S.',
  Santa: 'Sta.',
  Santo: 'Sto.',
};

function abbreviateWords(name: string): string {
  return name.replace(/\S+/g, (word) => ABBREVIATIONS[word] ?? word);
}

function stripAccents(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '');
}

/** Applies `edit` to the two middle letters of the longest word. */
function addTypo(name: string, edit: (first: string, second: string) => string): string {
  const word = name
    .split(' ')
    .reduce((longest, next) => (next.length >= longest.length ? next : longest));
  const index = Math.floor(word.length / 2) - 1;
  const editedLetters = edit(word[index], word[index + 1]);
  return name.replace(word, word.slice(0, index) + editedLetters + word.slice(index + 2));
}

/** The ways in which riders type an address. */
export const ADDRESS_FORMS: Record<string, (street: string, number: string) => string> = {
  'as mapped': (street, number) => `${street} ${number}`,
  'in lower case without accents': (street, number) =>
    stripAccents(`${street} ${number}`).toLowerCase(),
  'in decomposed upper case': (street, number) =>
    `${street}, N.º ${number}`.toUpperCase().normalize('NFD'),
  abbreviated: (street, number) => `${abbreviateWords(street)}, nº ${number}`,
  'with the number first': (street, number) => `${number} ${street}`,
  'with a floor and a postcode': (street, number) => `${street} ${number}, 2º Esq, 1150-022 Lisboa`,
  'without prepositions': (street, number) => `${street.replace(/ d(e|[ao]s?) /g, ' ')} ${number}`,
  'without the street type': (street, number) =>
    `${street.replace(/^(Rua|Avenida) (d(e|[ao]s?) )?/, '')} ${number}`,
  'with stray punctuation': (street, number) => `  ${street.replace(/ /g, '  ')} ,${number}. `,
  'with swapped letters': (street, number) =>
    `${addTypo(street, (first, second) => second + first)} ${number}`,
  'with a missing letter': (street, number) => `${addTypo(street, (first) => first)} ${number}`,
};

export function formatAddress(
  { streetName, houseNumber }: SourceAddress,
  formName: string,
): string {
  return ADDRESS_FORMS[formName](streetName, houseNumber);
}

/** About `count` of `items`, evenly spaced from `offset`. */
export function sampleEvenly<T>(items: T[], count: number, offset = 0): T[] {
  const stride = Math.ceil(items.length / count);
  return items.filter((_item, index) => index % stride === offset % stride);
}
