id: 119
title:
  ar: الدعاء يوم عرفة
  en: On the Day of Arafah
topics: [hajj]
keywords:
  ar: [عرفات, وقفة عرفة, الوقوف بعرفة, يوم الوقفة, التاسع من ذي الحجة, الحج, خير الدعاء]
  en: [standing at Arafat, ninth of Dhul Hijjah, best supplication, pilgrimage, day before Eid al-Adha]
  latin: [arafah, arafat, yawm arafah, youm e arfa, arafa ki dua, wuquf, zil hajj, hajj]
entries:
  - number: 237
    sources: [Tirmidhi 3585]
    items:
      - id: 2371
        text: >-
          لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ.
        meaning: >-
          There is no god but Allah alone, with no partner. His is the dominion and His is the
          praise, and He has power over all things.
        virtue:
          ar: >-
            قال النبي صلى الله عليه وسلم: «خير الدعاء دعاء يوم عرفة، وخير ما قلت أنا والنبيون من
            قبلي» هذه الكلمات.
          en: >-
            The Prophet (peace and blessings be upon him) said that the best supplication is that
            of the Day of Arafah, and that these are the best words that he and the prophets
            before him have said.
