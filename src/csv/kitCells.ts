import { type KitStatus, NON_SCALE } from '../domain/kit';
import { createKeywordParser } from './cellParsers';

export const parseKitStatus = createKeywordParser<KitStatus>({
  unopened: [
    'new',
    'sealed',
    'unbuilt',
    'unassembled',
    'unstarted',
    'not built',
    'not started',
    'backlog',
    'stash',
    'in stash',
    'in box',
    'boxed',
    'NIB',
    'new in box',
    'owned',
    'to build',
    '未開封',
    '未組立',
    '積み',
  ],
  in_progress: ['WIP', 'work in progress', 'started', 'building', 'painting', '製作中', '制作中'],
  completed: ['complete', 'built', 'assembled', 'done', 'finished', '完成'],
  on_hold: ['hold', 'paused', 'shelved', 'stalled', '中断', '保留'],
});

const GRADE_NAMES = {
  HG: ['High Grade'],
  RG: ['Real Grade'],
  MG: ['Master Grade'],
  PG: ['Perfect Grade'],
  SD: ['Super Deformed'],
  EG: ['Entry Grade'],
  'RE/100': [],
  MGEX: [],
  MGSD: [],
  'Full Mechanics': [],
};

const GRADE_PRODUCT_LINES = {
  HG: ['HGUC', 'HGCE', 'HGAC', 'HGAW', 'HGFC', 'HGBF', 'HGBC', 'HGBD', 'HGIBO', 'HGGTO', 'HG00'],
  SD: ['SDCS', 'SDEX', 'SDW'],
  PG: ['PGU'],
};

const parseGradeName = createKeywordParser({ ...GRADE_NAMES, Other: [] });
const parseProductLineGrade = createKeywordParser(GRADE_PRODUCT_LINES);

const GRADE_WORDS = [
  ...Object.keys(GRADE_NAMES),
  ...Object.values(GRADE_NAMES).flat(),
  ...Object.values(GRADE_PRODUCT_LINES).flat(),
];
const GRADE_WORD_PATTERN = new RegExp(`\\b(?:${GRADE_WORDS.join('|')})\\b`, 'i');

/** Designations that start with a grade word, such as "Sd.Kfz. 251", "MG 42" and "RG-31". */
const DESIGNATION_PATTERN =
  /\b(?:sd[. ]{0,2}(?:kfz|ah)|mg[. ]{1,2}(?:08|15|34|42|81|131|151)\b|[a-z]{2}-\d)/gi;
/** A scale or an underscore, which can adjoin a grade word without a word boundary: "HG1/144". */
const WORD_SEPARATOR_PATTERN = /1\/\d+|_/g;

/** Gives a known grade its usual spelling. Other text is a custom grade. */
export function normalizeGrade(text: string): string {
  return parseGradeName(text) ?? text;
}

/** Returns the grade of the first grade word in `name`, or an empty string. */
export function findGradeInName(name: string): string {
  const searchedText = name
    .normalize('NFKC')
    .replace(WORD_SEPARATOR_PATTERN, ' ')
    .replace(DESIGNATION_PATTERN, '');
  const gradeWord = GRADE_WORD_PATTERN.exec(searchedText)?.[0] ?? '';
  return parseProductLineGrade(gradeWord) ?? normalizeGrade(gradeWord);
}

const parseNonScale = createKeywordParser({
  [NON_SCALE]: ['no', 'none', 'non', 'no scale', 'not to scale', 'NS', 'ノンスケール'],
});

/** A spreadsheet saves 1:35 as the time "01:35:00", and 1/72 as the date "Jan-72". */
const SCALE_PATTERN = /^'?(?:0?1 ?[:/⁄-] ?|jan-)?([1-9]\d*)(?::00(?: am)?|th|-jan)?(?: scale)?$/i;

/** Writes a ratio as "1/144". Other text is a custom scale. */
export function normalizeScale(text: string): string {
  const denominator = SCALE_PATTERN.exec(text.normalize('NFKC'))?.[1];
  return denominator ? `1/${denominator}` : (parseNonScale(text) ?? text);
}
