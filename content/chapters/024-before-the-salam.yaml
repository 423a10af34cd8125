id: 24
title:
  ar: الدعاء بعد التشهد الأخير قبل السلام
  en: After the last tashahhud, before the salam
topics: [prayer]
keywords:
  ar: [قبل التسليم, آخر الصلاة, نهاية الصلاة, بعد التحيات, عذاب القبر, فتنة المحيا والممات, سؤال الجنة, النجاة من النار]
  en: [end of the prayer, before finishing salah, before taslim, final sitting, punishment of the grave, asking for paradise, protection from hellfire, asking for heaven]
  latin: [dua masura, dua e masoora, dua mathura, taslim, salam se pehle ki dua, durood ke baad ki dua, azab e qabr, jannah, jannat ki dua, jahannam]
entries:
  - number: 55
    sources: [Bukhari 1377, Muslim 588]
    items:
      - id: 551
        text: >-
          اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنْ عَذَابِ الْقَبْرِ، وَمِنْ عَذَابِ جَهَنَّمَ، وَمِنْ فِتْنَةِ الْمَحْيَا وَالْمَمَاتِ، وَمِنْ شَرِّ فِتْنَةِ الْمَسِيحِ الدَّجَّالِ.
        meaning: >-
          O Allah, I seek refuge in You from the punishment of the grave, from the punishment of Hell, from the trials of life and death, and from the evil of the trial of the False Messiah (the Dajjal).
  - number: 56
    sources: [Bukhari 832, Muslim 589]
    items:
      - id: 561
        text: >-
          اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنْ عَذَابِ الْقَبْرِ، وَأَعُوذُ بِكَ مِنْ فِتْنَةِ الْمَسِيحِ الدَّجَّالِ، وَأَعُوذُ بِكَ مِنْ فِتْنَةِ الْمَحْيَا وَالْمَمَاتِ، اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْمَأْثَمِ وَالْمَغْرَمِ.
        meaning: >-
          O Allah, I seek refuge in You from the punishment of the grave, I seek refuge in You from the trial of the False Messiah (the Dajjal), and I seek refuge in You from the trials of life and death. O Allah, I seek refuge in You from sin and from debt.
  - number: 57
    sources: [Bukhari 834, Muslim 2705]
    items:
      - id: 571
        aliases: [دعاء أبي بكر الصديق, dua masura, dua e masoora, dua of abu bakr]
        text: >-
          اللَّهُمَّ إِنِّي ظَلَمْتُ نَفْسِي ظُلْمًا كَثِيرًا، وَلَا يَغْفِرُ الذُّنُوبَ إِلَّا أَنْتَ، فَاغْفِرْ لِي مَغْفِرَةً مِنْ عِنْدِكَ وَارْحَمْنِي، إِنَّكَ أَنْتَ الْغَفُورُ الرَّحِيمُ.
        meaning: >-
          O Allah, I have done myself much wrong, and no one forgives sins but You. So grant me forgiveness that comes from You, and have mercy on me. Truly, You are the Most Forgiving, the Most Merciful.
  - number: 58
    sources: [Muslim 771]
    items:
      - id: 581
        text: >-
          اللَّهُمَّ اغْفِرْ لِي مَا قَدَّمْتُ وَمَا أَخَّرْتُ، وَمَا أَسْرَرْتُ وَمَا أَعْلَنْتُ، وَمَا أَسْرَفْتُ، وَمَا أَنْتَ أَعْلَمُ بِهِ مِنِّي، أَنْتَ الْمُقَدِّمُ وَأَنْتَ الْمُؤَخِّرُ، لَا إِلَهَ إِلَّا أَنْتَ.
        meaning: >-
          O Allah, forgive me what I have done earlier and later, what I have hidden and what I have done openly, what I have done in excess, and what You know better than I do. You are the One who brings forward and You are the One who puts back; there is no god but You.
  - number: 59
    sources: [Abu Dawud 1522]
    items:
      - id: 591
        text: >-
          اللَّهُمَّ أَعِنِّي عَلَى ذِكْرِكَ وَشُكْرِكَ وَحُسْنِ عِبَادَتِكَ.
        meaning: >-
          O Allah, help me to remember You, to thank You and to worship You well.
  - number: 60
    sources: [Bukhari 2822]
    items:
      - id: 601
        text: >-
          اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْبُخْلِ، وَأَعُوذُ بِكَ مِنَ الْجُبْنِ، وَأَعُوذُ بِكَ مِنْ أَنْ أُرَدَّ إِلَى أَرْذَلِ الْعُمُرِ، وَأَعُوذُ بِكَ مِنْ فِتْنَةِ الدُّنْيَا وَعَذَابِ الْقَبْرِ.
        meaning: >-
          O Allah, I seek refuge in You from miserliness, I seek refuge in You from cowardice, I seek refuge in You from being brought back to the feeblest stage of life, and I seek refuge in You from the trials of this world and the punishment of the grave.
  - number: 61
    sources: [Abu Dawud 792]
    items:
      - id: 611
        text: >-
          اللَّهُمَّ إِنِّي أَسْأَلُكَ الْجَنَّةَ، وَأَعُوذُ بِكَ مِنَ النَّارِ.
        meaning: >-
          O Allah, I ask You for Paradise, and I seek refuge in You from the Fire.
  - number: 62
    # زَيِّنَّا is زَيِّنْ with the pronoun نَا, so the nun is doubled; some editions drop the shadda.
    sources: [Nasa'i 1305]
    items:
      - id: 621
        text: >-
          اللَّهُمَّ بِعِلْمِكَ الْغَيْبَ وَقُدْرَتِكَ عَلَى الْخَلْقِ، أَحْيِنِي مَا عَلِمْتَ الْحَيَاةَ خَيْرًا لِي، وَتَوَفَّنِي إِذَا عَلِمْتَ الْوَفَاةَ خَيْرًا لِي، اللَّهُمَّ إِنِّي أَسْأَلُكَ خَشْيَتَكَ فِي الْغَيْبِ وَالشَّهَادَةِ، وَأَسْأَلُكَ كَلِمَةَ الْحَقِّ فِي الرِّضَا وَالْغَضَبِ، وَأَسْأَلُكَ الْقَصْدَ فِي الْغِنَى وَالْفَقْرِ، وَأَسْأَلُكَ نَعِيمًا لَا يَنْفَدُ، وَأَسْأَلُكَ قُرَّةَ عَيْنٍ لَا تَنْقَطِعُ، وَأَسْأَلُكَ الرِّضَا بَعْدَ الْقَضَاءِ، وَأَسْأَلُكَ بَرْدَ الْعَيْشِ بَعْدَ الْمَوْتِ، وَأَسْأَلُكَ لَذَّةَ النَّظَرِ إِلَى وَجْهِكَ، وَالشَّوْقَ إِلَى لِقَائِكَ، فِي غَيْرِ ضَرَّاءَ مُضِرَّةٍ، وَلَا فِتْنَةٍ مُضِلَّةٍ، اللَّهُمَّ زَيِّنَّا بِزِينَةِ الْإِيمَانِ، وَاجْعَلْنَا هُدَاةً مُهْتَدِينَ.
        meaning: >-
          O Allah, by Your knowledge of the unseen and Your power over creation, keep me alive as long as You know life to be better for me, and take me when You know death to be better for me. O Allah, I ask You for fear of You in private and in public. I ask You for truthful speech in contentment and in anger. I ask You for moderation in wealth and in poverty. I ask You for bliss that never runs out, and I ask You for joy that is never cut off. I ask You for contentment once Your decree has come to pass, and I ask You for a life of ease after death. I ask You for the delight of looking upon Your Face and for the longing to meet You, without any hardship that harms or any trial that leads astray. O Allah, adorn us with the beauty of faith, and make us guides who are rightly guided.
  - number: 63
    sources: [Nasa'i 1301]
    items:
      - id: 631
        text: >-
          اللَّهُمَّ إِنِّي أَسْأَلُكَ يَا أَللَّهُ بِأَنَّكَ الْوَاحِدُ الْأَحَدُ الصَّمَدُ، الَّذِي لَمْ يَلِدْ وَلَمْ يُولَدْ، وَلَمْ يَكُنْ لَهُ كُفُوًا أَحَدٌ، أَنْ تَغْفِرَ لِي ذُنُوبِي، إِنَّكَ أَنْتَ الْغَفُورُ الرَّحِيمُ.
        meaning: >-
          O Allah, I ask You, O Allah, since You are the One, the Only, who needs no one and whom
          all need, who has fathered no one and was not born, and to whom no one is equal, to
          forgive me my sins. Truly, You are the Most Forgiving, the Most Merciful.
  - number: 64
    sources: [Abu Dawud 1495, Nasa'i 1300]
    items:
      - id: 641
        aliases: [اسم الله الأعظم, ism e azam, ismul azam, greatest name of allah]
        text: >-
          اللَّهُمَّ إِنِّي أَسْأَلُكَ بِأَنَّ لَكَ الْحَمْدَ، لَا إِلَهَ إِلَّا أَنْتَ وَحْدَكَ لَا شَرِيكَ لَكَ، الْمَنَّانُ، يَا بَدِيعَ السَّمَاوَاتِ وَالْأَرْضِ، يَا ذَا الْجَلَالِ وَالْإِكْرَامِ، يَا حَيُّ يَا قَيُّومُ، إِنِّي أَسْأَلُكَ الْجَنَّةَ، وَأَعُوذُ بِكَ مِنَ النَّارِ.
        meaning: >-
          O Allah, I ask You, since all praise is Yours and there is no god but You alone, with no
          partner, the Bountiful Giver. O Originator of the heavens and the earth, O Possessor of
          majesty and honour, O Ever-Living, O Sustainer of all, I ask You for Paradise, and I
          seek refuge in You from the Fire.
  - number: 65
    sources: [Abu Dawud 1493, Tirmidhi 3475]
    items:
      - id: 651
        aliases: [اسم الله الأعظم, ism e azam, ismul azam, greatest name of allah]
        text: >-
          اللَّهُمَّ إِنِّي أَسْأَلُكَ بِأَنِّي أَشْهَدُ أَنَّكَ أَنْتَ اللَّهُ لَا إِلَهَ إِلَّا أَنْتَ، الْأَحَدُ الصَّمَدُ، الَّذِي لَمْ يَلِدْ وَلَمْ يُولَدْ، وَلَمْ يَكُنْ لَهُ كُفُوًا أَحَدٌ.
        meaning: >-
          O Allah, I ask You, since I bear witness that You are Allah, there is no god but You,
          the Only, who needs no one and whom all need, who has fathered no one and was not born,
          and to whom no one is equal.
