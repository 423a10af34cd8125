id: 63
title:
  ar: من أدعية الاستسقاء
  en: Asking for rain
topics: [nature]
keywords:
  ar: [طلب المطر, صلاة الاستسقاء, الغيث, الجفاف, القحط, تأخر المطر, الجدب]
  en: [drought, pray for rain, no rain, dry weather, water shortage, rain prayer]
  latin: [istisqa, istisqaa, salatul istisqa, namaz e istisqa, barish mangne ki dua, qahat, ghayth]
entries:
  - number: 169
    sources: [Abu Dawud 1169]
    items:
      - id: 1691
        text: >-
          اللَّهُمَّ اسْقِنَا غَيْثًا مُغِيثًا مَرِيئًا مَرِيعًا، نَافِعًا غَيْرَ ضَارٍّ، عَاجِلًا غَيْرَ آجِلٍ.
        meaning: >-
          O Allah, give us rain that brings relief, wholesome and making the land fertile,
          beneficial and not harmful, soon and not delayed.
  - number: 170
    sources: [Bukhari 1014, Muslim 897]
    items:
      - id: 1701
        text: >-
          اللَّهُمَّ أَغِثْنَا، اللَّهُمَّ أَغِثْنَا، اللَّهُمَّ أَغِثْنَا.
        meaning: >-
          O Allah, relieve us with rain. O Allah, relieve us with rain. O Allah, relieve us with
          rain.
  - number: 171
    # omitted: the editions spell وأحيي; the masculine imperative drops its final ya, so it is وَأَحْيِ.
    sources: [Abu Dawud 1176]
    items:
      - id: 1711
        text: >-
          اللَّهُمَّ اسْقِ عِبَادَكَ وَبَهَائِمَكَ، وَانْشُرْ رَحْمَتَكَ، وَأَحْيِ بَلَدَكَ الْمَيِّتَ.
        meaning: >-
          O Allah, give water to Your servants and Your animals, spread Your mercy, and bring Your
          dead land to life.
