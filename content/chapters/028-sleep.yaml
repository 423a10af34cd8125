id: 28
title:
  ar: أذكار النوم
  en: Remembrances before sleep
topics: [daily]
keywords:
  ar: [دعاء النوم, قبل النوم, عند النوم, قبل ما أنام, وقت النوم, الفراش, السرير, المضجع, أذكار الليل, تحصين قبل النوم, سونے کی دعا]
  en: [sleeping, going to sleep, bedtime, going to bed, before bed, lying down, falling asleep, night routine, protection at night, nap]
  latin: [adhkar nawm, azkar al noum, athkar al nom, sleep adhkar, sone ki dua, sote waqt ki dua, sone se pehle, raat ke azkar, neend]
entries:
  - number: 99
    sources: [Bukhari 5017]
    items:
      - id: 991
        repeat: 3
        name: { ar: المعوذات, en: The three Quls }
        aliases: [muawwidhat, surah ikhlas, surah falaq, surah nas, سورة الإخلاص, سورة الفلق, سورة الناس, المعوذتين]
        text: <112> <113> <114>
        meaning: <112> <113> <114>
        note:
          ar: يجمع كفيه ثم ينفث فيهما فيقرأ فيهما هذه السور، ثم يمسح بهما ما استطاع من جسده، يبدأ بهما على رأسه ووجهه وما أقبل من جسده. ويحسب ذلك كله مرة واحدة.
          en: Cup your hands together, blow lightly into them and recite these surahs into them. Then wipe them over as much of your body as you can, starting with your head, your face and the front of your body. All of this counts as one round.
  - number: 100
    sources: [Bukhari 2311]
    items:
      - id: 1001
        name: { ar: آية الكرسي, en: Ayat al-Kursi }
        aliases: [ayatul kursi, ayat ul kursi, throne verse, verse of the footstool]
        text: <2:255>
        meaning: <2:255>
        virtue:
          ar: من قرأها إذا أوى إلى فراشه لم يزل عليه من الله حافظ، ولا يقربه شيطان حتى يصبح.
          en: Whoever recites it on going to bed has a guardian from Allah remaining over them, and no devil comes near them until morning.
  - number: 101
    sources: [Bukhari 4008, Muslim 807]
    items:
      - id: 1011
        name: { ar: خواتيم سورة البقرة, en: The last two verses of al-Baqarah }
        aliases: [amanar rasul, amana rasulu, last two ayat of surah baqarah, آخر آيتين من سورة البقرة, أواخر البقرة]
        text: <2:285-286>
        meaning: <2:285-286>
        virtue:
          ar: من قرأ هاتين الآيتين في ليلة كفتاه.
          en: These two verses suffice whoever recites them at night.
  - number: 102
    sources: [Bukhari 6320, Muslim 2714]
    items:
      - id: 1021
        text: >-
          بِاسْمِكَ رَبِّي وَضَعْتُ جَنْبِي، وَبِكَ أَرْفَعُهُ، فَإِنْ أَمْسَكْتَ نَفْسِي فَارْحَمْهَا، وَإِنْ أَرْسَلْتَهَا فَاحْفَظْهَا بِمَا تَحْفَظُ بِهِ عِبَادَكَ الصَّالِحِينَ.
        meaning: >-
          In Your name, my Lord, I lay down my side, and by You I raise it. If You keep my soul,
          have mercy on it, and if You send it back, guard it with that by which You guard Your
          righteous servants.
        note:
          ar: من قام من فراشه ثم رجع إليه فلينفضه بطرف إزاره ثلاث مرات وليسم الله، فإنه لا يدري ما خلفه عليه بعده. وإذا اضطجع قال هذا الدعاء.
          en: If you leave your bed and come back to it, dust it three times with the edge of your garment and mention Allah’s name, for you do not know what has come onto it since you left. Say these words when you lie down.
  - number: 103
    sources: [Muslim 2712]
    items:
      - id: 1031
        text: >-
          اللَّهُمَّ إِنَّكَ خَلَقْتَ نَفْسِي وَأَنْتَ تَوَفَّاهَا، لَكَ مَمَاتُهَا وَمَحْيَاهَا، إِنْ أَحْيَيْتَهَا فَاحْفَظْهَا، وَإِنْ أَمَتَّهَا فَاغْفِرْ لَهَا، اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَافِيَةَ.
        meaning: >-
          O Allah, You created my soul and it is You who take it back. Its death and its life belong to You. If You keep it alive, guard it, and if You cause it to die, forgive it. O Allah, I ask You for well-being.
  - number: 104
    sources: [Abu Dawud 5045, Tirmidhi 3398]
    items:
      - id: 1041
        repeat: 3
        text: >-
          اللَّهُمَّ قِنِي عَذَابَكَ يَوْمَ تَبْعَثُ عِبَادَكَ.
        meaning: >-
          O Allah, protect me from Your punishment on the day You resurrect Your servants.
        note:
          ar: كان النبي صلى الله عليه وسلم إذا أراد أن يرقد وضع يده اليمنى تحت خده، ثم قال هذا الدعاء.
          en: When the Prophet (peace and blessings be upon him) wanted to sleep, he would put his right hand under his cheek and then say these words.
  - number: 105
    sources: [Bukhari 6324]
    items:
      - id: 1051
        text: >-
          بِاسْمِكَ اللَّهُمَّ أَمُوتُ وَأَحْيَا.
        meaning: >-
          In Your name, O Allah, I die and I live.
  - number: 106
    sources: [Bukhari 3705, Muslim 2727]
    items:
      - id: 1061
        repeat: 33
        aliases: [tasbih fatimah, tasbeeh e fatima, تسبيح فاطمة]
        text: >-
          سُبْحَانَ اللَّهِ.
        meaning: >-
          Glory be to Allah.
      - id: 1062
        repeat: 33
        text: >-
          الْحَمْدُ لِلَّهِ.
        meaning: >-
          All praise is for Allah.
      - id: 1063
        repeat: 34
        text: >-
          اللَّهُ أَكْبَرُ.
        meaning: >-
          Allah is the Greatest.
        virtue:
          ar: التسبيح والتحميد والتكبير حين يأوي المرء إلى فراشه خير له من خادم.
          en: Saying Subhan Allah, Alhamdu lillah and Allahu akbar in this way on going to bed is better for a person than having a servant.
  - number: 107
    sources: [Muslim 2713]
    items:
      - id: 1071
        text: >-
          اللَّهُمَّ رَبَّ السَّمَاوَاتِ السَّبْعِ وَرَبَّ الْأَرْضِ، وَرَبَّ الْعَرْشِ الْعَظِيمِ، رَبَّنَا وَرَبَّ كُلِّ شَيْءٍ، فَالِقَ الْحَبِّ وَالنَّوَى، وَمُنْزِلَ التَّوْرَاةِ وَالْإِنْجِيلِ وَالْفُرْقَانِ، أَعُوذُ بِكَ مِنْ شَرِّ كُلِّ شَيْءٍ أَنْتَ آخِذٌ بِنَاصِيَتِهِ، اللَّهُمَّ أَنْتَ الْأَوَّلُ فَلَيْسَ قَبْلَكَ شَيْءٌ، وَأَنْتَ الْآخِرُ فَلَيْسَ بَعْدَكَ شَيْءٌ، وَأَنْتَ الظَّاهِرُ فَلَيْسَ فَوْقَكَ شَيْءٌ، وَأَنْتَ الْبَاطِنُ فَلَيْسَ دُونَكَ شَيْءٌ، اقْضِ عَنَّا الدَّيْنَ، وَأَغْنِنَا مِنَ الْفَقْرِ.
        meaning: >-
          O Allah, Lord of the seven heavens, Lord of the earth and Lord of the mighty Throne, our Lord and Lord of all things, Splitter of the grain and the date stone, Revealer of the Torah, the Gospel and the Criterion, I seek refuge in You from the evil of everything that You hold by its forelock. O Allah, You are the First, so nothing is before You. You are the Last, so nothing is after You. You are the Manifest, so nothing is above You. You are the Hidden, so nothing is nearer than You. Settle our debt for us and free us from poverty.
  - number: 108
    sources: [Muslim 2715]
    items:
      - id: 1081
        text: >-
          الْحَمْدُ لِلَّهِ الَّذِي أَطْعَمَنَا وَسَقَانَا، وَكَفَانَا، وَآوَانَا، فَكَمْ مِمَّنْ لَا كَافِيَ لَهُ وَلَا مُؤْوِيَ.
        meaning: >-
          All praise is for Allah, who has fed us and given us drink, met our needs and sheltered us, for how many there are who have no one to meet their needs or shelter them.
  - number: 109
    sources: [Abu Dawud 5067, Tirmidhi 3529]
    items:
      - id: 1091
        text: >-
          اللَّهُمَّ عَالِمَ الْغَيْبِ وَالشَّهَادَةِ، فَاطِرَ السَّمَاوَاتِ وَالْأَرْضِ، رَبَّ كُلِّ شَيْءٍ وَمَلِيكَهُ، أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا أَنْتَ، أَعُوذُ بِكَ مِنْ شَرِّ نَفْسِي، وَمِنْ شَرِّ الشَّيْطَانِ وَشِرْكِهِ، وَأَنْ أَقْتَرِفَ عَلَى نَفْسِي سُوءًا، أَوْ أَجُرَّهُ إِلَى مُسْلِمٍ.
        meaning: >-
          O Allah, Knower of the unseen and the seen, Originator of the heavens and the earth, Lord and Sovereign of all things, I bear witness that there is no god but You. I seek refuge in You from the evil of my own self, from the evil of Satan and his call to set up partners with You, and from committing a wrong against myself or bringing it upon a Muslim.
  - number: 110
    sources: [Tirmidhi 2892]
    items:
      - id: 1101
        role: optional
        name: { ar: سورة السجدة, en: Surat as-Sajdah }
        aliases: [surah sajdah, surah sajda, alif lam mim tanzil, الم تنزيل]
        text: <32>
        meaning: <32>
        note:
          ar: يقرأ «الم تنزيل» السجدة قبل أن ينام.
          en: Recite this surah before you sleep.
      - id: 1102
        role: optional
        name: { ar: سورة الملك, en: Surat al-Mulk }
        aliases: [surah mulk, tabarak, tabarakalladhi, سورة تبارك]
        text: <67>
        meaning: <67>
        note:
          ar: يقرأ «تبارك الذي بيده الملك» قبل أن ينام.
          en: Recite this surah before you sleep.
  - number: 111
    sources: [Bukhari 6313, Muslim 2710]
    items:
      - id: 1111
        text: >-
          اللَّهُمَّ أَسْلَمْتُ نَفْسِي إِلَيْكَ، وَفَوَّضْتُ أَمْرِي إِلَيْكَ، وَوَجَّهْتُ وَجْهِي إِلَيْكَ، وَأَلْجَأْتُ ظَهْرِي إِلَيْكَ، رَغْبَةً وَرَهْبَةً إِلَيْكَ، لَا مَلْجَأَ وَلَا مَنْجَا مِنْكَ إِلَّا إِلَيْكَ، آمَنْتُ بِكِتَابِكَ الَّذِي أَنْزَلْتَ، وَبِنَبِيِّكَ الَّذِي أَرْسَلْتَ.
        meaning: >-
          O Allah, I surrender myself to You, I entrust my affairs to You, I turn my face to You, and I rely on You for support, in hope of You and in fear of You. There is no refuge and no escape from You except to You. I believe in Your Book, which You revealed, and in Your Prophet, whom You sent.
        note:
          ar: إذا أخذت مضجعك فتوضأ وضوءك للصلاة، ثم اضطجع على شقك الأيمن، ثم قل هذا الدعاء.
          en: When you go to bed, perform wudu as you do for prayer, then lie on your right side and say these words.
        virtue:
          ar: من قالها فمات مات على الفطرة.
          en: Whoever says it and then dies, dies upon the fitrah, the natural faith.
