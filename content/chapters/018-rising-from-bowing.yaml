id: 18
title:
  ar: دعاء الرفع من الركوع
  en: Rising from bowing
topics: [prayer]
keywords:
  ar: [بعد الركوع, القيام من الركوع, الاعتدال من الركوع, الوقوف بعد الركوع, التسميع]
  en: [after ruku, standing after bowing, rising from ruku, straightening up, standing upright in prayer]
  latin: [qawmah, qauma, itidal, sami allahu liman hamidah, rabbana lakal hamd, ruku se uthne ki dua, ruku ke baad]
entries:
  - number: 38
    sources: [Bukhari 795]
    items:
      - id: 381
        text: >-
          سَمِعَ اللَّهُ لِمَنْ حَمِدَهُ.
        meaning: >-
          Allah hears whoever praises Him.
  - number: 39
    sources: [Bukhari 799]
    items:
      - id: 391
        text: >-
          رَبَّنَا وَلَكَ الْحَمْدُ، حَمْدًا كَثِيرًا طَيِّبًا مُبَارَكًا فِيهِ.
        meaning: >-
          Our Lord, all praise is Yours: praise that is plentiful, good and full of blessing.
  - number: 40
    sources: [Muslim 477]
    items:
      - id: 401
        text: >-
          مِلْءَ السَّمَاوَاتِ وَمِلْءَ الْأَرْضِ وَمَا بَيْنَهُمَا، وَمِلْءَ مَا شِئْتَ مِنْ شَيْءٍ بَعْدُ، أَهْلَ الثَّنَاءِ وَالْمَجْدِ، أَحَقُّ مَا قَالَ الْعَبْدُ، وَكُلُّنَا لَكَ عَبْدٌ، اللَّهُمَّ لَا مَانِعَ لِمَا أَعْطَيْتَ، وَلَا مُعْطِيَ لِمَا مَنَعْتَ، وَلَا يَنْفَعُ ذَا الْجَدِّ مِنْكَ الْجَدُّ.
        meaning: >-
          Praise that fills the heavens, fills the earth and what lies between them, and fills whatever else You will beyond that. O You who are worthy of praise and glory, the truest thing a servant has said, and we are all Your servants, is this: O Allah, no one can withhold what You give, no one can give what You withhold, and no one’s fortune can avail them against You.
        note:
          ar: >-
            هذا تتمة لقول «ربنا لك الحمد».
          en: >-
            These words follow on from “Our Lord, all praise is Yours”.
