id: 112
title:
  ar: الدعاء لمن سببته
  en: For someone you have insulted
topics: [people]
keywords:
  ar: [السب, الشتم, شتمت شخصا, الشتيمة, اللعن, الإساءة, غلطت على أحد, زلة اللسان]
  en: [insult, swore at someone, cursed someone, hurt someone’s feelings, harsh words, rude, making amends, apology]
  latin: [sabb, shatm, gali dena, gaali, bura bhala kehna]
entries:
  - number: 230
    sources: [Bukhari 6361, Muslim 2601]
    items:
      - id: 2301
        text: >-
          اللَّهُمَّ فَأَيُّمَا مُؤْمِنٍ سَبَبْتُهُ، فَاجْعَلْ ذَلِكَ لَهُ قُرْبَةً إِلَيْكَ يَوْمَ الْقِيَامَةِ.
        meaning: >-
          O Allah, whichever believer I have insulted, make that a means of bringing him near to
          You on the Day of Resurrection.
