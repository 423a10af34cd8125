id: 20
title:
  ar: دعاء الجلسة بين السجدتين
  en: Sitting between the two prostrations
topics: [prayer]
keywords:
  ar: [الجلوس بين السجدتين, ما بين السجدتين, الرفع من السجود, بعد السجدة الأولى, بين السجود]
  en: [between prostrations, between two sujood, between the sajdahs, rising from prostration, after the first prostration]
  latin: [jalsa, jalsah, bayna sajdatayn, rabbighfirli, do sajdon ke darmiyan ki dua, sajdon ke beech]
entries:
  - number: 48
    sources: [Abu Dawud 874, Ibn Majah 897]
    items:
      - id: 481
        text: >-
          رَبِّ اغْفِرْ لِي، رَبِّ اغْفِرْ لِي.
        meaning: >-
          My Lord, forgive me. My Lord, forgive me.
  - number: 49
    sources: [Abu Dawud 850, Tirmidhi 284]
    items:
      - id: 491
        text: >-
          اللَّهُمَّ اغْفِرْ لِي، وَارْحَمْنِي، وَاهْدِنِي، وَاجْبُرْنِي، وَعَافِنِي، وَارْزُقْنِي، وَارْفَعْنِي.
        meaning: >-
          O Allah, forgive me, have mercy on me, guide me, make me whole, grant me well-being,
          provide for me and raise me up.
