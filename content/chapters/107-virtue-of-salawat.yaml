id: 107
title:
  ar: فضل الصلاة على النبي صلى الله عليه وسلم
  en: The virtue of sending blessings on the Prophet
topics: [praise]
keywords:
  ar: [الصلاة على النبي, الصلاة على الرسول, الصلاة والسلام على رسول الله, صلوا على النبي, صلوات, محمد, محبة النبي, عند ذكر النبي]
  en: [blessings on the Prophet, salutations, hearing the Prophet’s name, Muhammad, love of the Prophet, peace be upon him, pbuh]
  latin: [salawat, salat alan nabi, durood, darood sharif, durud, durood ki fazilat, sallallahu alayhi wa sallam, selawat]
entries:
  - number: 219
    sources: [Muslim 384]
    items:
      - id: 2191
        kind: guidance
        text: >-
          قَالَ النَّبِيُّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ: «مَنْ صَلَّى عَلَيَّ صَلَاةً صَلَّى اللَّهُ عَلَيْهِ بِهَا عَشْرًا».
        meaning: >-
          The Prophet (peace and blessings be upon him) said: “Whoever sends one blessing on me,
          Allah sends ten on him in return for it.”
  - number: 220
    sources: [Abu Dawud 2042]
    items:
      - id: 2201
        kind: guidance
        text: >-
          قَالَ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ: «لَا تَجْعَلُوا قَبْرِي عِيدًا، وَصَلُّوا عَلَيَّ، فَإِنَّ صَلَاتَكُمْ تَبْلُغُنِي حَيْثُ
          كُنْتُمْ».
        meaning: >-
          The Prophet (peace and blessings be upon him) said: “Do not turn my grave into a place
          of festivity. And send blessings on me, for your blessings reach me wherever you are.”
  - number: 221
    sources: [Tirmidhi 3546]
    items:
      - id: 2211
        kind: guidance
        text: >-
          قَالَ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ: «الْبَخِيلُ مَنْ ذُكِرْتُ عِنْدَهُ فَلَمْ يُصَلِّ عَلَيَّ».
        meaning: >-
          The Prophet (peace and blessings be upon him) said: “The miser is the person who, when I
          am mentioned in front of him, does not send blessings on me.”
  - number: 222
    sources: [Nasa'i 1282]
    items:
      - id: 2221
        kind: guidance
        text: >-
          قَالَ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ: «إِنَّ لِلَّهِ مَلَائِكَةً سَيَّاحِينَ فِي الْأَرْضِ، يُبَلِّغُونِي مِنْ أُمَّتِي
          السَّلَامَ».
        meaning: >-
          The Prophet (peace and blessings be upon him) said: “Allah has angels who travel about
          the earth, bringing me the greetings of peace from my community.”
  - number: 223
    sources: [Abu Dawud 2041]
    items:
      - id: 2231
        kind: guidance
        text: >-
          قَالَ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ: «مَا مِنْ أَحَدٍ يُسَلِّمُ عَلَيَّ إِلَّا رَدَّ اللَّهُ عَلَيَّ رُوحِيَ حَتَّى أَرُدَّ
          عَلَيْهِ السَّلَامَ».
        meaning: >-
          The Prophet (peace and blessings be upon him) said: “Whenever anyone greets me with
          peace, Allah gives my soul back to me so that I return his greeting.”
