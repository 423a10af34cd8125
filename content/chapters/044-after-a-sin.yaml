id: 44
title:
  ar: ما يقول ويفعل من أذنب ذنبا
  en: After committing a sin
topics: [praise]
keywords:
  ar: [صلاة التوبة, التوبة من الذنب, الذنوب, المعصية, أذنبت, الخطيئة, الندم, تكفير الذنب]
  en: [sinned, sins, repent, prayer of repentance, guilt, regret, mistake, did something wrong, forgiveness]
  latin: [salat al tawbah, salatul tauba, tawba, tauba ki namaz, gunah ki maafi, dhanb]
entries:
  - number: 140
    sources: [Abu Dawud 1521, Tirmidhi 406]
    items:
      - id: 1401
        kind: guidance
        text: >-
          «مَا مِنْ عَبْدٍ يُذْنِبُ ذَنْبًا فَيُحْسِنُ الطُّهُورَ، ثُمَّ يَقُومُ فَيُصَلِّي رَكْعَتَيْنِ، ثُمَّ يَسْتَغْفِرُ اللَّهَ، إِلَّا غَفَرَ اللَّهُ لَهُ».
        meaning: >-
          “Whenever a servant commits a sin, then purifies himself well, then stands and prays two rak’ahs, and then asks Allah for forgiveness, Allah forgives him.”
