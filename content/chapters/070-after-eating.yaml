id: 70
title:
  ar: الدعاء عند الفراغ من الطعام
  en: After eating
topics: [food]
keywords:
  ar: [الأكل, بعد الأكل, بعد الطعام, الانتهاء من الأكل, الحمد على الطعام, الشبع, بعد الوجبة, کھانے کے بعد]
  en: [food, meal, after a meal, finished eating, thanks for food, after dinner, after lunch]
  latin: [khane ke baad ki dua, khana khane ke baad, baad al akl, taam, sesudah makan]
entries:
  - number: 180
    sources: [Abu Dawud 4023, Tirmidhi 3458]
    items:
      - id: 1801
        text: >-
          الْحَمْدُ لِلَّهِ الَّذِي أَطْعَمَنِي هَذَا وَرَزَقَنِيهِ، مِنْ غَيْرِ حَوْلٍ مِنِّي وَلَا قُوَّةٍ.
        meaning: >-
          All praise is for Allah, who fed me this and provided it for me through no power or
          strength of my own.
  - number: 181
    sources: [Bukhari 5458, Tirmidhi 3456]
    items:
      - id: 1811
        text: >-
          الْحَمْدُ لِلَّهِ حَمْدًا كَثِيرًا طَيِّبًا مُبَارَكًا فِيهِ، غَيْرَ مَكْفِيٍّ وَلَا مُوَدَّعٍ، وَلَا مُسْتَغْنًى عَنْهُ رَبَّنَا.
        meaning: >-
          All praise is for Allah: praise that is plentiful, good and full of blessing, that is
          never enough, never given up and never to be done without, our Lord.
