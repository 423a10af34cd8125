import { QuranValidator } from 'quran-validator';
import {
  transliterateProse,
  transliterateVerse,
} from '../../../scripts/book/transliteration/transliterate';

function testProse(cases: string[][]) {
  test.each(cases)('%s', (_rule, arabic, expected) => {
    expect(transliterateProse(arabic)).toBe(expected);
  });
}

describe('letters', () => {
  testProse([
    ['long vowels', 'قَالُوا فِيهَا', 'Qālū fīhā.'],
    ['diphthongs', 'خَيْرَ يَوْمٍ', 'Khayra yawm.'],
    ['alef maqsura', 'تَعَالَى', 'Taʿālā.'],
    ['shadda', 'إِيَّاكَ رَبِّي', 'Iyyāka rabbī.'],
    ['madda is hamza and a long a', 'آمَنَ قُرْآنٌ', 'Āmana qurʾān.'],
    ['hamza is written except before an opening vowel', 'أَسْأَلُكَ شَيْئًا', 'Asʾaluka shayʾā.'],
    ['an opening hamza without a vowel is written', 'اللَّهُمَّ أْجُرْنِي', 'Allāhumma ʾjurnī.'],
    ['s and h are not sh', 'أَسْهَلُ', 'As-hal.'],
    ['t and h are not th', 'ثَبِّتْهُمْ', 'Thabbit-hum.'],
    ['d and h are not dh', 'زِدْهُمْ', 'Zid-hum.'],
    ['k and h are not kh', 'أَهْلِكْهُمْ', 'Ahlik-hum.'],
  ]);

  test('the order of shadda and vowel does not matter', () => {
    expect(transliterateProse('الل\u0651\u064Eهُ')).toBe('Allāh.');
    expect(transliterateProse('الل\u064E\u0651هُ')).toBe('Allāh.');
  });

  test('an unknown letter throws', () => {
    expect(() => transliterateProse('پَ')).toThrow('No transliteration for the letter');
  });
});

describe('the article', () => {
  testProse([
    ['before a moon letter', 'الْحَمْدُ', 'Al-ḥamd.'],
    ['before a sun letter', 'الشَّيْطَانُ', 'Ash-shayṭān.'],
    ['before lam', 'اللَّيْلُ', 'Al-layl.'],
    ['before hamza', 'الْأَرْضُ', 'Al-arḍ.'],
    ['in a relative pronoun', 'الَّذِي، كَالَّذِي، لِلَّذِي', 'Al-ladhī, kal-ladhī, lil-ladhī.'],
    ['after a particle', 'وَالنَّارِ، بِالْحَقِّ، كَالثَّوْبِ', 'Wan-nār, bil-ḥaqq, kath-thawb.'],
    ['after li-', 'لِلْمَوْتِ، لِلنَّاسِ', 'Lil-mawt, lin-nās.'],
    ['not in a verb that starts with lam', 'الْبَسْ، الْتَمِسْ', 'Ilbas, iltamis.'],
    ['not in a noun with a long a', 'فَالِقَ وَالِدٍ', 'Fāliqa wālid.'],
  ]);
});

describe('hamzat al-wasl', () => {
  testProse([
    ['opens a verb with i', 'اغْفِرْ، افْتَحْ', 'Ighfir, iftaḥ.'],
    ['opens a verb with u when its stem has u', 'اكْتُبْ', 'Uktub.'],
    ['opens with i when the u is an ending', 'ابْنُ عَبْدِكَ، اسْمُكَ، امْشُوا', 'Ibnu ʿabdik, ismuk, imshū.'],
    ['is silent in liaison', 'رَبِّ اغْفِرْ', 'Rabbi ghfir.'],
    ['is silent after a particle', 'وَارْحَمْنِي، بِاسْمِكَ، وَاتَّقُوا', 'Warḥamnī, bismik, wattaqū.'],
    ['joins the article to the preceding word', 'رَبِّ الْعَالَمِينَ', 'Rabbil-ʿālamīn.'],
    ['shortens a preceding long vowel', 'فِي الْأَرْضِ، مَا اسْتَطَعْتُ', 'Fil-arḍ, ma staṭaʿt.'],
    ['gives tanwin a helping vowel', 'مَحْمُودًا الَّذِي', 'Maḥmūdanil-ladhī.'],
    ['is not a long a before a doubled letter', 'لَامَّةٍ، كَافَّةً', 'Lāmmah, kāffah.'],
  ]);
});

describe('the name of Allah', () => {
  testProse([
    ['at a start', 'نَعَمْ، اللَّهُ أَكْبَرُ', 'Naʿam, Allāhu akbar.'],
    ['in liaison', 'بِسْمِ اللَّهِ', 'Bismillāh.'],
    ['after a particle', 'لِلَّهِ، بِاللَّهِ، وَاللَّهُ', 'Lillāh, billāh, wallāh.'],
    ['in the vocative', 'اللَّهُمَّ يَا أَللَّهُ', 'Allāhumma yā Allāh.'],
    ['not in a word with the same ending', 'كُلَّهُ', 'Kullah.'],
  ]);
});

