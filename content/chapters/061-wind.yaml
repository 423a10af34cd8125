id: 61
title:
  ar: دعاء الريح
  en: When the wind blows
topics: [nature]
keywords:
  ar: [الرياح, عاصفة, غبار, هواء شديد, إعصار, عاصفة رملية, عجاج, هبوب الريح]
  en: [storm, strong wind, windy, gale, hurricane, tornado, cyclone, sandstorm, bad weather]
  latin: [rih, reeh, aandhi ki dua, toofan, tez hawa, asifah]
entries:
  - number: 166
    sources: [Abu Dawud 5097, Ibn Majah 3727]
    items:
      - id: 1661
        text: >-
          اللَّهُمَّ إِنِّي أَسْأَلُكَ خَيْرَهَا، وَأَعُوذُ بِكَ مِنْ شَرِّهَا.
        meaning: >-
          O Allah, I ask You for its good, and I seek refuge in You from its evil.
  - number: 167
    sources: [Muslim 899]
    items:
      - id: 1671
        text: >-
          اللَّهُمَّ إِنِّي أَسْأَلُكَ خَيْرَهَا، وَخَيْرَ مَا فِيهَا، وَخَيْرَ مَا أُرْسِلَتْ بِهِ، وَأَعُوذُ بِكَ مِنْ شَرِّهَا، وَشَرِّ
          مَا فِيهَا، وَشَرِّ مَا أُرْسِلَتْ بِهِ.
        meaning: >-
          O Allah, I ask You for its good, the good of what is in it and the good of what it was
          sent with. And I seek refuge in You from its evil, the evil of what is in it and the evil
          of what it was sent with.
