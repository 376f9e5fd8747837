// Each canonical term, with the English and Spanish spellings that stand for it.

type Synonyms = Record<string, string[]>;

const DIRECTION_SYNONYMS: Synonyms = {
  north: ['n', 'norte', 'nte'],
  south: ['s', 'so', 'sur'],
  east: ['e', 'este', 'oriente'],
  west: ['w', 'oeste', 'poniente'],
};

const STREET_TYPE_SYNONYMS: Synonyms = {
  // "St" is both, so "Saint" has to share its term.
  street: ['st', 'str', 'saint'],
  avenue: ['ave', 'av', 'avda'],
  boulevard: ['blvd', 'blv', 'bl', 'bulevar'],
  road: ['rd'],
  drive: ['dr', 'drv'],
  lane: ['ln'],
  way: ['wy'],
  court: ['ct', 'crt'],
  circle: ['cir', 'circulo'],
  place: ['pl'],
  parkway: ['pkwy', 'pky'],
  terrace: ['ter', 'terr'],
  trail: ['trl'],
  loop: [],
  highway: ['hwy', 'freeway', 'fwy', 'route', 'rte', 'sr', 'ca', 'carretera', 'autopista'],
};

const OTHER_SYNONYMS: Synonyms = {
  and: ['y', 'at', 'con', 'esquina', 'esq'],
  1: ['first', 'one', 'primera', 'uno'],
  2: ['second', 'two', 'segunda', 'dos'],
  3: ['third', 'three', 'tercera', 'tres'],
  4: ['fourth', 'four', 'cuarta', 'cuatro'],
  5: ['fifth', 'five', 'quinta', 'cinco'],
  6: ['sixth', 'six', 'sexta', 'seis'],
  7: ['seventh', 'seven', 'septima', 'siete'],
  8: ['eighth', 'eight', 'octava', 'ocho'],
  9: ['ninth', 'nine', 'novena', 'nueve'],
  10: ['tenth', 'ten', 'decima', 'diez'],
  11: ['eleventh', 'eleven', 'once'],
  12: ['twelfth', 'twelve', 'doce'],
  airport: ['aeropuerto'],
  bank: ['banco'],
  center: ['ctr', 'centre'],
  church: ['iglesia'],
  clinic: ['clinica'],
  college: ['colegio'],
  elementary: ['primaria'],
  fort: ['ft'],
  junior: ['jr'],
  library: ['biblioteca'],
  market: ['mercado'],
  mile: ['milla', 'millas'],
  mount: ['mt'],
  mountain: ['mtn'],
  park: ['parque'],
  pharmacy: ['farmacia'],
  school: ['escuela', 'hs'],
  station: ['estacion'],
  store: ['tienda'],
  university: ['universidad'],
  warehouse: ['bodega', 'almacen'],
};

export const TERM_BY_SPELLING = new Map(
  Object.entries({ ...DIRECTION_SYNONYMS, ...STREET_TYPE_SYNONYMS, ...OTHER_SYNONYMS }).flatMap(
    ([term, spellings]) => [term, ...spellings].map((spelling) => [spelling, term] as const),
  ),
);

export const DIRECTIONS = new Set(Object.keys(DIRECTION_SYNONYMS));
export const STREET_TYPES = new Set(Object.keys(STREET_TYPE_SYNONYMS));

/** Joins the two streets of a corner. */
export const CONJUNCTION = 'and';

/** Spanish speakers put any of these before a street of any type. */
export const STREET_PREFIXES = ['calle', 'avenida', 'camino', 'callejon', 'calzada'];

export const STOP_WORDS = new Set([
  CONJUNCTION,
  ...['the', 'of', 'on', 'in', 'near', 'corner', 'block', 'state'],
  ...['el', 'la', 'los', 'las', 'de', 'del', 'en', 'por', 'entre', 'cerca', 'cruce', 'cuadra'],
  ...['numero', 'no'],
  ...STREET_PREFIXES,
]);
