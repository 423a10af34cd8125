id: 31
title:
  ar: ما يفعل من رأى الرؤيا أو الحلم
  en: After a bad dream
topics: [daily, distress]
keywords:
  ar: [كابوس, الكوابيس, حلم مزعج, حلم مخيف, حلم سيئ, الأحلام, المنام, رأى ما يكره, حلمت]
  en: [nightmare, dreams, scary dream, disturbing dream, dreamt, vision, woke from a dream]
  latin: [ruya, hulm, kabus, bura khwab, bure khwab ki dua, darawna khwab, bura sapna]
entries:
  - number: 114
    sources: [Muslim 2261]
    items:
      - id: 1141
        kind: guidance
        text: >-
          يَنْفُثُ عَنْ يَسَارِهِ ثَلَاثًا. يَسْتَعِيذُ بِاللَّهِ مِنَ الشَّيْطَانِ وَمِنْ شَرِّ مَا رَأَى ثَلَاثَ مَرَّاتٍ. لَا يُحَدِّثُ بِهَا أَحَدًا. يَتَحَوَّلُ عَنْ جَنْبِهِ الَّذِي كَانَ عَلَيْهِ.
        meaning: >-
          Blow lightly, as if spitting, to your left three times. Seek refuge in Allah from Satan and from the evil of what you saw, three times. Do not tell anyone about it. Turn over from the side you were lying on.
        note:
          ar: إذا رأى في منامه ما يكره.
          en: When you see something you dislike in a dream.
  - number: 115
    sources: [Muslim 2263]
    items:
      - id: 1151
        kind: guidance
        role: optional
        text: >-
          يَقُومُ يُصَلِّي إِنْ أَرَادَ ذَلِكَ.
        meaning: >-
          Get up and pray, if you wish to.
        note:
          ar: >-
            إذا رأى في منامه ما يكره.
          en: >-
            When you see something you dislike in a dream.
