id: 27
title:
  ar: أذكار الصباح والمساء
  en: Morning and evening remembrances
topics: [daily]
keywords:
  ar: [أذكار الصبح, أذكار المساء, الورد اليومي, الأذكار اليومية, تحصين النفس, بداية اليوم, الشروق, الغروب, بعد العصر, الحفظ والحماية, الصحة والعافية, صبح شام کے اذکار]
  en: [daily protection, start of the day, end of the day, daily routine, dawn, sunrise, sunset, afternoon, safety, well-being]
  latin: [adhkar sabah, azkar masa, athkar al sabah wal masa, morning adhkar, evening azkar, daily dhikr, daily zikr, subah sham ki dua, subah shaam ke azkar, wird, hifazat ki dua]
entries:
  - number: 75
    sources: [Hakim 1/562]
    uncheckedSources: [Hakim 1/562]
    items:
      - id: 751
        name: { ar: آية الكرسي, en: Ayat al-Kursi }
        aliases: [ayatul kursi, ayat ul kursi, throne verse, verse of the footstool]
        text: >-
          أَعُوذُ بِاللَّهِ مِنَ الشَّيْطَانِ الرَّجِيمِ <2:255>
        meaning: >-
          I seek refuge in Allah from Satan, the outcast. <2:255>
        virtue:
          ar: من قالها حين يصبح أجير من الجن حتى يمسي، ومن قالها حين يمسي أجير منهم حتى يصبح.
          en: Whoever says it in the morning is protected from the jinn until evening, and whoever says it in the evening is protected from them until morning.
  - number: 76
    sources: [Abu Dawud 5082, Tirmidhi 3575]
    items:
      - id: 761
        repeat: 3
        name: { ar: سورة الإخلاص, en: Surat al-Ikhlas }
        aliases: [qul huwallahu ahad, surah ikhlas, three quls, المعوذات]
        text: <112>
        meaning: <112>
        virtue:
          ar: من قرأ الإخلاص والفلق والناس ثلاث مرات حين يصبح وحين يمسي كفته من كل شيء.
          en: Al-Ikhlas, al-Falaq and an-Nas, recited three times in the morning and in the evening, suffice a person against everything.
      - id: 762
        repeat: 3
        name: { ar: سورة الفلق, en: Surat al-Falaq }
        aliases: [surah falaq, three quls, muawwidhatayn, المعوذات, المعوذتين]
        text: <113>
        meaning: <113>
        virtue:
          ar: من قرأ الإخلاص والفلق والناس ثلاث مرات حين يصبح وحين يمسي كفته من كل شيء.
          en: Al-Ikhlas, al-Falaq and an-Nas, recited three times in the morning and in the evening, suffice a person against everything.
      - id: 763
        repeat: 3
        name: { ar: سورة الناس, en: Surat an-Nas }
        aliases: [surah nas, three quls, muawwidhatayn, المعوذات, المعوذتين]
        text: <114>
        meaning: <114>
        virtue:
          ar: من قرأ الإخلاص والفلق والناس ثلاث مرات حين يصبح وحين يمسي كفته من كل شيء.
          en: Al-Ikhlas, al-Falaq and an-Nas, recited three times in the morning and in the evening, suffice a person against everything.
  - number: 77
    sources: [Muslim 2723]
    items:
      - id: 771
        occasions: [morning]
        text: >-
          أَصْبَحْنَا وَأَصْبَحَ الْمُلْكُ لِلَّهِ، وَالْحَمْدُ لِلَّهِ، لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، رَبِّ أَسْأَلُكَ خَيْرَ مَا فِي هَذَا الْيَوْمِ وَخَيْرَ مَا بَعْدَهُ، وَأَعُوذُ بِكَ مِنْ شَرِّ مَا فِي هَذَا الْيَوْمِ وَشَرِّ مَا بَعْدَهُ، رَبِّ أَعُوذُ بِكَ مِنَ الْكَسَلِ وَسُوءِ الْكِبَرِ، رَبِّ أَعُوذُ بِكَ مِنْ عَذَابٍ فِي النَّارِ وَعَذَابٍ فِي الْقَبْرِ.
        meaning: >-
          We have reached the morning, and this morning all dominion belongs to Allah. All praise is for Allah. There is no god but Allah alone, with no partner. His is the dominion and His is the praise, and He has power over all things. My Lord, I ask You for the good of what is in this day and the good of what follows it, and I seek refuge in You from the evil of what is in this day and the evil of what follows it. My Lord, I seek refuge in You from laziness and the misery of old age. My Lord, I seek refuge in You from punishment in the Fire and punishment in the grave.
      - id: 772
        occasions: [evening]
        text: >-
          أَمْسَيْنَا وَأَمْسَى الْمُلْكُ لِلَّهِ، وَالْحَمْدُ لِلَّهِ، لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، رَبِّ أَسْأَلُكَ خَيْرَ مَا فِي هَذِهِ اللَّيْلَةِ وَخَيْرَ مَا بَعْدَهَا، وَأَعُوذُ بِكَ مِنْ شَرِّ مَا فِي هَذِهِ اللَّيْلَةِ وَشَرِّ مَا بَعْدَهَا، رَبِّ أَعُوذُ بِكَ مِنَ الْكَسَلِ وَسُوءِ الْكِبَرِ، رَبِّ أَعُوذُ بِكَ مِنْ عَذَابٍ فِي النَّارِ وَعَذَابٍ فِي الْقَبْرِ.
        meaning: >-
          We have reached the evening, and this evening all dominion belongs to Allah. All praise is for Allah. There is no god but Allah alone, with no partner. His is the dominion and His is the praise, and He has power over all things. My Lord, I ask You for the good of what is in this night and the good of what follows it, and I seek refuge in You from the evil of what is in this night and the evil of what follows it. My Lord, I seek refuge in You from laziness and the misery of old age. My Lord, I seek refuge in You from punishment in the Fire and punishment in the grave.
  - number: 78
    sources: [Tirmidhi 3391]
    items:
      - id: 781
        occasions: [morning]
        text: >-
          اللَّهُمَّ بِكَ أَصْبَحْنَا، وَبِكَ أَمْسَيْنَا، وَبِكَ نَحْيَا، وَبِكَ نَمُوتُ، وَإِلَيْكَ النُّشُورُ.
        meaning: >-
          O Allah, by You we have reached the morning and by You we reached the evening. By You we live and by You we die, and to You is the resurrection.
      - id: 782
        occasions: [evening]
        text: >-
          اللَّهُمَّ بِكَ أَمْسَيْنَا، وَبِكَ أَصْبَحْنَا، وَبِكَ نَحْيَا، وَبِكَ نَمُوتُ، وَإِلَيْكَ الْمَصِيرُ.
        meaning: >-
          O Allah, by You we have reached the evening and by You we reached the morning. By You we live and by You we die, and to You is the final return.
  - number: 79
    sources: [Bukhari 6306]
    items:
      - id: 791
        name: { ar: سيد الاستغفار, en: Sayyid al-Istighfar }
        aliases: [sayyidul istighfar, syedul istighfar, sayyid ul astaghfar, master of seeking forgiveness]
        text: >-
          اللَّهُمَّ أَنْتَ رَبِّي لَا إِلَهَ إِلَّا أَنْتَ، خَلَقْتَنِي وَأَنَا عَبْدُكَ، وَأَنَا عَلَى عَهْدِكَ وَوَعْدِكَ مَا اسْتَطَعْتُ، أَعُوذُ بِكَ مِنْ شَرِّ مَا صَنَعْتُ، أَبُوءُ لَكَ بِنِعْمَتِكَ عَلَيَّ، وَأَبُوءُ بِذَنْبِي، فَاغْفِرْ لِي، فَإِنَّهُ لَا يَغْفِرُ الذُّنُوبَ إِلَّا أَنْتَ.
        meaning: >-
          O Allah, You are my Lord; there is no god but You. You created me and I am Your servant, and I hold to Your covenant and Your promise as far as I am able. I seek refuge in You from the evil of what I have done. I acknowledge before You Your blessing upon me, and I acknowledge my sin, so forgive me, for no one forgives sins but You.
        virtue:
          ar: من قالها موقنا بها حين يمسي فمات من ليلته دخل الجنة، وكذلك إذا أصبح.
          en: Whoever says it in the evening, firmly believing it, and dies that night enters Paradise, and likewise in the morning.
  - number: 80
    sources: [Abu Dawud 5069, al-Adab al-Mufrad 1201]
    items:
      - id: 801
        occasions: [morning]
        repeat: 4
        text: >-
          اللَّهُمَّ إِنِّي أَصْبَحْتُ أُشْهِدُكَ، وَأُشْهِدُ حَمَلَةَ عَرْشِكَ، وَمَلَائِكَتَكَ، وَجَمِيعَ خَلْقِكَ، أَنَّكَ أَنْتَ اللَّهُ لَا إِلَهَ إِلَّا أَنْتَ وَحْدَكَ لَا شَرِيكَ لَكَ، وَأَنَّ مُحَمَّدًا عَبْدُكَ وَرَسُولُكَ.
        meaning: >-
          O Allah, this morning I call You to witness, and I call to witness the bearers of Your Throne, Your angels and all Your creation, that You are Allah, there is no god but You alone, with no partner, and that Muhammad is Your servant and Your Messenger.
        virtue:
          ar: من قالها أربع مرات حين يصبح أو يمسي أعتقه الله من النار.
          en: Allah frees from the Fire whoever says it four times in the morning or in the evening.
      - id: 802
        occasions: [evening]
        repeat: 4
        text: >-
          اللَّهُمَّ إِنِّي أَمْسَيْتُ أُشْهِدُكَ، وَأُشْهِدُ حَمَلَةَ عَرْشِكَ، وَمَلَائِكَتَكَ، وَجَمِيعَ خَلْقِكَ، أَنَّكَ أَنْتَ اللَّهُ لَا إِلَهَ إِلَّا أَنْتَ وَحْدَكَ لَا شَرِيكَ لَكَ، وَأَنَّ مُحَمَّدًا عَبْدُكَ وَرَسُولُكَ.
        meaning: >-
          O Allah, this evening I call You to witness, and I call to witness the bearers of Your Throne, Your angels and all Your creation, that You are Allah, there is no god but You alone, with no partner, and that Muhammad is Your servant and Your Messenger.
        virtue:
          ar: من قالها أربع مرات حين يصبح أو يمسي أعتقه الله من النار.
          en: Allah frees from the Fire whoever says it four times in the morning or in the evening.
  - number: 81
    sources: [Abu Dawud 5073]
    items:
      - id: 811
        occasions: [morning]
        text: >-
          اللَّهُمَّ مَا أَصْبَحَ بِي مِنْ نِعْمَةٍ أَوْ بِأَحَدٍ مِنْ خَلْقِكَ فَمِنْكَ وَحْدَكَ لَا شَرِيكَ لَكَ، فَلَكَ الْحَمْدُ وَلَكَ الشُّكْرُ.
        meaning: >-
          O Allah, whatever blessing I or any of Your creation have this morning is from You alone, with no partner. So to You belongs all praise and to You belong all thanks.
        virtue:
          ar: من قالها حين يصبح فقد أدى شكر يومه.
          en: Whoever says it in the morning has given the thanks due for that day.
      - id: 812
        occasions: [evening]
        text: >-
          اللَّهُمَّ مَا أَمْسَى بِي مِنْ نِعْمَةٍ أَوْ بِأَحَدٍ مِنْ خَلْقِكَ فَمِنْكَ وَحْدَكَ لَا شَرِيكَ لَكَ، فَلَكَ الْحَمْدُ وَلَكَ الشُّكْرُ.
        meaning: >-
          O Allah, whatever blessing I or any of Your creation have this evening is from You alone, with no partner. So to You belongs all praise and to You belong all thanks.
        virtue:
          ar: من قالها حين يمسي فقد أدى شكر ليلته.
          en: Whoever says it in the evening has given the thanks due for that night.
  - number: 82
    sources: [Abu Dawud 5090, al-Adab al-Mufrad 701]
    items:
      - id: 821
        repeat: 3
        text: >-
          اللَّهُمَّ عَافِنِي فِي بَدَنِي، اللَّهُمَّ عَافِنِي فِي سَمْعِي، اللَّهُمَّ عَافِنِي فِي بَصَرِي، لَا إِلَهَ إِلَّا أَنْتَ، اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْكُفْرِ وَالْفَقْرِ، وَأَعُوذُ بِكَ مِنْ عَذَابِ الْقَبْرِ، لَا إِلَهَ إِلَّا أَنْتَ.
        meaning: >-
          O Allah, grant me well-being in my body. O Allah, grant me well-being in my hearing. O Allah, grant me well-being in my sight. There is no god but You. O Allah, I seek refuge in You from disbelief and poverty, and I seek refuge in You from the punishment of the grave. There is no god but You.
  - number: 83
    sources: [Abu Dawud 5081, Ibn al-Sunni 71]
    uncheckedSources: [Ibn al-Sunni 71]
    items:
      - id: 831
        repeat: 7
        text: >-
          حَسْبِيَ اللَّهُ لَا إِلَهَ إِلَّا هُوَ، عَلَيْهِ تَوَكَّلْتُ، وَهُوَ رَبُّ الْعَرْشِ الْعَظِيمِ.
        meaning: >-
          Allah is enough for me; there is no god but He. In Him I put my trust, and He is the Lord of the mighty Throne.
        virtue:
          ar: من قالها سبع مرات حين يصبح وحين يمسي كفاه الله ما أهمه من أمر الدنيا والآخرة. وهو عند أبي داود من قول الصحابي أبي الدرداء رضي الله عنه.
          en: For whoever says it seven times in the morning and in the evening, Allah takes care of their concerns in this world and the next. Abu Dawud records this as the words of the Companion Abu al-Darda.
  - number: 84
    sources: [Abu Dawud 5074, Ibn Majah 3871]
    items:
      - id: 841
        text: >-
          اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَفْوَ وَالْعَافِيَةَ فِي الدُّنْيَا وَالْآخِرَةِ، اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَفْوَ وَالْعَافِيَةَ فِي دِينِي وَدُنْيَايَ وَأَهْلِي وَمَالِي، اللَّهُمَّ اسْتُرْ عَوْرَاتِي، وَآمِنْ رَوْعَاتِي، اللَّهُمَّ احْفَظْنِي مِنْ بَيْنِ يَدَيَّ، وَمِنْ خَلْفِي، وَعَنْ يَمِينِي، وَعَنْ شِمَالِي، وَمِنْ فَوْقِي، وَأَعُوذُ بِعَظَمَتِكَ أَنْ أُغْتَالَ مِنْ تَحْتِي.
        meaning: >-
          O Allah, I ask You for pardon and well-being in this world and the next. O Allah, I ask You for pardon and well-being in my religion, my worldly life, my family and my wealth. O Allah, cover my faults and calm my fears. O Allah, guard me from in front of me and from behind me, on my right and on my left, and from above me; and I seek refuge in Your greatness from being destroyed unawares from beneath me.
  - number: 85
    # vowel: وَشِرْكِهِ (his call to shirk) and وَشَرَكِهِ (his snare) are both transmitted. The first is the better known, and matches entry 109.
    sources: [Abu Dawud 5067, Tirmidhi 3529]
    items:
      - id: 851
        text: >-
          اللَّهُمَّ عَالِمَ الْغَيْبِ وَالشَّهَادَةِ، فَاطِرَ السَّمَاوَاتِ وَالْأَرْضِ، رَبَّ كُلِّ شَيْءٍ وَمَلِيكَهُ، أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا أَنْتَ، أَعُوذُ بِكَ مِنْ شَرِّ نَفْسِي، وَمِنْ شَرِّ الشَّيْطَانِ وَشِرْكِهِ، وَأَنْ أَقْتَرِفَ عَلَى نَفْسِي سُوءًا، أَوْ أَجُرَّهُ إِلَى مُسْلِمٍ.
        meaning: >-
          O Allah, Knower of the unseen and the seen, Originator of the heavens and the earth, Lord and Sovereign of all things, I bear witness that there is no god but You. I seek refuge in You from the evil of my own self, from the evil of Satan and his call to set up partners with You, and from committing a wrong against myself or bringing it upon a Muslim.
  - number: 86
    sources: [Abu Dawud 5088, Tirmidhi 3388]
    items:
      - id: 861
        repeat: 3
        text: >-
          بِسْمِ اللَّهِ الَّذِي لَا يَضُرُّ مَعَ اسْمِهِ شَيْءٌ فِي الْأَرْضِ وَلَا فِي السَّمَاءِ، وَهُوَ السَّمِيعُ الْعَلِيمُ.
        meaning: >-
          In the name of Allah, with whose name nothing on earth or in heaven can cause harm, and He is the All-Hearing, the All-Knowing.
        virtue:
          ar: من قالها ثلاثا إذا أصبح وثلاثا إذا أمسى لم يضره شيء.
          en: Nothing will harm whoever says it three times in the morning and three times in the evening.
  - number: 87
    sources: [Abu Dawud 5072, Tirmidhi 3389]
    items:
      - id: 871
        repeat: 3
        text: >-
          رَضِيتُ بِاللَّهِ رَبًّا، وَبِالْإِسْلَامِ دِينًا، وَبِمُحَمَّدٍ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ نَبِيًّا.
        meaning: >-
          I am content with Allah as my Lord, with Islam as my religion, and with Muhammad (peace and blessings be upon him) as my Prophet.
        virtue:
          ar: من قالها ثلاثا حين يصبح وثلاثا حين يمسي كان حقا على الله أن يرضيه يوم القيامة.
          en: Whoever says it three times in the morning and three times in the evening has Allah’s promise that He will make them content on the Day of Resurrection.
  - number: 88
    sources: [Hakim 1/545]
    uncheckedSources: [Hakim 1/545]
    items:
      - id: 881
        text: >-
          يَا حَيُّ يَا قَيُّومُ بِرَحْمَتِكَ أَسْتَغِيثُ، أَصْلِحْ لِي شَأْنِي كُلَّهُ، وَلَا تَكِلْنِي إِلَى نَفْسِي طَرْفَةَ عَيْنٍ.
        meaning: >-
          O Ever-Living, O Sustainer of all, by Your mercy I call for help. Put all my affairs right for me, and do not leave me to myself for the blink of an eye.
  - number: 89
    sources: [Abu Dawud 5084]
    items:
      - id: 891
        occasions: [morning]
        text: >-
          أَصْبَحْنَا وَأَصْبَحَ الْمُلْكُ لِلَّهِ رَبِّ الْعَالَمِينَ، اللَّهُمَّ إِنِّي أَسْأَلُكَ خَيْرَ هَذَا الْيَوْمِ، فَتْحَهُ، وَنَصْرَهُ، وَنُورَهُ، وَبَرَكَتَهُ، وَهُدَاهُ، وَأَعُوذُ بِكَ مِنْ شَرِّ مَا فِيهِ وَشَرِّ مَا بَعْدَهُ.
        meaning: >-
          We have reached the morning, and this morning all dominion belongs to Allah, Lord of the worlds. O Allah, I ask You for the good of this day: its triumph, its help, its light, its blessing and its guidance. And I seek refuge in You from the evil of what is in it and the evil of what follows it.
      - id: 892
        occasions: [evening]
        text: >-
          أَمْسَيْنَا وَأَمْسَى الْمُلْكُ لِلَّهِ رَبِّ الْعَالَمِينَ، اللَّهُمَّ إِنِّي أَسْأَلُكَ خَيْرَ هَذِهِ اللَّيْلَةِ، فَتْحَهَا، وَنَصْرَهَا، وَنُورَهَا، وَبَرَكَتَهَا، وَهُدَاهَا، وَأَعُوذُ بِكَ مِنْ شَرِّ مَا فِيهَا وَشَرِّ مَا بَعْدَهَا.
        meaning: >-
          We have reached the evening, and this evening all dominion belongs to Allah, Lord of the worlds. O Allah, I ask You for the good of this night: its triumph, its help, its light, its blessing and its guidance. And I seek refuge in You from the evil of what is in it and the evil of what follows it.
  - number: 90
    sources: [Ahmad 15360]
    uncheckedSources: [Ahmad 15360]
    items:
      - id: 901
        occasions: [morning]
        text: >-
          أَصْبَحْنَا عَلَى فِطْرَةِ الْإِسْلَامِ، وَعَلَى كَلِمَةِ الْإِخْلَاصِ، وَعَلَى دِينِ نَبِيِّنَا مُحَمَّدٍ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ، وَعَلَى مِلَّةِ أَبِينَا إِبْرَاهِيمَ، حَنِيفًا مُسْلِمًا وَمَا كَانَ مِنَ الْمُشْرِكِينَ.
        meaning: >-
          We have reached the morning holding to the natural way of Islam, to the word of sincere devotion, to the religion of our Prophet Muhammad (peace and blessings be upon him), and to the creed of our father Ibrahim, who was upright in faith, a Muslim, and was not one of those who set up partners with Allah.
      - id: 902
        occasions: [evening]
        text: >-
          أَمْسَيْنَا عَلَى فِطْرَةِ الْإِسْلَامِ، وَعَلَى كَلِمَةِ الْإِخْلَاصِ، وَعَلَى دِينِ نَبِيِّنَا مُحَمَّدٍ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ، وَعَلَى مِلَّةِ أَبِينَا إِبْرَاهِيمَ، حَنِيفًا مُسْلِمًا وَمَا كَانَ مِنَ الْمُشْرِكِينَ.
        meaning: >-
          We have reached the evening holding to the natural way of Islam, to the word of sincere devotion, to the religion of our Prophet Muhammad (peace and blessings be upon him), and to the creed of our father Ibrahim, who was upright in faith, a Muslim, and was not one of those who set up partners with Allah.
  - number: 91
    sources: [Muslim 2692]
    items:
      - id: 911
        repeat: 100
        text: >-
          سُبْحَانَ اللَّهِ وَبِحَمْدِهِ.
        meaning: >-
          Glory and praise be to Allah.
        virtue:
          ar: من قالها مائة مرة حين يصبح وحين يمسي لم يأت أحد يوم القيامة بأفضل مما جاء به، إلا من قال مثل ما قال أو زاد عليه.
          en: If someone says it a hundred times in the morning and in the evening, no one will bring anything better on the Day of Resurrection, except a person who said the same or more.
  - number: 92
    sources: [Abu Dawud 5077, Amal al-Yawm (Nasa'i) 24]
    uncheckedSources: [Amal al-Yawm (Nasa'i) 24]
    items:
      - id: 921
        repeat: 10
        text: >-
          لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ.
        meaning: >-
          There is no god but Allah alone, with no partner. His is the dominion and His is the praise, and He has power over all things.
        note:
          ar: له أن يقولها مرة واحدة عند الكسل.
          en: It may be said just once when you lack the energy.
        virtue:
          ar: من قالها عشر مرات كان كمن أعتق أربعة أنفس من ولد إسماعيل.
          en: >-
            Whoever says it ten times is like someone who has freed four of Isma’il’s descendants
            from slavery.
  - number: 93
    sources: [Bukhari 3293, Muslim 2691]
    items:
      - id: 931
        occasions: [morning]
        repeat: 100
        text: >-
          لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ.
        meaning: >-
          There is no god but Allah alone, with no partner. His is the dominion and His is the praise, and He has power over all things.
        note:
          ar: يقولها إذا أصبح.
          en: Said in the morning.
        virtue:
          ar: من قالها مائة مرة في يوم كانت له عدل عشر رقاب، وكتبت له مائة حسنة، ومحيت عنه مائة سيئة، وكانت له حرزا من الشيطان يومه ذلك حتى يمسي، ولم يأت أحد بأفضل مما جاء به إلا من عمل أكثر من ذلك.
          en: Saying it a hundred times in a day equals freeing ten slaves. A hundred good deeds are recorded for the person, a hundred bad deeds are erased, and it shields them from Satan that day until evening. No one brings anything better, except someone who does more.
  - number: 94
    sources: [Muslim 2726]
    items:
      - id: 941
        occasions: [morning]
        repeat: 3
        text: >-
          سُبْحَانَ اللَّهِ وَبِحَمْدِهِ، عَدَدَ خَلْقِهِ، وَرِضَا نَفْسِهِ، وَزِنَةَ عَرْشِهِ، وَمِدَادَ كَلِمَاتِهِ.
        meaning: >-
          Glory and praise be to Allah, as many times as the number of His creatures, as much as pleases Him, as much as the weight of His Throne, and as much as the ink of His words.
        note:
          ar: يقولها إذا أصبح.
          en: Said in the morning.
  - number: 95
    sources: [Ibn Majah 925]
    items:
      - id: 951
        occasions: [morning]
        text: >-
          اللَّهُمَّ إِنِّي أَسْأَلُكَ عِلْمًا نَافِعًا، وَرِزْقًا طَيِّبًا، وَعَمَلًا مُتَقَبَّلًا.
        meaning: >-
          O Allah, I ask You for beneficial knowledge, wholesome provision and deeds that are accepted.
        note:
          ar: يقولها إذا أصبح.
          en: Said in the morning.
  - number: 96
    sources: [Bukhari 6307, Muslim 2702]
    items:
      - id: 961
        oncePerDay: true
        repeat: 100
        text: >-
          أَسْتَغْفِرُ اللَّهَ وَأَتُوبُ إِلَيْهِ.
        meaning: >-
          I ask Allah for forgiveness and I turn to Him in repentance.
        note:
          ar: هذا العدد في اليوم كله.
          en: The count is for the whole day.
  - number: 97
    sources: [Muslim 2709, Tirmidhi 3604]
    items:
      - id: 971
        occasions: [evening]
        repeat: 3
        text: >-
          أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّاتِ مِنْ شَرِّ مَا خَلَقَ.
        meaning: >-
          I seek refuge in the perfect words of Allah from the evil of what He has created.
        note:
          ar: يقولها إذا أمسى.
          en: Said in the evening.
        virtue:
          ar: من قالها ثلاث مرات حين يمسي لم تضره تلك الليلة حمة، وهي لدغة ذوات السموم.
          en: Whoever says it three times in the evening will not be harmed by a venomous sting that night.
  - number: 98
    sources: [Majma' al-Zawa'id 10/120]
    uncheckedSources: [Majma' al-Zawa'id 10/120]
    items:
      - id: 981
        repeat: 10
        aliases: [salawat, durood, الصلاة على النبي]
        text: >-
          اللَّهُمَّ صَلِّ وَسَلِّمْ عَلَى نَبِيِّنَا مُحَمَّدٍ.
        meaning: >-
          O Allah, send blessings and peace upon our Prophet Muhammad.
        virtue:
          ar: من صلى على النبي صلى الله عليه وسلم عشرا حين يصبح وعشرا حين يمسي أدركته شفاعته يوم القيامة.
          en: Whoever invokes blessings on the Prophet (peace and blessings be upon him) ten times in the morning and ten times in the evening will receive his intercession on the Day of Resurrection.
