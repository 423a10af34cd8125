id: 88
title:
  ar: ما يعصم الله به من الدجال
  en: Protection from the Dajjal
topics: [distress]
keywords:
  ar: [المسيح الدجال, فتنة الدجال, سورة الكهف, أوائل الكهف, الأعور الدجال, آخر الزمان, الفتن]
  en: [antichrist, false messiah, end times, the Cave, first ten verses, tribulations]
  latin: [dajjal, dajal, masih ad dajjal, surah kahf, surah al kahf, fitna e dajjal, dajjal se hifazat]
entries:
  - number: 199
    # vowel: the lam of the article takes a helping kasra before hamzat al-wasl in وَالِاسْتِعَاذَةُ; a sukun there cannot be pronounced.
    sources: [Muslim 809]
    items:
      - id: 1991
        name: { ar: أوائل سورة الكهف, en: The opening of Surat al-Kahf }
        aliases: [سورة الكهف, surah kahf, first ten verses of al-Kahf]
        text: >-
          <18:1-10>
        meaning: >-
          <18:1-10>
        virtue:
          ar: من حفظ عشر آيات من أول سورة الكهف عصم من الدجال.
          en: >-
            Whoever memorises ten verses from the beginning of Surat al-Kahf is protected from the
            Dajjal, the false messiah.
      - id: 1992
        kind: guidance
        text: >-
          وَالِاسْتِعَاذَةُ بِاللَّهِ مِنْ فِتْنَتِهِ عَقِبَ التَّشَهُّدِ الْأَخِيرِ مِنْ كُلِّ صَلَاةٍ.
        meaning: >-
          Also seek refuge in Allah from his trial after the final tashahhud of every prayer.
        note:
          ar: >-
            ألفاظ الاستعاذة من فتنة الدجال ومصادرها في باب «الدعاء بعد التشهد الأخير قبل السلام».
          en: >-
            The words for seeking refuge from the Dajjal’s trial, with their sources, are in
            chapter 24.
