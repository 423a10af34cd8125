id: 104
title:
  ar: الدعاء إذا نزل منزلا في سفر أو غيره
  en: Stopping or staying somewhere
topics: [travel, distress]
keywords:
  ar: [نزول المكان, الفندق, مكان جديد, بيت جديد, التخييم, استراحة, كشتة, السكن]
  en: [hotel, camping, new place, new house, moving in, lodging, rest stop, staying overnight]
  latin: [manzil par utarne ki dua, nayi jagah ki dua, naya ghar, parao, audhu bikalimatillah]
entries:
  - number: 216
    sources: [Muslim 2708]
    items:
      - id: 2161
        text: >-
          أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّاتِ مِنْ شَرِّ مَا خَلَقَ.
        meaning: >-
          I seek refuge in the perfect words of Allah from the evil of what He has created.
