id: 35
title:
  ar: دعاء الكرب
  en: In times of distress
topics: [distress]
keywords:
  ar: [دعاء الفرج, تفريج الكرب, فك الكربة, الشدة, الضيق, المحنة, أزمة, البلاء, مشكلة, القلق]
  en: [anxiety, hardship, relief, crisis, panic, anguish, overwhelmed, desperate, hopeless, in trouble, stress, hard times]
  latin: [karb, kurbah, faraj, musibat ki dua, sakht pareshani, mushkil waqt ki dua, takleef, ghabrahat]
entries:
  - number: 122
    sources: [Bukhari 6346, Muslim 2730]
    items:
      - id: 1221
        text: >-
          لَا إِلَهَ إِلَّا اللَّهُ الْعَظِيمُ الْحَلِيمُ، لَا إِلَهَ إِلَّا اللَّهُ رَبُّ الْعَرْشِ الْعَظِيمِ، لَا إِلَهَ إِلَّا اللَّهُ رَبُّ السَّمَاوَاتِ وَرَبُّ الْأَرْضِ وَرَبُّ الْعَرْشِ الْكَرِيمِ.
        meaning: >-
          There is no god but Allah, the Magnificent, the Forbearing. There is no god but Allah, Lord of the mighty Throne. There is no god but Allah, Lord of the heavens, Lord of the earth and Lord of the noble Throne.
  - number: 123
    sources: [Abu Dawud 5090]
    items:
      - id: 1231
        text: >-
          اللَّهُمَّ رَحْمَتَكَ أَرْجُو، فَلَا تَكِلْنِي إِلَى نَفْسِي طَرْفَةَ عَيْنٍ، وَأَصْلِحْ لِي شَأْنِي كُلَّهُ، لَا إِلَهَ إِلَّا أَنْتَ.
        meaning: >-
          O Allah, it is Your mercy that I hope for, so do not leave me to myself for the blink of an eye, and put all my affairs right for me. There is no god but You.
  - number: 124
    sources: [Tirmidhi 3505]
    items:
      - id: 1241
        name: { ar: دعاء ذي النون, en: The supplication of Yunus }
        aliases: [dua yunus, dua e younus, ayat e karima, ayat kareema, prayer of Jonah, دعاء يونس, دعوة ذي النون, بطن الحوت]
        text: >-
          لَا إِلَهَ إِلَّا أَنْتَ سُبْحَانَكَ إِنِّي كُنْتُ مِنَ الظَّالِمِينَ.
        meaning: >-
          There is no god but You. Glory be to You. I have truly been one of the wrongdoers.
  - number: 125
    sources: [Abu Dawud 1525, Ibn Majah 3882]
    items:
      - id: 1251
        text: >-
          اللَّهُ اللَّهُ رَبِّي، لَا أُشْرِكُ بِهِ شَيْئًا.
        meaning: >-
          Allah, Allah is my Lord. I do not make anything a partner with Him.