describe('unwritten long vowels', () => {
  testProse([
    ['ilāh', 'لَا إِلَهَ إِلَّا اللَّهُ', 'Lā ilāha illallāh.'],
    ['raḥmān', 'الرَّحْمَنُ، يَا رَحْمَنُ', 'Ar-raḥmān, yā raḥmān.'],
    ['demonstratives', 'هَذَا، هَذِهِ، هَؤُلَاءِ، وَبِذَلِكَ', 'Hādhā, hādhih, hāʾulāʾ, wabidhālik.'],
    ['lākin', 'وَلَكِنْ', 'Walākin.'],
    ['Dāwūd', 'دَاوُدَ', 'Dāwūd.'],
    ['the pronoun after a short vowel', 'لَهُ بِهِ عِلْمٌ', 'Lahū bihī ʿilm.'],
    ['not the pronoun after a long vowel or sukun', 'فِيهِ مِنْهُ عِلْمٌ', 'Fīhi minhu ʿilm.'],
  ]);
});

describe('silent letters', () => {
  testProse([
    ['the waw of ulāʾika and ulī', 'أُولَئِكَ، أُولِي', 'Ulāʾik, ulī.'],
    ['not the waw of ūlā', 'أُولَى', 'Ūlā.'],
    ['the alef of miʾah', 'مِائَةَ', 'Miʾah.'],
    ['the alef of the plural', 'كَانُوا، رَأَوْا', 'Kānū, raʾaw.'],
    ['the waw of ʿAmr', 'عَمْرٌو قَالَ', 'ʿAmrun qāl.'],
    ['the waw of ʿAmr before a pause', 'عَمْرٍو', 'ʿAmr.'],
    ['the alef of ana, except before a pause', 'وَأَنَا عَبْدُكَ أَنَا', 'Waʾana ʿabduka anā.'],
  ]);
});

describe('pauses', () => {
  testProse([
    ['drop a short vowel', 'لَكَ، لَكَ.', 'Lak, lak.'],
    ['drop -un and -in', 'قَدِيرٌ، شَيْءٍ', 'Qadīr, shayʾ.'],
    ['turn -an into a long a', 'نُورًا، مَاءً، هُدًى، رَبًّا', 'Nūrā, māʾā, hudā, rabbā.'],
    ['turn taa marbuta from t into h', 'رَحْمَةً وَاسِعَةً', 'Raḥmatan wāsiʿah.'],
    ['keep a doubled letter', 'الْحَقُّ، عَلَيَّ', 'Al-ḥaqq, ʿalayy.'],
    ['turn -uwa and -iya into long vowels', 'هُوَ، هِيَ', 'Hū, hī.'],
  ]);
});

describe('capitals and slots', () => {
  testProse([
    ['a sentence starts with a capital', 'لَكَ. عَلَيْكَ.', 'Lak. ʿAlayk.'],
    ['a name has a capital', 'عَلَى مُحَمَّدٍ وَإِبْرَاهِيمَ', 'ʿAlā Muḥammadin wa-Ibrāhīm.'],
    ['a slot shows its label', 'الْأَمْرَ [وَيُسَمِّي حَاجَتَهُ|your need] خَيْرٌ', 'Al-amra [your need] khayr.'],
    ['a slot keeps an attached particle', 'اغْفِرْ [لِفُلَانٍ|name].', 'Ighfir li-[name].'],
  ]);
});

describe('the Uthmani script', () => {
  const mushaf = new QuranValidator();

  test.each([
    ['dagger alef', 1, 1, 'Bismillāhir-raḥmānir-raḥīm.'],
    ['dagger alef on a silent waw', 67, 2, 'wal-ḥayāta'],
    ['dagger alef on alef maqsura', 2, 286, 'mawlānā'],
    [
      'dotless yeh as a consonant and as a vowel',
      67,
      1,
      'Tabārakal-ladhī biyadihil-mulku wahuwa ʿalā kulli shayʾin',
    ],
    ['small waw', 32, 18, 'lā yastawūn.'],
    ['small yeh', 2, 255, 'ʿilmihī illā'],
    ['small yeh before a pause', 2, 255, 'biʾidhnih, yaʿlamu'],
    ['madda is not a hamza', 2, 255, 'Allāhu lā ilāha'],
    ['hamza on a tatweel', 2, 255, 'yaʾūduhū'],
    ['silent waw', 3, 199, 'ulāʾika'],
    ['the alef of ana', 67, 26, 'ana nadhīrum'],
    ['al-layl with one lam', 3, 190, 'wakhtilāfil-layli'],
    ['the attached vocative', 3, 200, 'Yā-ayyuhal-ladhīna'],
    ['assimilated nun', 112, 4, 'yakul lahū'],
    ['assimilated tanwin', 3, 198, 'khayrul lil-abrār'],
    ['assimilation within a word', 3, 194, 'waʿattanā'],
    ['no assimilation across a stop mark', 2, 255, 'nawm, lahū'],
    ['no assimilation at the start of a verse', 3, 193, 'Rabbanā innanā'],
    ['nun before waw stays nasal', 2, 255, 'sinatun walā'],
    ['small meem on nun', 67, 11, 'bidhambihim'],
    ['small meem on tanwin', 32, 19, 'nuzulam bimā'],
    ['low small meem', 67, 19, 'shayʾim baṣīr'],
    ['small meem before a pause', 112, 4, 'kufuwan aḥad.'],
    ['a stop mark is a pause', 3, 194, 'yawmal-qiyāmah, innaka'],
    ['the mark that forbids a stop is no pause', 16, 32, 'ṭayyibīna yaqūlūna'],
    ['the prostration sign is not said', 32, 15, 'yastakbirūn.'],
    ['opening letters', 32, 1, 'Alif lām mīm.'],
  ])('%s (%i:%i)', (_rule, surah, verse, expected) => {
    expect(transliterateVerse(mushaf.getVerse(surah, verse)!.text)).toContain(expected);
  });
});
