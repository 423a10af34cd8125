id: 111
title:
  ar: الدعاء عند سماع نباح الكلاب بالليل
  en: Hearing dogs bark at night
topics: [nature]
keywords:
  ar: [صوت الكلب, نباح الكلب, عواء الكلاب, كلب ينبح, نهيق الحمير, أصوات الحيوانات]
  en: [dog barking, dogs howling, noises at night, donkeys braying, animal sounds]
  latin: [nubah al-kilab, kalb, kutta, kutte ke bhonkne ki dua, kutte ki awaz]
entries:
  - number: 229
    sources: [Abu Dawud 5103]
    items:
      - id: 2291
        kind: guidance
        text: >-
          «إِذَا سَمِعْتُمْ نُبَاحَ الْكِلَابِ وَنَهِيقَ الْحَمِيرِ بِاللَّيْلِ فَتَعَوَّذُوا بِاللَّهِ مِنْهُنَّ، فَإِنَّهُنَّ يَرَيْنَ مَا
          لَا تَرَوْنَ».
        meaning: >-
          “When you hear dogs bark and donkeys bray at night, seek refuge in Allah from them, for
          they see what you do not see.”
