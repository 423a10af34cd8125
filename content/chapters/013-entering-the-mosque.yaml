id: 13
title:
  ar: دعاء دخول المسجد
  en: Entering the mosque
topics: [prayer]
keywords:
  ar: [دخول الجامع, دخول المصلى, باب المسجد, دخول الحرم, الوصول إلى المسجد, أبواب الرحمة]
  en: [entering the masjid, going into the mosque, arriving at the mosque, mosque door, doors of mercy]
  latin: [masjid, dukhul masjid, allahummaftah li abwaba rahmatik, masjid mein dakhil hone ki dua, masjid me jane ki dua]
entries:
  - number: 20
    sources: [Abu Dawud 466, Abu Dawud 465, Ibn Majah 771]
    items:
      - id: 201
        text: >-
          أَعُوذُ بِاللَّهِ الْعَظِيمِ، وَبِوَجْهِهِ الْكَرِيمِ، وَسُلْطَانِهِ الْقَدِيمِ، مِنَ الشَّيْطَانِ الرَّجِيمِ. بِسْمِ اللَّهِ، وَالصَّلَاةُ وَالسَّلَامُ عَلَى رَسُولِ اللَّهِ، اللَّهُمَّ افْتَحْ لِي أَبْوَابَ رَحْمَتِكَ.
        meaning: >-
          I seek refuge in Allah, the Magnificent, in His noble Face and in His eternal authority, from Satan, the outcast. In the name of Allah, and may blessings and peace be upon the Messenger of Allah. O Allah, open the doors of Your mercy to me.
        note:
          ar: 'يبدأ برجله اليمنى، ويقول:'
          en: 'Step in with your right foot first, and say:'
