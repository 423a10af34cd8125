id: 46
title:
  ar: الدعاء حينما يقع ما لا يرضاه أو غلب على أمره
  en: When things go wrong
topics: [distress]
keywords:
  ar: [القضاء والقدر, الرضا بالقدر, الفشل, الخسارة, خيبة الأمل, فوات الفرصة, الرسوب, حدث مكروه, لو أني فعلت]
  en: [setback, failure, failed, disappointment, mishap, missed opportunity, if only, fate, destiny, accepting the decree, out of my control]
  latin: [qadarullah, qaddarallah, qadr allah, qadar, taqdeer, qismat, nakami, nuqsan]
entries:
  - number: 144
    # vowel: قَدَرُ اللَّهِ (noun) and قَدَّرَ اللَّهُ (verb) are both transmitted. After the noun, the name of Allah is genitive.
    sources: [Muslim 2664]
    items:
      - id: 1441
        text: >-
          قَدَرُ اللَّهِ وَمَا شَاءَ فَعَلَ.
        meaning: >-
          It is the decree of Allah, and what He willed, He has done.
