import { normalizeForSearch } from '@/domain/text/normalize';

const ARABIC = `
  دعاء الدعاء أدعية الأدعية دعوة ذكر الذكر أذكار الأذكار باب الباب فصل رقم
  ما ماذا يقول يقال أقول نقول تقول قول أدعو أدعي أفعل أعمل أريد أبغى أبي عايز عاوز بدي
  وش إيش شو شنو إيه كيف متى هل إذا لما لو حين عند عندما وقت أثناء عندي
  من في على إلى عن مع لمن اللي الذي التي أن أو ال ثم يا أنا هو هي هذا هذه واحد شخص حد
  کی کا سے میں کو`;

const ENGLISH = `
  dua duas duaa duaas doa douaa supplication supplications invocation remembrance remembrances
  dhikr zikr zikar thikr adhkar azkar athkar adhkaar azkaar chapter number
  what which when while how who should do does can say saying said recite read need want please
  an the of for to in into on upon at by with from about and or if during that this it
  im me my we our you your is am are be being was have has having get gets getting got feel feeling
  someone somebody something`;

// Arabic and Urdu particles in Latin spelling.
const LATIN = 'al el ul wa ya ki ke ka ko se mein par liye waqt';

const STOP_WORDS: ReadonlySet<string> = new Set(
  normalizeForSearch(`${ARABIC} ${ENGLISH} ${LATIN}`).split(' '),
);

/** True for a lone letter, or a normalized word that frames a request without naming its subject. */
export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word) || /^\D$/.test(word);
}
