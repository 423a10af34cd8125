id: 105
title:
  ar: ذكر الرجوع من السفر
  en: Returning from a journey
topics: [travel]
keywords:
  ar: [العودة من السفر, القدوم من السفر, راجع للبلد, العودة من الحج, الرجوع من العمرة, طريق العودة]
  en: [coming home, return trip, back from travel, homecoming, way back, back from hajj]
  latin: [safar se wapsi ki dua, wapasi, hajj se wapsi, ayibun taibun, aibuna taibuna]
entries:
  - number: 217
    sources: [Bukhari 1797, Muslim 1344]
    items:
      - id: 2171
        repeat: 3
        text: >-
          اللَّهُ أَكْبَرُ.
        meaning: >-
          Allah is the Greatest.
        note:
          ar: >-
            يكبر على كل شرف، وهو المكان المرتفع. وكان النبي صلى الله عليه وسلم يقول هذا الذكر إذا
            رجع من غزو أو حج.
          en: >-
            Said on every rise in the ground. The Prophet (peace and blessings be upon him) used to
            say this and what follows when returning from an expedition or from Hajj.
      - id: 2172
        text: >-
          لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، آيِبُونَ،
          تَائِبُونَ، عَابِدُونَ، لِرَبِّنَا حَامِدُونَ، صَدَقَ اللَّهُ وَعْدَهُ، وَنَصَرَ عَبْدَهُ، وَهَزَمَ الْأَحْزَابَ وَحْدَهُ.
        meaning: >-
          There is no god but Allah alone, with no partner. His is the dominion and His is the
          praise, and He has power over all things. We are returning, repenting, worshipping, and
          praising our Lord. Allah kept His promise, gave victory to His servant, and He alone
          defeated the allied armies.
        note:
          ar: يقوله بعد التكبير.
          en: Said after “Allah is the Greatest”.
