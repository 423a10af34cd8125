id: 78
title:
  ar: ما يقال للكافر إذا عطس فحمد الله
  en: When a non-Muslim sneezes and praises Allah
topics: [people]
keywords:
  ar: [عطاس غير المسلم, تشميت غير المسلم, تشميت الكافر, عطاس أهل الكتاب, العطسة]
  en: [non-Muslim sneeze, bless you to a non-Muslim, disbeliever, Christian sneezes, Jew sneezes]
  latin: [ghair muslim ki cheenk, kafir ki cheenk ka jawab, kafir, tashmit, yahdikumullah]
entries:
  - number: 189
    sources: [Abu Dawud 5038, Tirmidhi 2741]
    items:
      - id: 1891
        text: >-
          يَهْدِيكُمُ اللَّهُ وَيُصْلِحُ بَالَكُمْ.
        meaning: >-
          May Allah guide you and put your affairs right.
