id: 97
title:
  ar: دعاء دخول القرية أو البلدة
  en: Entering a village or town
topics: [travel]
keywords:
  ar: [دخول المدينة, الوصول, بلد جديد, دخول البلد, الوصول من السفر, الانتقال إلى مدينة]
  en: [arriving, arrival, new city, new country, destination, moving to a town, landing]
  latin: [shehar mein dakhil hone ki dua, basti, gaon, qaryah, baldah]
entries:
  - number: 208
    sources: [Ibn al-Sunni 524]
    uncheckedSources: [Ibn al-Sunni 524]
    items:
      - id: 2081
        text: >-
          اللَّهُمَّ رَبَّ السَّمَاوَاتِ السَّبْعِ وَمَا أَظْلَلْنَ، وَرَبَّ الْأَرَضِينَ السَّبْعِ وَمَا أَقْلَلْنَ، وَرَبَّ الشَّيَاطِينِ
          وَمَا أَضْلَلْنَ، وَرَبَّ الرِّيَاحِ وَمَا ذَرَيْنَ، أَسْأَلُكَ خَيْرَ هَذِهِ الْقَرْيَةِ، وَخَيْرَ أَهْلِهَا، وَخَيْرَ مَا
          فِيهَا، وَأَعُوذُ بِكَ مِنْ شَرِّهَا، وَشَرِّ أَهْلِهَا، وَشَرِّ مَا فِيهَا.
        meaning: >-
          O Allah, Lord of the seven heavens and all they shade, Lord of the seven earths and all
          they carry, Lord of the devils and all they lead astray, and Lord of the winds and all
          they scatter: I ask You for the good of this town, the good of its people and the good of
          what is in it, and I seek refuge in You from its evil, the evil of its people and the evil
          of what is in it.
