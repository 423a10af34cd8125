id: 51
title:
  ar: دعاء المريض الذي يئس من حياته
  en: When ill with no hope of recovery
topics: [sickness]
keywords:
  ar: [مرض الموت, سكرات الموت, الاحتضار, مرض شديد, قرب الأجل, حسن الخاتمة, مرض عضال]
  en: [terminal illness, dying, deathbed, end of life, seriously sick, hospice, near death, last moments]
  latin: [sakarat, sakaratul maut, maut ke waqt ki dua, sakht bimari, marad al mawt, rafiq al ala]
entries:
  - number: 150
    sources: [Bukhari 5674, Muslim 2444]
    items:
      - id: 1501
        text: >-
          اللَّهُمَّ اغْفِرْ لِي، وَارْحَمْنِي، وَأَلْحِقْنِي بِالرَّفِيقِ الْأَعْلَى.
        meaning: >-
          O Allah, forgive me, have mercy on me, and join me with the highest company.
  - number: 151
    sources: [Bukhari 4449]
    items:
      - id: 1511
        text: >-
          لَا إِلَهَ إِلَّا اللَّهُ، إِنَّ لِلْمَوْتِ سَكَرَاتٍ.
        meaning: >-
          There is no god but Allah. Death truly has its agonies.
        note:
          ar: >-
            جعل النبي صلى الله عليه وسلم عند موته يدخل يديه في الماء فيمسح بهما وجهه، ويقول هذه
            الكلمات.
          en: >-
            As he was dying, the Prophet (peace and blessings be upon him) kept putting his hands in
            water, wiping his face with them and saying these words.
  - number: 152
    sources: [Tirmidhi 3430, Ibn Majah 3794]
    items:
      - id: 1521
        text: >-
          لَا إِلَهَ إِلَّا اللَّهُ وَاللَّهُ أَكْبَرُ، لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ، لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ
          لَهُ، لَا إِلَهَ إِلَّا اللَّهُ لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، لَا إِلَهَ إِلَّا اللَّهُ وَلَا حَوْلَ وَلَا قُوَّةَ إِلَّا
          بِاللَّهِ.
        meaning: >-
          There is no god but Allah, and Allah is the Greatest. There is no god but Allah alone.
          There is no god but Allah alone, with no partner. There is no god but Allah; His is the
          dominion and His is the praise. There is no god but Allah, and there is no power and no
          strength except through Allah.
