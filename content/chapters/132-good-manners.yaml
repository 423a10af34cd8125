id: 132
title:
  ar: من أنواع الخير والآداب الجامعة
  en: Good practices and manners at nightfall
topics: [home, people]
keywords:
  ar: [آداب, وقت المغرب, الغروب, دخول الليل, إدخال الأطفال, إغلاق الأبواب, تغطية الأواني, إطفاء الأنوار, حفظ البيت]
  en: [etiquette, sunset, dusk, keeping children indoors, closing doors, covering food and drink, turning off lights, home safety]
  latin: [adab, aadab, akhlaq, maghrib ke waqt, raat ke adaab, junh al-layl]
entries:
  - number: 267
    sources: [Bukhari 5623, Muslim 2012]
    items:
      - id: 2671
        kind: guidance
        text: >-
          قَالَ النَّبِيُّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ: «إِذَا كَانَ جُنْحُ اللَّيْلِ، أَوْ أَمْسَيْتُمْ، فَكُفُّوا صِبْيَانَكُمْ،
          فَإِنَّ الشَّيَاطِينَ تَنْتَشِرُ حِينَئِذٍ، فَإِذَا ذَهَبَ سَاعَةٌ مِنَ اللَّيْلِ فَخَلُّوهُمْ، وَأَغْلِقُوا الْأَبْوَابَ
          وَاذْكُرُوا اسْمَ اللَّهِ، فَإِنَّ الشَّيْطَانَ لَا يَفْتَحُ بَابًا مُغْلَقًا، وَأَوْكُوا قِرَبَكُمْ وَاذْكُرُوا اسْمَ اللَّهِ،
          وَخَمِّرُوا آنِيَتَكُمْ وَاذْكُرُوا اسْمَ اللَّهِ، وَلَوْ أَنْ تَعْرُضُوا عَلَيْهَا شَيْئًا، وَأَطْفِئُوا مَصَابِيحَكُمْ».
        meaning: >-
          The Prophet (peace and blessings be upon him) said: “When night begins to fall, or when
          you reach the evening, keep your children in, for the devils spread out at that time.
          Once an hour of the night has passed, let them go. Shut the doors and mention the name
          of Allah, for Satan does not open a shut door. Tie up your waterskins and mention the
          name of Allah. Cover your vessels and mention the name of Allah, even if you only lay
          something across them. And put out your lamps.”
