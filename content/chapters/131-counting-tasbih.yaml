id: 131
title:
  ar: كيف كان النبي صلى الله عليه وسلم يسبح؟
  en: How the Prophet counted his tasbih
topics: [praise]
keywords:
  ar: [التسبيح بالأصابع, عد التسبيح, اليد اليمنى, الأنامل, السبحة, المسبحة, طريقة التسبيح]
  en: [counting on the fingers, right hand, counting dhikr, prayer beads, how to count]
  latin: [tasbih, tasbeeh ka tarika, misbaha, subha, ungliyon par tasbeeh, aqd al-anamil]
entries:
  - number: 266
    sources: [Abu Dawud 1502, Tirmidhi 3486]
    items:
      - id: 2661
        kind: guidance
        text: >-
          عَنْ عَبْدِ اللَّهِ بْنِ عَمْرٍو رَضِيَ اللَّهُ عَنْهُمَا قَالَ: «رَأَيْتُ النَّبِيَّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ يَعْقِدُ
          التَّسْبِيحَ»، وَفِي زِيَادَةٍ: «بِيَمِينِهِ».
        meaning: >-
          Abdullah ibn Amr (may Allah be pleased with them both) said: “I saw the Prophet (peace
          and blessings be upon him) counting his glorifications of Allah on his fingers.” One
          narration adds: “with his right hand.”
