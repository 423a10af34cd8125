id: 129
title:
  ar: الاستغفار والتوبة
  en: Seeking forgiveness and repenting
topics: [praise]
keywords:
  ar: [أستغفر الله, طلب المغفرة, الذنوب, المعاصي, الندم, أتوب, فضل الاستغفار, تكفير الذنوب, آخر الليل]
  en: [forgiveness, repentance, forgive me, sins, guilt, regret, turning back to Allah, nearness to Allah, last part of the night]
  latin: [istighfar, astaghfirullah, astagfirullah, astaghfar, tawbah, tauba, toba ki dua, maghfirah, gunah ki maafi]
entries:
  - number: 248
    # مَرَّةً is accusative as the tamyiz of سبعين; the genitive in some editions is an error.
    sources: [Bukhari 6307]
    items:
      - id: 2481
        kind: guidance
        text: >-
          قَالَ رَسُولُ اللَّهِ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ: «وَاللَّهِ إِنِّي لَأَسْتَغْفِرُ اللَّهَ وَأَتُوبُ إِلَيْهِ فِي الْيَوْمِ
          أَكْثَرَ مِنْ سَبْعِينَ مَرَّةً».
        meaning: >-
          The Messenger of Allah (peace and blessings be upon him) said: “By Allah, I ask Allah’s
          forgiveness and turn to Him in repentance more than seventy times a day.”
  - number: 249
    sources: [Muslim 2702]
    items:
      - id: 2491
        kind: guidance
        text: >-
          قَالَ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ: «يَا أَيُّهَا النَّاسُ تُوبُوا إِلَى اللَّهِ، فَإِنِّي أَتُوبُ فِي الْيَوْمِ إِلَيْهِ
          مِائَةَ مَرَّةٍ».
        meaning: >-
          The Prophet (peace and blessings be upon him) said: “O people, turn to Allah in
          repentance, for I turn to Him in repentance a hundred times a day.”
  - number: 250
    sources: [Abu Dawud 1517, Tirmidhi 3577]
    items:
      - id: 2501
        aliases: [astaghfirullah al-azim, astaghfirullahal azeem]
        text: >-
          أَسْتَغْفِرُ اللَّهَ الْعَظِيمَ الَّذِي لَا إِلَهَ إِلَّا هُوَ الْحَيُّ الْقَيُّومُ، وَأَتُوبُ إِلَيْهِ.
        meaning: >-
          I ask forgiveness of Allah, the Magnificent, besides whom there is no god, the
          Ever-Living, the Sustainer of all, and I turn to Him in repentance.
        virtue:
          ar: من قالها غفر الله له وإن كان فر من الزحف.
          en: Allah forgives whoever says this, even if he has fled from battle.
  - number: 251
    sources: [Tirmidhi 3579, Nasa'i 572]
    items:
      - id: 2511
        kind: guidance
        text: >-
          قَالَ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ: «أَقْرَبُ مَا يَكُونُ الرَّبُّ مِنَ الْعَبْدِ فِي جَوْفِ اللَّيْلِ الْآخِرِ، فَإِنِ
          اسْتَطَعْتَ أَنْ تَكُونَ مِمَّنْ يَذْكُرُ اللَّهَ فِي تِلْكَ السَّاعَةِ فَكُنْ».
        meaning: >-
          The Prophet (peace and blessings be upon him) said: “The Lord is nearest to the servant
          in the depth of the last part of the night. So if you can be one of those who remember
          Allah at that hour, then be one.”
  - number: 252
    sources: [Muslim 482]
    items:
      - id: 2521
        kind: guidance
        text: >-
          قَالَ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ: «أَقْرَبُ مَا يَكُونُ الْعَبْدُ مِنْ رَبِّهِ وَهُوَ سَاجِدٌ، فَأَكْثِرُوا الدُّعَاءَ».
        meaning: >-
          The Prophet (peace and blessings be upon him) said: “The servant is nearest to his Lord
          while he is prostrating, so make much supplication.”
  - number: 253
    sources: [Muslim 2702]
    items:
      - id: 2531
        kind: guidance
        text: >-
          قَالَ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ: «إِنَّهُ لَيُغَانُ عَلَى قَلْبِي، وَإِنِّي لَأَسْتَغْفِرُ اللَّهَ فِي الْيَوْمِ مِائَةَ
          مَرَّةٍ».
        meaning: >-
          The Prophet (peace and blessings be upon him) said: “A veil does pass over my heart, and
          I ask Allah’s forgiveness a hundred times a day.”
        note:
          ar: >-
            فسر ابن الأثير «ليغان على قلبي» بأنه يغطى، والمراد السهو: فقد كان صلى الله عليه وسلم
            دائم الذكر والقربة والمراقبة، فإذا سها عن شيء منها أحيانا عده ذنبا على نفسه، ففزع إلى
            الاستغفار.
          en: >-
            The scholar Ibn al-Athir explains the veil as a moment of inattention: the Prophet
            (peace and blessings be upon him) was constant in remembrance, devotion and
            watchfulness, so when any of it slipped his mind he counted that a sin on his part and
            hurried to ask forgiveness.
