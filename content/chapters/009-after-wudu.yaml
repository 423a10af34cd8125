id: 9
title:
  ar: الذكر بعد الفراغ من الوضوء
  en: After wudu
topics: [prayer]
keywords:
  ar: [بعد الوضوء, الانتهاء من الوضوء, نهاية الوضوء, الطهارة, خلصت الوضوء, توضأت]
  en: [after ablution, finishing ablution, completing wudu, washing for prayer, purification]
  latin: [wudu, wudhu, wudoo, wuzu, wazu, wuzu ke baad ki dua, wazu ke bad ki dua, abdest]
entries:
  - number: 13
    sources: [Muslim 234]
    items:
      - id: 131
        aliases: [الشهادتان, الشهادتين, shahada, kalima shahadat, testimony of faith]
        text: >-
          أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، وَأَشْهَدُ أَنَّ مُحَمَّدًا عَبْدُهُ وَرَسُولُهُ.
        meaning: >-
          I bear witness that there is no god but Allah alone, with no partner, and I bear witness
          that Muhammad is His servant and His Messenger.
  - number: 14
    sources: [Tirmidhi 55]
    items:
      - id: 141
        text: >-
          اللَّهُمَّ اجْعَلْنِي مِنَ التَّوَّابِينَ، وَاجْعَلْنِي مِنَ الْمُتَطَهِّرِينَ.
        meaning: >-
          O Allah, make me one of those who constantly repent, and make me one of those who purify themselves.
  - number: 15
    sources: [Amal al-Yawm (Nasa'i) 81]
    uncheckedSources: [Amal al-Yawm (Nasa'i) 81]
    items:
      - id: 151
        text: >-
          سُبْحَانَكَ اللَّهُمَّ وَبِحَمْدِكَ، أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا أَنْتَ، أَسْتَغْفِرُكَ وَأَتُوبُ إِلَيْكَ.
        meaning: >-
          Glory and praise be to You, O Allah. I bear witness that there is no god but You. I ask Your forgiveness and turn to You in repentance.
