id: 36
title:
  ar: دعاء لقاء العدو وذي السلطان
  en: Facing an enemy or someone in power
topics: [distress]
keywords:
  ar: [مواجهة العدو, الأعداء, الخصم, مقابلة مسؤول, الدخول على الحاكم, المدير, المحكمة, القاضي, الحرب, المعركة]
  en: [enemies, opponent, confrontation, meeting a ruler, authority, official, boss, court, judge, police, battle]
  latin: [aduw, sultan, dushman ka samna, dushman se hifazat ki dua, hakim, adalat, muqadma]
entries:
  - number: 126
    sources: [Abu Dawud 1537]
    items:
      - id: 1261
        text: >-
          اللَّهُمَّ إِنَّا نَجْعَلُكَ فِي نُحُورِهِمْ، وَنَعُوذُ بِكَ مِنْ شُرُورِهِمْ.
        meaning: >-
          O Allah, we ask You to confront them for us, and we seek refuge in You from their evils.
  - number: 127
    sources: [Abu Dawud 2632, Tirmidhi 3584]
    items:
      - id: 1271
        text: >-
          اللَّهُمَّ أَنْتَ عَضُدِي، وَأَنْتَ نَصِيرِي، بِكَ أَحُولُ، وَبِكَ أَصُولُ، وَبِكَ أُقَاتِلُ.
        meaning: >-
          O Allah, You are my support and You are my helper. By You I move, by You I advance, and by You I fight.
  - number: 128
    sources: [Bukhari 4563]
    items:
      - id: 1281
        aliases: [hasbunallah wa nimal wakeel, حسبي الله ونعم الوكيل, الحسبلة]
        text: >-
          حَسْبُنَا اللَّهُ وَنِعْمَ الْوَكِيلُ.
        meaning: >-
          Allah is enough for us, and how excellent a Guardian He is.
